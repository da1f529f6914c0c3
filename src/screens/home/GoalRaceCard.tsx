import { countDaysBetween } from '@taperline/domain/dates';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord, useToday } from '@/hooks';
import { PhaseStrip } from './PhaseStrip';
import { TitledRaceCard } from './TitledRaceCard';

/** A later race whose plan runs through the next one. */
export function GoalRaceCard({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { data: plan } = useRecord('trainingPlan', race.activePlanId);
  return (
    <TitledRaceCard
      race={race}
      detail={t('common.daysToGo', { count: countDaysBetween(today, race.date) })}
    >
      {plan && <PhaseStrip blocks={plan.blocks} today={today} />}
    </TitledRaceCard>
  );
}
