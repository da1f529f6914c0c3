import {
  sumCompletedTraining,
  sumPlannedTraining,
  type CalendarDay,
  type TrainingTotals,
} from '@taperline/domain/calendar';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, ProgressBar, Row, Text } from '@/components/common';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';

const MEASURES = ['durationMin', 'load', 'workoutCount'] as const;

interface TotalColumnProps {
  measure: keyof TrainingTotals;
  completed: number;
  planned: number;
}

function TotalColumn({ measure, completed, planned }: TotalColumnProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const formatTotal = measure === 'durationMin' ? formatMinutes : formatNumber;
  const label = t(`calendar.totals.${measure}`);
  const plannedText = t('calendar.totals.planned', { value: formatTotal(planned) });
  const fraction = completed / planned;
  return (
    <Column gap="xs" style={styles[measure]}>
      <Text variant="micro" tone="secondary">
        {label}
      </Text>
      <Row wrap align="baseline" style={styles.figures}>
        <Text variant="title">{formatTotal(completed)}</Text>
        {planned > 0 && (
          <Text variant="micro" tone="secondary">
            {plannedText}
          </Text>
        )}
      </Row>
      <ProgressBar
        label={`${label}: ${formatTotal(completed)} ${plannedText}`}
        fraction={fraction}
      />
    </Column>
  );
}

/** Done against planned time, load and workouts. */
export function PeriodTotals({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const completed = sumCompletedTraining(days);
  const planned = sumPlannedTraining(days);
  return (
    <Card style={styles.card}>
      {MEASURES.map((measure) => (
        <TotalColumn
          key={measure}
          measure={measure}
          completed={completed[measure]}
          planned={planned[measure]}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: SPACE.md },
  figures: { flexGrow: 1, columnGap: SPACE.xs },
  durationMin: { flex: 2 },
  load: { flex: 1.5 },
  workoutCount: { flex: 1.1 },
});
