import { abbreviateCredit } from '@taperline/domain/races';
import type { PlannedRace, Position } from '@taperline/domain/records';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { fitProjection, RouteOutline, useMeasuredWidth } from '@/components/charts';
import { Column, Row, Text } from '@/components/common';
import { useMainCourse } from '@/hooks/useRaces';

const HEIGHT = 136;
const COUNTDOWN_CORNER = { width: 165, height: 56 };
const TARGET_CORNER = { width: 100, height: 48 };

/** Whether a route drawn across `width` leaves the top left and bottom right corners empty. */
function areCornersEmpty(points: readonly Position[], width: number): boolean {
  const project = fitProjection(points, { width, height: HEIGHT, padding: 0 });
  return points.map(project).every(([x, y]) => {
    const isUnderCountdown = x < COUNTDOWN_CORNER.width && y < COUNTDOWN_CORNER.height;
    const isUnderTarget = x > width - TARGET_CORNER.width && y > HEIGHT - TARGET_CORNER.height;
    return !isUnderCountdown && !isUnderTarget;
  });
}

interface CountdownLayoutProps {
  race: PlannedRace;
  countdown: ReactNode;
  target: ReactNode;
}

/** Draws the race's route between `countdown` and `target` if it fits there, else beside them. */
export function CountdownLayout({ race, countdown, target }: CountdownLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { data: course } = useMainCourse(race);
  const [width, onLayout] = useMeasuredWidth();
  const isFullWidth = useMemo(
    () => !!course && areCornersEmpty(course.points, width),
    [course, width],
  );

  if (!course) {
    return (
      <Row justify="space-between" onLayout={onLayout}>
        {countdown}
        <Column align="flex-end">{target}</Column>
      </Row>
    );
  }

  return (
    <View onLayout={onLayout}>
      <Row gap="sm" align="stretch" style={styles.content}>
        <Column fill={isFullWidth} justify="space-between">
          {countdown}
          <Column align={isFullWidth ? 'flex-end' : 'flex-start'}>{target}</Column>
        </Column>
        <Column fill style={isFullWidth && StyleSheet.absoluteFill}>
          <RouteOutline
            label={t('home.countdown.route', { name: race.name })}
            height={HEIGHT}
            routes={[course]}
          />
        </Column>
      </Row>
      {course.credit ? (
        <Text variant="micro" tone="muted" align={isFullWidth ? 'left' : 'right'}>
          {abbreviateCredit(course.credit)}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ content: { minHeight: HEIGHT } });
