import { getPointAtKm, measurePoints } from '@taperline/domain/courses';
import { abbreviateCredit } from '@taperline/domain/races';
import type { CoursePoint, UnitSystem } from '@taperline/domain/records';
import { convertToDisplay, convertToStored } from '@taperline/domain/units';
import { range, tickStep } from 'd3-array';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { MapView, type MapMarker } from '@/device';
import { useUnits } from '@/i18n/units';
import { defineStyles, RADIUS, SPACE } from '@/theme';

const DISTANCE_MARKER_COUNT = 4;
/** A distance disc beyond this fraction of the course would cover the finish dot. */
const LAST_MARKER_FRACTION = 0.96;

interface CourseMapProps {
  /** The courses of consecutive legs. A single course gets distance discs. */
  courses: readonly { points: readonly CoursePoint[]; color?: string }[];
  credit?: string | null;
  markers?: readonly MapMarker[];
  height?: number;
}

function listDistanceMarkers(points: readonly CoursePoint[], system: UnitSystem): MapMarker[] {
  const measuredPoints = measurePoints(points);
  const totalDistance = convertToDisplay('distance', measuredPoints.at(-1)?.km ?? 0, system);
  const step = Math.max(1, tickStep(0, totalDistance, DISTANCE_MARKER_COUNT));
  return range(step, totalDistance * LAST_MARKER_FRACTION, step).map((distance) => ({
    id: `distance-${distance}`,
    variant: 'distance',
    label: String(distance),
    position: getPointAtKm(measuredPoints, convertToStored('distance', distance, system)),
  }));
}

function listCourseMarkers(courses: CourseMapProps['courses'], system: UnitSystem): MapMarker[] {
  const firstPoints = courses[0]?.points ?? [];
  const start = firstPoints[0];
  const finish = courses.at(-1)?.points.at(-1);
  if (!start || !finish) return [];
  return [
    ...(courses.length === 1 ? listDistanceMarkers(firstPoints, system) : []),
    { id: 'start', variant: 'start', position: start },
    { id: 'finish', variant: 'finish', position: finish },
  ];
}

/** A static map of `courses` with start and finish dots, for a scrolling page. */
export function CourseMap({
  courses,
  credit,
  markers = [],
  height = 200,
}: CourseMapProps): ReactNode {
  const { t } = useTranslation();
  const { system } = useUnits();
  const styles = useStyles();
  const courseMarkers = useMemo(() => listCourseMarkers(courses, system), [courses, system]);
  const allMarkers = [...courseMarkers, ...markers];
  return (
    <View style={[styles.frame, { height }]}>
      <MapView
        accessibilityLabel={t('charts.courseMap')}
        routes={courses}
        markers={allMarkers}
        fitKey={allMarkers.map(({ position }) => `${position.lat},${position.lon}`).join()}
        isInteractive={false}
        style={styles.map}
      />
      {credit ? (
        <Text variant="micro" tone="secondary" numberOfLines={1} style={styles.credit}>
          {abbreviateCredit(credit)}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
  },
  map: { flex: 1 },
  // The bottom corners hold the native map's own logo and legal link.
  credit: {
    position: 'absolute',
    top: SPACE.xs,
    left: SPACE.lg,
    maxWidth: '80%',
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.card,
  },
}));
