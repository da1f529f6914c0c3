import { greatest } from 'd3-array';
import type { Session } from './scheduledWeek';
import type { CalendarWeek } from './trainingDays';
import { isQualityRole } from './weekSlots';

/** The most that is left of a long session in a week that also has a race. */
const RACE_WEEK_SESSION_MAX_MIN = 60;
const FALLBACK_SESSION_MAX_MIN = 20;

function convertToEasySession(session: Session, maxMin: number): Session {
  return { ...session, role: 'easy', durationMin: Math.min(session.durationMin, maxMin) };
}

/** Returns what is left of `session` on its day: the same, a short easy one, or nothing. */
function restrictSession(
  session: Session,
  sessions: readonly Session[],
  week: CalendarWeek,
): Session[] {
  const { sport, role, day } = session;
  if (day.easyLimitMin === undefined) {
    if (!week.hasOtherRace) return [session];
    if (role === 'brick') return [];
    const isLong = role === 'long' || role === 'backToBack';
    return [isLong ? convertToEasySession(session, RACE_WEEK_SESSION_MAX_MIN) : session];
  }
  const firstOfDay = sessions.find((other) => other.day === day && other.sport !== 'strength');
  const isKept = day.easyLimitMin > 0 && sport !== 'strength' && session === firstOfDay;
  return isKept ? [convertToEasySession(session, day.easyLimitMin)] : [];
}

/** Removes the sessions that a workout kept from an earlier plan replaces. */
function omitKeptSessions(sessions: readonly Session[], week: CalendarWeek): Session[] {
  const replacedSessions = new Set<Session | undefined>();
  for (const { sport, offset, purpose } of week.keptWorkouts) {
    const candidates = sessions.filter(
      (session) => session.sport === sport && !replacedSessions.has(session),
    );
    const sameDaySession = candidates.find(({ day }) => day.offset === offset);
    const sessionsOfPurpose = candidates.filter(
      ({ role }) =>
        (role === 'long') === (purpose === 'long') && isQualityRole(role) === (purpose === 'hard'),
    );
    replacedSessions.add(sameDaySession);
    // A moved workout also leaves the day that it was moved from.
    if (!sameDaySession || purpose === 'long') replacedSessions.add(sessionsOfPurpose.pop());
  }
  return sessions.filter((session) => !replacedSessions.has(session));
}

/**
 * Reduces a normal week to what its days allow. Sessions are shortened or dropped, so missed
 * work is never moved to other days. A week left empty keeps one short session if it can.
 */
export function applyInterruptions(sessions: readonly Session[], week: CalendarWeek): Session[] {
  const openSessions = omitKeptSessions(sessions, week);
  const remainingSessions = openSessions.flatMap((session) =>
    restrictSession(session, openSessions, week),
  );
  if (remainingSessions.length > 0 || week.keptWorkouts.length > 0) return remainingSessions;

  const day = greatest(week.days, ({ easyLimitMin, maxMin }) => easyLimitMin ?? maxMin);
  if (!sessions[0] || !day || day.easyLimitMin === 0) return [];
  return [{ ...convertToEasySession(sessions[0], FALLBACK_SESSION_MAX_MIN), day }];
}
