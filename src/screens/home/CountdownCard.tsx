import { useNavigation } from '@react-navigation/native';
import { countDaysBetween } from '@taperline/domain/dates';
import { getGoalTimeSec } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, Figure, Icon, Row, Text } from '@/components/common';
import { useRecord, useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';
import { SPACE } from '@/theme';
import { CountdownLayout } from './CountdownLayout';
import { PhaseStrip } from './PhaseStrip';

function DayCount({ dayCount }: { dayCount: number }): ReactNode {
  const { t } = useTranslation();
  if (dayCount === 0) return <Text variant="display">{t('common.daysToGo', { count: 0 })}</Text>;
  return (
    <Figure
      variant="hero"
      value={String(dayCount)}
      unit={t('home.countdown.unit', { count: dayCount })}
    />
  );
}

/** The goal time, or the distance when the goal is to finish. */
function RaceTarget({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const goalTimeSec = getGoalTimeSec(race);
  return (
    <>
      <Text variant="micro" tone="secondary">
        {t(goalTimeSec ? 'home.countdown.goal' : 'home.countdown.distance')}
      </Text>
      <Text variant="title">
        {goalTimeSec
          ? formatClockTime(goalTimeSec)
          : units.formatQuantity('distance', race.distanceKm)}
      </Text>
    </>
  );
}

export function CountdownCard({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const today = useToday();
  const { data: plan } = useRecord('trainingPlan', race.activePlanId);
  const dayCount = Math.max(countDaysBetween(today, race.date), 0);
  return (
    <Card onPress={() => navigate('Race', { raceId: race.id })} style={styles.card}>
      <Row gap="xs">
        <Column fill>
          <Text variant="section" weight={700} numberOfLines={2}>
            {race.name}
          </Text>
        </Column>
        <Text variant="caption" tone="secondary">
          {formatCalendarDate(race.date)}
        </Text>
        <Icon name="chevron-forward" size={16} tone="muted" />
      </Row>
      <CountdownLayout
        race={race}
        countdown={<DayCount dayCount={dayCount} />}
        target={<RaceTarget race={race} />}
      />
      {plan && <PhaseStrip blocks={plan.blocks} today={today} />}
      {plan === null && dayCount > 0 && (
        <Text variant="label" weight={700} tone="brand">
          {t('home.countdown.buildPlan')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingTop: SPACE.md } });
