import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { UnavailableScreen } from '@/components/common';
import { useRacePacing, type RacePacing } from './useRacePrediction';
import { useRecord } from './useRecords';

interface LoaderProps<Data> {
  title: string;
  children: (data: Data) => ReactNode;
}

/** Renders a pushed screen once its race has loaded. */
export function RaceLoader({
  raceId,
  title,
  children,
}: LoaderProps<PlannedRace> & { raceId: string }): ReactNode {
  const source = useRecord('plannedRace', raceId);
  return source.data ? children(source.data) : <UnavailableScreen title={title} source={source} />;
}

function PacingLoader({
  race,
  title,
  children,
}: LoaderProps<RacePacing> & { race: PlannedRace }): ReactNode {
  const source = useRacePacing(race);
  return source.data ? children(source.data) : <UnavailableScreen title={title} source={source} />;
}

/** Renders a pushed screen once its race, courses and pacing plan have loaded. */
export function RacePacingLoader({
  raceId,
  ...props
}: LoaderProps<RacePacing> & { raceId: string }): ReactNode {
  return (
    <RaceLoader raceId={raceId} title={props.title}>
      {(race) => <PacingLoader race={race} {...props} />}
    </RaceLoader>
  );
}
