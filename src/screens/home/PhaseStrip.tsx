import type { CalendarDate } from '@taperline/domain/dates';
import { findPlanWeek, listPlanWeeks, type PlanWeek } from '@taperline/domain/plans';
import type { PlanBlock } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShareBar } from '@/components/charts';
import { Column, Row, Text } from '@/components/common';
import { formatCalendarDate } from '@/i18n/dates';
import { applyOpacity, SPACE, useTheme } from '@/theme';

const FUTURE_WEEK_OPACITY = 0.4;

/** The current phase, above one segment for each week of the plan. */
export function PhaseStrip({
  blocks,
  today,
}: {
  blocks: readonly PlanBlock[];
  today: CalendarDate;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const weeks = listPlanWeeks(blocks);
  const currentWeek = findPlanWeek(blocks, today);
  const nextBlock = blocks.find((block) => block.startDate > today);
  const position = currentWeek
    ? t('home.countdown.week', { weekNumber: currentWeek.index + 1, weekCount: weeks.length })
    : t('home.countdown.planLength', { weekCount: weeks.length });
  // The peak and taper colours have too little contrast for text on a light card.
  const textColors = { ...colors.phases, peak: colors.brandText, taper: colors.success };

  function getWeekColor({ index, phase, endDate }: PlanWeek): string {
    if (index === currentWeek?.index) return colors.text;
    return endDate < today
      ? colors.phases[phase]
      : applyOpacity(colors.phases[phase], FUTURE_WEEK_OPACITY);
  }

  return (
    <Column gap="sm">
      <Row wrap justify="space-between" style={styles.labels}>
        <Row gap="sm">
          {currentWeek && (
            <Text variant="label" weight={700} color={textColors[currentWeek.phase]}>
              {t('home.countdown.phase', { phase: t(`common.phases.${currentWeek.phase}`) })}
            </Text>
          )}
          <Text variant="caption" tone="secondary">
            {position}
          </Text>
        </Row>
        {nextBlock && (
          <Text variant="caption" tone="secondary">
            {t('home.countdown.phaseStart', {
              phase: t(`common.phases.${nextBlock.phase}`),
              date: formatCalendarDate(nextBlock.startDate, 'dayMonth'),
            })}
          </Text>
        )}
      </Row>
      <ShareBar
        label={position}
        height={8}
        shares={weeks.map((week) => ({ value: 1, color: getWeekColor(week) }))}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ labels: { columnGap: SPACE.sm } });
