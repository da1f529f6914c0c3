import type { PlanRequest } from '../../records';
import { EXPERIENCE_INDEXES } from '../event/eventDemands';
import type { ByExperience } from '../event/eventTables';
import type { PlanContext } from '../planContext';
import type { ScheduledWeek, Session } from './scheduledWeek';
import { MIN_SESSION_MIN } from './slotDays';
import { isTooLateForHardWork, type CalendarWeek } from './trainingDays';
import { isQualityRole } from './weekSlots';

const MAX_HARD_SESSIONS: ByExperience = [1, 2, 3];
const MAX_HARD_SESSIONS_IN_BASE: ByExperience = [1, 1, 2];
const MIN_HARD_SESSION_MIN = 25;
/** A second hard session in a sport needs this many sessions of it, so that some stay easy. */
const MIN_SESSIONS_FOR_SECOND_KEY = 5;

const NEW_RUNNER_LONGEST_RUN_MIN = 20;
const BEGINNER_RUN_WALK_WEEK_COUNT = 8;
const RETURNING_RUN_WALK_WEEK_COUNT = 3;

/** Returns how far `week` is through a new runner's run-walk weeks, 0 to 1, or null outside them. */
export function getRunWalkProgress(context: PlanContext, week: CalendarWeek): number | null {
  const { request, startingLevel, weeks } = context;
  const longestRunMin = Math.min(startingLevel.longestMin.run, startingLevel.weekMin);
  if (longestRunMin >= NEW_RUNNER_LONGEST_RUN_MIN) return null;
  const isBeginner = request.profile.experience === 'beginner';
  if (!isBeginner && (week.phase === 'build' || week.phase === 'peak')) return null;
  const weekCount = isBeginner ? BEGINNER_RUN_WALK_WEEK_COUNT : RETURNING_RUN_WALK_WEEK_COUNT;
  const progress = (week.index - (weeks[0]?.index ?? 0)) / (weekCount - 1);
  return progress <= 1 ? progress : null;
}

/** An experienced athlete with a time goal keeps some intensity however little time there is. */
function getMinHardDuration({ profile, goal }: PlanRequest): number {
  const needsIntensity = goal.type === 'time' && profile.experience !== 'beginner';
  return needsIntensity ? MIN_SESSION_MIN : MIN_HARD_SESSION_MIN;
}

/** Such an athlete gets strides and steady work in place of intervals. */
export function avoidsIntervals({ profile, goal }: PlanRequest): boolean {
  return profile.experience === 'beginner' && goal.type === 'finish';
}

function getMaxHardCount(request: PlanRequest, { calendar, emphasis }: ScheduledWeek): number {
  const isBase = calendar.phase === 'base';
  if (emphasis === 'recovery' || (isBase && avoidsIntervals(request))) return 0;
  const limits = isBase ? MAX_HARD_SESSIONS_IN_BASE : MAX_HARD_SESSIONS;
  const keptHardCount = calendar.keptWorkouts.filter(({ purpose }) => purpose === 'hard').length;
  return limits[EXPERIENCE_INDEXES[request.profile.experience]] - keptHardCount;
}

/** Rotates the key sessions by week, so that the hard session alternates between sports. */
function orderCandidates({ calendar, sessions }: ScheduledWeek): Session[] {
  const keySessions = sessions.filter((session) => session.role === 'key');
  const firstIndex = calendar.index % Math.max(keySessions.length, 1);
  const secondKeySessions = sessions.filter(
    ({ role, sport }) =>
      role === 'secondKey' &&
      sessions.filter((session) => session.sport === sport).length >= MIN_SESSIONS_FOR_SECOND_KEY,
  );
  return [
    ...keySessions.slice(firstIndex),
    ...keySessions.slice(0, firstIndex),
    ...(calendar.phase === 'taper' ? [] : secondKeySessions),
  ];
}

/** Returns the sessions of `week`, with each quality session that may not be hard made easy. */
export function limitHardSessions(
  context: PlanContext,
  week: ScheduledWeek,
  previousWeek: ScheduledWeek | undefined,
): Session[] {
  const { calendar, sessions } = week;
  const maxCount = getMaxHardCount(context.request, week);
  const canRunHard = getRunWalkProgress(context, calendar) === null;
  const hardRunOffsets = (previousWeek?.sessions ?? [])
    .filter(({ sport, role }) => sport === 'run' && isQualityRole(role))
    .map(({ day }) => day.offset);

  function canBeHard({ sport, day, durationMin }: Session): boolean {
    if (isTooLateForHardWork(day) || durationMin < getMinHardDuration(context.request))
      return false;
    if (sport !== 'run') return true;
    const isAdjacentToHardRun = hardRunOffsets.some((offset) => Math.abs(offset - day.offset) <= 1);
    return canRunHard && !isAdjacentToHardRun && !day.isAdjacentToKeptHardRun;
  }

  const hardSessions = new Set<Session>();
  for (const session of orderCandidates(week)) {
    if (hardSessions.size >= maxCount || !canBeHard(session)) continue;
    hardSessions.add(session);
    if (session.sport === 'run') hardRunOffsets.push(session.day.offset);
  }
  // Each sport keeps one skills session, and any further session without hard work is plain easy.
  const skillCandidates = sessions.filter(
    (session) =>
      session.role === 'skills' || (isQualityRole(session.role) && !hardSessions.has(session)),
  );
  return sessions.map((session) => {
    if (!skillCandidates.includes(session)) return session;
    const isFirstOfSport = session === skillCandidates.find(({ sport }) => sport === session.sport);
    return { ...session, role: isFirstOfSport ? 'skills' : 'easy' };
  });
}
