import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useOverlappingPlanRace } from '@/hooks/usePlans';
import { useRaceStatus } from '@/hooks/useRaces';
import { CountdownCard } from './CountdownCard';
import { GoalRaceCard } from './GoalRaceCard';
import { RaceDayCard } from './RaceDayCard';

export function NextRaceCard({ race }: { race: PlannedRace }): ReactNode {
  const status = useRaceStatus(race);
  const goalRace = useOverlappingPlanRace(race);
  if (status === 'racing') return <RaceDayCard race={race} />;
  return (
    <>
      <CountdownCard race={race} needsPlan={race.activePlanId === null && goalRace === null} />
      {goalRace && <GoalRaceCard race={goalRace} />}
    </>
  );
}
