import { useNavigation } from '@react-navigation/native';
import { isMountainous } from '@taperline/domain/pacing';
import { areLengthsSimilar, sumLegDistances } from '@taperline/domain/races';
import { maxIndex } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useUnits } from '@/i18n/units';
import type { PacingEditor } from './usePacingEditor';

/** Warns when `courseKm` is too far from `officialKm` to be the same route. */
export function CourseLengthNotice({
  courseKm,
  officialKm,
}: {
  courseKm: number;
  officialKm: number;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  if (areLengthsSimilar(courseKm, officialKm)) return null;
  return (
    <Notice
      tone="warning"
      message={t('courses.lengthMismatch', {
        course: units.formatQuantity('distance', courseKm),
        official: units.formatQuantity('distance', officialKm),
      })}
    />
  );
}

function MissingAscentNotice({ editor: { race, legs } }: { editor: PacingEditor }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const units = useUnits();
  const ascentM = race.ascentM ?? 0;
  const hasCourse = legs.some(({ course }) => course);
  if (hasCourse || !isMountainous({ ascentM, totalKm: race.distanceKm })) return null;

  const legIndex = maxIndex(legs, (leg) => leg.totalKm);
  return (
    <Notice
      tone="warning"
      message={t('pacing.warnings.ascentMissing', {
        ascent: units.formatQuantity('elevation', ascentM),
      })}
      action={{
        label: t('pacing.warnings.addCourse'),
        onPress: () => navigation.navigate('Course', { raceId: race.id, legIndex }),
      }}
    />
  );
}

/** Warns when the prediction uses a missing or mismatched course. */
export function CourseNotices({ editor }: { editor: PacingEditor }): ReactNode {
  return (
    <>
      {!editor.isReadOnly && <MissingAscentNotice editor={editor} />}
      <CourseLengthNotice
        courseKm={editor.prediction.totalKm}
        officialKm={sumLegDistances(editor.legs)}
      />
    </>
  );
}
