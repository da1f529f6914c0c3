import type { CalendarDay } from '@taperline/domain/calendar';
import { isInDateRange } from '@taperline/domain/dates';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Row, Text, TextButton } from '@/components/common';
import { useToday } from '@/hooks';
import type { CalendarPeriod } from '@/hooks/useCalendarPeriod';
import { formatCalendarDate, formatDateRange } from '@/i18n/dates';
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
  period: CalendarPeriod;
  onShift: (offset: number) => void;
  onSelectToday: () => void;
}

export function PeriodHeader({
  period: { view, range, days },
  onShift,
  onSelectToday,
}: PeriodHeaderProps): ReactNode {
  const { t } = useTranslation();
  const includesToday = isInDateRange(useToday(), range);
  return (
    <Row style={styles.header}>
      <IconButton
        icon="chevron-back"
        label={t(`calendar.previous.${view}`)}
        onPress={() => onShift(-1)}
      />
      <Row fill wrap justify="center" style={styles.title}>
        <Text variant="section" weight={700} role="heading" aria-live="polite">
          {view === 'week'
            ? formatDateRange(range.from, range.to)
            : formatCalendarDate(range.from, 'monthYear')}
        </Text>
        {view === 'week' && <PhaseBadge days={days} />}
      </Row>
      {!includesToday && <TextButton label={t('calendar.today')} onPress={onSelectToday} />}
      <IconButton
        icon="chevron-forward"
        label={t(`calendar.next.${view}`)}
        onPress={() => onShift(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.sm, paddingBottom: SPACE.xs },
  title: { columnGap: SPACE.sm },
});
