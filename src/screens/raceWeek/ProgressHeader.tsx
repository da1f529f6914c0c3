import { getRaceWeekStart, type Progress } from '@taperline/domain/raceWeek';
import type { PlannedRace } from '@taperline/domain/records';
import { range } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ShareBar } from '@/components/charts';
import { Column, Figure, Row, Text } from '@/components/common';
import { useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { useTheme } from '@/theme';

const MAX_SEGMENT_COUNT = 24;

export function ProgressHeader({
  race,
  progress,
}: {
  race: PlannedRace;
  progress: Progress;
}): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const today = useToday();
  const { doneCount, totalCount } = progress;
  const startDate = getRaceWeekStart(race);

  const segmentCount = Math.min(totalCount, MAX_SEGMENT_COUNT);
  const doneSegmentCount = Math.floor((segmentCount * doneCount) / totalCount);
  const segments = range(segmentCount).map((index) => ({
    value: 1,
    color: index < doneSegmentCount ? colors.success : colors.cardBorder,
  }));

  return (
    <Column gap="xs">
      <Row wrap align="baseline" justify="space-between">
        <Figure
          variant="display"
          value={String(doneCount)}
          unit={t('raceWeek.ready', { totalCount })}
        />
        {today <= race.date && (
          <Text variant="caption" tone="secondary">
            {today < startDate
              ? t('raceWeek.starts', { date: formatCalendarDate(startDate, 'dayMonth') })
              : t('raceWeek.started')}
          </Text>
        )}
      </Row>
      <ShareBar
        label={t('raceWeek.progress', { doneCount, totalCount })}
        shares={segments}
        height={8}
      />
    </Column>
  );
}
