import { getPointAtKm, measurePoints } from '@taperline/domain/courses';
import {
  findMainCourse,
  getRaceLegs,
  sumLegsBySport,
  type CatalogueRace,
  type LegCourse,
} from '@taperline/domain/races';
import type { LegSport } from '@taperline/domain/records';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseMap, ElevationChart } from '@/components/charts';
import {
  Card,
  CardHeader,
  ChipGroup,
  Column,
  ListRow,
  Row,
  RowGroup,
  SPORT_ICON_NAMES,
  SportDisc,
  Text,
} from '@/components/common';
import { formatCheckpointName } from '@/i18n/races';
import { joinFacts } from '@/i18n/text';
import { useUnits } from '@/i18n/units';
import { useTheme } from '@/theme';

function getCourseSport(race: CatalogueRace, course: LegCourse): LegSport {
  return getRaceLegs(race)[course.legIndex]?.sport ?? 'other';
}

function MissingCourseCard({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="sm" justify="center">
        {sumLegsBySport(getRaceLegs(race)).map(({ sport }) => (
          <SportDisc key={sport} sport={sport} size={52} />
        ))}
      </Row>
      <Column gap="xs">
        <Text variant="strong" align="center">
          {t('races.detail.noCourseTitle')}
        </Text>
        <Text variant="caption" tone="secondary" align="center">
          {t('races.detail.noCourse')}
        </Text>
      </Column>
    </Card>
  );
}

/** The map of every leg that has a course. Several legs are coloured by sport. */
export function CourseMapSection({ race }: { race: CatalogueRace }): ReactNode {
  const { colors } = useTheme();
  if (race.courses.length === 0) return <MissingCourseCard race={race} />;
  const courses = race.courses.map((course) => ({
    points: course.points,
    color: race.courses.length > 1 ? colors.sports[getCourseSport(race, course)] : undefined,
  }));
  return <CourseMap courses={courses} credit={findMainCourse(race.courses)?.credit} />;
}

function ElevationCard({
  course,
  children,
}: {
  course: LegCourse;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const points = useMemo(() => measurePoints(course.points), [course.points]);
  const formatElevationAt = (index: number): string =>
    units.formatQuantity('elevation', points.at(index)?.eleM ?? 0);
  return (
    <Card>
      <CardHeader
        title={t('races.detail.elevation')}
        detail={t('races.detail.elevationEnds', {
          start: formatElevationAt(0),
          finish: formatElevationAt(-1),
        })}
      />
      {children}
      <ElevationChart
        points={points}
        markers={course.checkpoints.map(({ km }) => getPointAtKm(points, km))}
      />
    </Card>
  );
}

/** The elevation profile and checkpoints of one leg, starting with the longest. */
export function CourseProfile({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const [selectedLegIndex, setSelectedLegIndex] = useState<number>();
  const course =
    race.courses.find(({ legIndex }) => legIndex === selectedLegIndex) ??
    findMainCourse(race.courses);
  if (!course) return null;

  const legOptions = race.courses.map((legCourse) => {
    const sport = getCourseSport(race, legCourse);
    const label = units.formatQuantity('distance', legCourse.totalKm);
    const accessibilityLabel = `${t(`common.sports.${sport}`)}, ${label}`;
    return { value: legCourse.legIndex, icon: SPORT_ICON_NAMES[sport], label, accessibilityLabel };
  });
  return (
    <>
      <ElevationCard course={course}>
        {legOptions.length > 1 && (
          <ChipGroup
            label={t('races.detail.leg')}
            options={legOptions}
            selectedValues={[course.legIndex]}
            onPress={setSelectedLegIndex}
          />
        )}
      </ElevationCard>
      {course.checkpoints.length > 0 && (
        <RowGroup title={t('races.detail.checkpoints')}>
          {course.checkpoints.map(({ name, km, aid }, index) => (
            <ListRow
              key={index}
              title={formatCheckpointName(name)}
              value={joinFacts(
                aid && t('pacing.checkpoints.aid'),
                units.formatQuantity('distance', km),
              )}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

export function CourseCredits({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  const credits = [...new Set(race.courses.flatMap((course) => course.credit ?? []))];
  if (credits.length === 0) return null;
  return (
    <Column gap="xs">
      <Text variant="eyebrow" tone="muted" role="heading">
        {t('races.detail.credits')}
      </Text>
      <Text selectable variant="micro" tone="muted">
        {credits.join('\n')}
      </Text>
    </Column>
  );
}
