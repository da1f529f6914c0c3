import { useNavigation } from '@react-navigation/native';
import { getBlockEndDate, type WeekSummary } from '@taperline/domain/plans';
import type { PlanBlock } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge, Column, Figure, Icon, Row, RowGroup, Text, Touchable } from '@/components/common';
import { formatDateRange, type DateStyle } from '@/i18n/dates';
import { RADIUS, SPACE, useTheme } from '@/theme';

const WEEKS_PER_YEAR = 52;

interface BlockRowProps {
  block: PlanBlock;
  currentWeek: WeekSummary | undefined;
  dateStyle: DateStyle;
  onPress: () => void;
}

function BlockRow({ block, currentWeek, dateStyle, onPress }: BlockRowProps): ReactNode {
  const { t } = useTranslation();
  const color = useTheme().colors.phases[block.phase];
  const position =
    currentWeek?.phase === block.phase &&
    t('plan.blocks.current', {
      number: currentWeek.indexInPhase + 1,
      count: currentWeek.phaseWeekCount,
    });
  const weekCount = Math.ceil(block.weeks);
  return (
    <Touchable role="button" style={styles.row} onPress={onPress}>
      <View style={[styles.marker, { backgroundColor: color }]} />
      <Column fill>
        <Row gap="sm" align="center" wrap>
          <Text variant="strong">{t(`common.phases.${block.phase}`)}</Text>
          {position && <Badge label={position} tint={color} />}
        </Row>
        <Row wrap style={styles.details}>
          <Text variant="caption" tone="secondary" style={styles.dates}>
            {formatDateRange(block.startDate, getBlockEndDate(block), dateStyle)}
          </Text>
          <Text variant="caption" tone="muted">
            {t(`plan.blocks.focus.${block.phase}`)}
          </Text>
        </Row>
      </Column>
      <Figure variant="section" value={String(weekCount)} unit={t('plan.blocks.weekUnit')} />
      <Icon name="chevron-forward" size={16} tone="muted" />
    </Touchable>
  );
}

interface BlockListProps {
  raceId: string;
  blocks: readonly PlanBlock[];
  weeks: readonly WeekSummary[];
}

export function BlockList({ raceId, blocks, weeks }: BlockListProps): ReactNode {
  const navigation = useNavigation();
  const currentWeek = weeks.find((week) => week.isCurrent);
  return (
    <RowGroup>
      {blocks.map((block) => (
        <BlockRow
          key={block.startDate}
          block={block}
          currentWeek={currentWeek}
          dateStyle={weeks.length > WEEKS_PER_YEAR ? 'dayMonthYear' : 'dayMonth'}
          onPress={() => navigation.navigate('PlanBlock', { raceId, phase: block.phase })}
        />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    minHeight: 58,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  details: { columnGap: SPACE.sm },
  // Aligns the focus of every block, and makes them all wrap at the same width.
  dates: { minWidth: 108 },
  marker: { width: 4, height: 32, marginRight: SPACE.xs, borderRadius: RADIUS.round },
});
