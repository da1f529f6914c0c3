import type { RaceLeg } from '../records';

/** The combinations of sport and terrain that a leg can have. */
export const LEG_KINDS = {
  swim: { sport: 'swim' },
  roadRide: { sport: 'bike', terrain: 'road' },
  trailRide: { sport: 'bike', terrain: 'trail' },
  roadRun: { sport: 'run', terrain: 'road' },
  trailRun: { sport: 'run', terrain: 'trail' },
  other: { sport: 'other' },
} satisfies Record<string, Omit<RaceLeg, 'km'>>;

export type LegKind = keyof typeof LEG_KINDS;

export function getLegKind({ sport, terrain = 'road' }: Omit<RaceLeg, 'km'>): LegKind {
  if (sport === 'run') return `${terrain}Run`;
  if (sport === 'bike') return `${terrain}Ride`;
  return sport;
}
