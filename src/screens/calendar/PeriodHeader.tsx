import type { CalendarDay } from '@taperline/domain/calendar';
import { isInDateRange, type DateRange } from '@taperline/domain/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Row, Text, TextButton } from '@/components/common';
import { useToday } from '@/hooks';
import { formatDateRange } from '@/i18n/dates';
import { SPACE, useTheme } from '@/theme';

/** Plan weeks end on the race's weekday, so a period shows today's plan week, or its middle one. */
function PhaseBadge({ days }: { days: readonly CalendarDay[] }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const planDays = days.filter(({ planWeek }) => planWeek);
  const day =
    planDays.find(({ date }) => date === today) ?? planDays[Math.floor(planDays.length / 2)];
  if (!day?.planWeek) return null;
  const { phase, index } = day.planWeek;
  const label = t('calendar.phaseWeek', {
    phase: t(`common.phases.${phase}`),
    weekNumber: index + 1,
  });
  return <Badge label={label} tint={colors.phases[phase]} />;
}

interface PeriodHeaderProps {
  range: DateRange;
  days: readonly CalendarDay[] | undefined;
  onShift: (offset: number) => void;
  onSelectToday: () => void;
}

export function PeriodHeader({
  range,
  days,
  onShift,
  onSelectToday,
}: PeriodHeaderProps): ReactNode {
  const { t } = useTranslation();
  const includesToday = isInDateRange(useToday(), range);
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t('calendar.previous.week')}
        onPress={() => onShift(-1)}
      />
      <Row fill wrap justify="center" style={styles.title}>
        <Text variant="section" weight={700} role="heading" aria-live="polite">
          {formatDateRange(range.from, range.to)}
        </Text>
        {days && <PhaseBadge days={days} />}
      </Row>
      {!includesToday && <TextButton label={t('calendar.today')} onPress={onSelectToday} />}
      <IconButton
        icon="chevron-forward"
        label={t('calendar.next.week')}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  title: { columnGap: SPACE.sm },
});
