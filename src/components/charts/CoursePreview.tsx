import {
  hasElevationChange,
  measurePoints,
  getPointAtKm,
  type CourseWarning,
} from '@taperline/domain/courses';
import { getCourseAscentM, type SourcedCourse } from '@taperline/domain/pacing';
import { MAX_CHECKPOINT_COUNT, type PlannedRace } from '@taperline/domain/records';
import type { UnitFormatter } from '@taperline/domain/units';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FigureRow, Notice } from '@/components/common';
import { i18n } from '@/i18n';
import { useUnits } from '@/i18n/units';
import { CourseMap } from './CourseMap';
import { ElevationChart } from './ElevationChart';

function describeWarning(warning: CourseWarning, units: UnitFormatter): string {
  switch (warning.code) {
    case 'noElevation':
      return i18n.t('courses.warnings.noElevation');
    case 'segmentGap':
      return i18n.t('courses.warnings.segmentGap', {
        count: warning.gapCount,
        distance: units.formatQuantity('distance', warning.longestGapKm),
      });
    case 'invalidPoints':
      return i18n.t('courses.warnings.invalidPoints', { count: warning.pointCount });
    case 'tooManyCheckpoints':
      return i18n.t('courses.warnings.tooManyCheckpoints', { count: MAX_CHECKPOINT_COUNT });
  }
}

interface CoursePreviewProps {
  /** Its published ascent is shown for a catalogue course. */
  race?: PlannedRace;
  course: SourcedCourse;
  warnings?: readonly CourseWarning[];
}

/** A course's map, warnings, totals and profile. */
export function CoursePreview({ race, course, warnings = [] }: CoursePreviewProps): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const points = useMemo(() => measurePoints(course.points), [course.points]);
  const mapCourses = useMemo(() => [{ points }], [points]);
  const ascentM = race ? getCourseAscentM(race, course) : course.ascentM;
  return (
    <>
      <CourseMap courses={mapCourses} credit={course.credit} />
      {warnings.map((warning) => (
        <Notice key={warning.code} tone="warning" message={describeWarning(warning, units)} />
      ))}
      <Card>
        <FigureRow
          figures={[
            {
              label: t('courses.figures.distance'),
              ...units.formatParts('distance', course.totalKm, 2),
            },
            {
              label: t('courses.figures.ascent'),
              ...units.formatParts('elevation', ascentM),
            },
            {
              label: t('courses.figures.checkpoints'),
              value: units.formatNumber(course.checkpoints.length),
            },
          ]}
        />
        {hasElevationChange(points) && (
          <ElevationChart
            height={110}
            points={points}
            markers={course.checkpoints.map(({ km }) => getPointAtKm(points, km))}
          />
        )}
      </Card>
    </>
  );
}
