import type { Workout } from '@taperline/domain/records';
import { listRepeatSpans, type RepeatSpan, type WorkoutEstimate } from '@taperline/domain/workouts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  buildSpanAxis,
  Legend,
  useChartScales,
  useZoneLegend,
  WorkoutShapeChart,
} from '@/components/charts';
import { Card, Row, Text } from '@/components/common';
import { useZoneSettings } from '@/hooks';
import { useUnits } from '@/i18n/units';
import { formatWorkoutDistance } from '@/i18n/workouts';
import { defineStyles } from '@/theme';

const BRACKET_HEIGHT = 20;
const MIN_BRACKET_WIDTH = 36;

function RepeatBracket({ repeats, startMin, endMin }: RepeatSpan): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scaleX } = useChartScales();
  const left = scaleX(startMin);
  const width = scaleX(endMin) - left;
  if (width < MIN_BRACKET_WIDTH) return null;
  return (
    <Row gap="xs" align="flex-end" style={[styles.bracket, { left, width }]}>
      <View style={[styles.bracketLine, styles.bracketStart]} />
      <Text variant="micro" weight={700} maxFontSizeMultiplier={1.2}>
        {t('workouts.repeatCount', { repeats })}
      </Text>
      <View style={[styles.bracketLine, styles.bracketEnd]} />
    </Row>
  );
}

/** The workout's shape and its time in zones. A strength session has neither. */
export function ShapeCard({
  workout,
  estimate,
}: {
  workout: Pick<Workout, 'sport' | 'steps'>;
  estimate: WorkoutEstimate;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const { formatNumber } = units;
  const distance = formatWorkoutDistance(workout, useZoneSettings(), units);
  const legendItems = useZoneLegend(estimate.zoneSec);
  if (estimate.stepEstimates.length === 0) return null;

  const durationMin = estimate.durationSec / 60;
  const endLabel = `${formatNumber(durationMin)} ${t('common.minuteUnit')}`;
  const spans = listRepeatSpans(workout.steps, estimate);
  return (
    <Card>
      <WorkoutShapeChart
        estimate={estimate}
        height={112}
        insets={{ top: spans.length > 0 ? BRACKET_HEIGHT : 0 }}
        xAxis={buildSpanAxis(durationMin, (minutes) => formatNumber(minutes, 1), endLabel)}
        overlay={spans.map((span) => (
          <RepeatBracket key={span.startMin} {...span} />
        ))}
      />
      <Legend items={legendItems} />
      {distance !== null && (
        <Row justify="space-between">
          <Text variant="caption" tone="secondary">
            {t('builder.estimatedDistance')}
          </Text>
          <Text variant="strong" isTabular>
            {distance}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  bracket: { position: 'absolute', top: 0 },
  bracketLine: { flex: 1, height: 7, borderTopWidth: 1, borderColor: colors.inputBorder },
  bracketStart: { borderLeftWidth: 1 },
  bracketEnd: { borderRightWidth: 1 },
}));
