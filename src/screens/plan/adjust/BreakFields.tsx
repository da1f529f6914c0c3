import { addCalendarDays } from '@taperline/domain/dates';
import { BREAK_REASONS, type BreakReason, type TrainingBreak } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CardHeader, Chip, IconButton, Row, Text } from '@/components/common';
import { DateField, useFormField } from '@/components/forms';
import { useToday } from '@/hooks';
import { SPACE } from '@/theme';
import { SectionHeading } from '../form/PlanFields';

/** The first and last day that a new break starts with, in days from today. */
const DEFAULT_DAY_OFFSETS: Record<BreakReason, [number, number]> = {
  illness: [0, 3],
  travel: [1, 7],
  missed: [-7, -1],
};

interface BreakCardProps {
  name: string;
  reason: BreakReason;
  onRemove: () => void;
}

function BreakCard({ name, reason, onRemove }: BreakCardProps): ReactNode {
  const { t } = useTranslation();
  const title = t(`plan.adjust.breaks.reasons.${reason}`);
  return (
    <Card>
      <CardHeader title={title}>
        <IconButton
          icon="close"
          tone="secondary"
          label={t('plan.adjust.breaks.remove', { reason: title })}
          onPress={onRemove}
        />
      </CardHeader>
      <Row gap="sm" align="flex-start" wrap>
        {(['from', 'to'] as const).map((end) => (
          <View key={end} style={styles.date}>
            <DateField
              name={`${name}.${end}`}
              label={t(`plan.adjust.breaks.${end}`)}
              dateStyle="dayMonth"
            />
          </View>
        ))}
      </Row>
      {reason === 'illness' && (
        <Text variant="caption" tone="secondary">
          {t('plan.adjust.breaks.illnessAdvice')}
        </Text>
      )}
    </Card>
  );
}

export function BreakFields(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { value: breaks, setValue: setBreaks } = useFormField<TrainingBreak[]>('breaks');

  function addBreak(reason: BreakReason): void {
    const [fromOffset, toOffset] = DEFAULT_DAY_OFFSETS[reason];
    setBreaks([
      ...breaks,
      { reason, from: addCalendarDays(today, fromOffset), to: addCalendarDays(today, toOffset) },
    ]);
  }

  return (
    <>
      <SectionHeading title={t('plan.adjust.breaks.title')} hint={t('plan.adjust.breaks.hint')} />
      {breaks.map((item, index) => (
        <BreakCard
          key={index}
          name={`breaks[${index}]`}
          reason={item.reason}
          onRemove={() => setBreaks(breaks.filter((other) => other !== item))}
        />
      ))}
      <Row wrap style={styles.reasons}>
        {BREAK_REASONS.map((reason) => (
          <Chip
            key={reason}
            icon="add"
            label={t(`plan.adjust.breaks.reasons.${reason}`)}
            onPress={() => addBreak(reason)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // Two dates share a row where both fit unabbreviated.
  date: { flexGrow: 1, flexBasis: 140 },
  reasons: { columnGap: SPACE.sm },
});
