import { countDaysBetween } from '@taperline/domain/dates';
import { getGoalTimeSec } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure, Text } from '@/components/common';
import { useRecord, useToday } from '@/hooks';
import { formatRaceDate } from '@/i18n/races';
import { useUnits } from '@/i18n/units';
import { CountdownLayout } from './CountdownLayout';
import { PhaseStrip } from './PhaseStrip';
import { TitledRaceCard } from './TitledRaceCard';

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

export function CountdownCard({
  race,
  needsPlan,
}: {
  race: PlannedRace;
  needsPlan: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: plan } = useRecord('trainingPlan', race.activePlanId);
  const dayCount = Math.max(countDaysBetween(today, race.date), 0);
  return (
    <TitledRaceCard race={race} detail={formatRaceDate(race)}>
      <CountdownLayout
        race={race}
        countdown={<DayCount dayCount={dayCount} />}
        target={<RaceTarget race={race} />}
      />
      {plan && <PhaseStrip blocks={plan.blocks} today={today} />}
      {needsPlan && dayCount > 0 && (
        <Text variant="label" weight={700} tone="brand">
          {t('home.countdown.buildPlan')}
        </Text>
      )}
    </TitledRaceCard>
  );
}
