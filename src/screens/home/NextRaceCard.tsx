import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useOverlappingPlanRace } from '@/hooks/usePlans';
import { CountdownCard } from './CountdownCard';
import { GoalRaceCard } from './GoalRaceCard';

export function NextRaceCard({ race }: { race: PlannedRace }): ReactNode {
  const goalRace = useOverlappingPlanRace(race);
  return (
    <>
      <CountdownCard race={race} needsPlan={race.activePlanId === null && goalRace === null} />
      {goalRace && <GoalRaceCard race={goalRace} />}
    </>
  );
}
