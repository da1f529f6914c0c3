import { getLocalDate, getLocalMidnight } from '@taperline/domain/dates';
import type { PlannedRace } from '@taperline/domain/records';
import { min } from 'd3-array';
import { findStoredConnection } from '../../../backend/src/db/connections';
import { listRecords } from '../../../backend/src/db/records';
import { findOrCreateUser } from '../../../backend/src/db/users';
import { loadZoneSettings } from '../../../backend/src/services/athleteSettings';
import { linkProvider } from '../../../backend/src/services/connections/linking';
import type { ServerContext } from '../../../backend/src/services/context';
import type { ProviderStandIns } from '../providers/startProviderStandIns';
import { generateTrainingLog, type TrainingSession } from '../providers/trainingLog';
import { DEMO_LOGINS } from './demoLogins';
import { simulateWorkout } from './workoutSessions';

const RACE_INTENSITY = 0.93;

const CONNECTED_PROVIDERS = [
  { provider: 'strava', scope: 'activity:read_all' },
  { provider: 'oura', scope: 'daily workout' },
] as const;

function replaceWithRace(session: TrainingSession, races: PlannedRace[]): TrainingSession {
  const race = races.find(({ date }) => date === getLocalDate(session.startTime));
  if (!race?.resultTimeSec) return session;
  return {
    ...session,
    name: race.name,
    blocks: [{ durationSec: race.resultTimeSec, intensity: RACE_INTENSITY }],
  };
}

/** Generated training up to the first workout, then each past workout that was not skipped. */
async function listDemoSessions(
  { database }: ServerContext,
  userId: string,
): Promise<TrainingSession[]> {
  const today = getLocalDate(new Date());
  const settings = await loadZoneSettings(database, userId);
  const races = await listRecords(database, userId, 'plannedRace');
  const planIds = races.flatMap((race) => race.activePlanId ?? []);
  // Done workouts outlive a plan that was adjusted.
  const workouts = (await listRecords(database, userId, 'workout')).filter(
    ({ planId, status }) => planId !== null && (status === 'done' || planIds.includes(planId)),
  );
  const firstWorkoutDate = min(workouts, (workout) => workout.date) ?? today;
  return [
    ...generateTrainingLog(getLocalMidnight(firstWorkoutDate)).map((session) =>
      replaceWithRace(session, races),
    ),
    ...workouts
      .filter(({ date, status }) => date < today && status !== 'skipped')
      .map((workout) => simulateWorkout(workout, settings)),
  ];
}

/**
 * Connects the Pro demo login, unless it was disconnected by hand. It runs on every start, because
 * the stand-ins keep their tokens in memory.
 */
export async function connectDemoProviders(
  context: ServerContext,
  { servers }: ProviderStandIns,
): Promise<void> {
  const { id: userId } = await findOrCreateUser(context.database, DEMO_LOGINS.pro.email);
  // Every stand-in serves the same sessions, so that a further connection adds only duplicates.
  const sessions = await listDemoSessions(context, userId);
  for (const server of Object.values(servers)) server.listInitialSessions = () => sessions;

  for (const { provider, scope } of CONNECTED_PROVIDERS) {
    const connection = await findStoredConnection(context.database, { userId, provider });
    if (connection?.grantId === null) continue;

    const athlete = servers[provider].addAthlete(scope);
    const tokens = athlete.issueTokens(servers[provider].behaviour.accessTokenLifetimeSec);
    await linkProvider(context, userId, provider, { tokens, externalUserId: String(athlete.id) });
  }
}
