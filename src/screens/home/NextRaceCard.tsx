import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useRaceStatus } from '@/hooks/useRaces';
import { CountdownCard } from './CountdownCard';
import { RaceDayCard } from './RaceDayCard';

export function NextRaceCard({ race }: { race: PlannedRace }): ReactNode {
  return useRaceStatus(race) === 'racing' ? (
    <RaceDayCard race={race} />
  ) : (
    <CountdownCard race={race} />
  );
}
