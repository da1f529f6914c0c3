import { least, sum } from 'd3-array';
import { clampValue } from '../../math';
import type { WorkoutSport } from '../../records';
import { DURATION_STEP_MIN, roundUpToStep } from '../arithmetic';
import type { TrainingLevel } from '../athlete';
import type { EventDemands } from '../event/eventDemands';
import { computeSessionLimit, computeWeeklyRunLimit, type TrainingHistory } from './growthLimits';
import type { Session } from './scheduledWeek';
import { computeLongSessionShare, getMinUsefulDuration, ROLE_SIZES } from './sessionSizes';
import { MIN_SESSION_MIN, type PlacedSlot } from './slotDays';
import { WeekBudget } from './weekBudget';

const MIN_LONG_SESSION_MIN = { swim: 30, bike: 45, run: 25 };
/** A supporting session may last this long even when that is most of the long session. */
const UNRESTRICTED_SUPPORT_MIN = 35;

/** The first session of each sport, and the first quality session, come before any duration. */
function isEssential(slot: PlacedSlot, slots: readonly PlacedSlot[]): boolean {
  if (slot.sport === 'strength') return false;
  return (
    slot === slots.find(({ sport }) => sport === slot.sport) ||
    slot === slots.find(({ role }) => role === 'key')
  );
}

/**
 * Chooses among `slots` and shares `level.weekMin` between them: the long sessions first, then
 * each further session that can have its minimum useful duration, then whatever is left.
 */
export function allocateDurations(
  slots: readonly PlacedSlot[],
  level: TrainingLevel,
  demands: EventDemands,
  history: TrainingHistory,
): Session[] {
  const shares = new Map<WorkoutSport, number>(
    demands.sportDemands.map(({ sport, share }) => [sport, share]),
  );
  const runLimitMin = computeWeeklyRunLimit(history, shares.get('run') ?? 0);
  const budget = new WeekBudget(level.weekMin, runLimitMin);
  const sessions: Session[] = slots.map((slot) => ({ ...slot, durationMin: 0 }));
  const longSessions = sessions.filter((session) => session.role === 'long');

  function getMaxDuration({ sport, role, day, durationMin }: Session): number {
    if (sport === 'strength') return durationMin;
    const size = ROLE_SIZES[role];
    const longTargetMin = Math.max(
      roundUpToStep(level.longestMin[sport]),
      MIN_LONG_SESSION_MIN[sport],
    );
    const limitMin = Math.min(size.maxMin[sport], computeSessionLimit(history, sport, day.offset));
    const longSession = longSessions.find((session) => session.sport === sport);
    // Outside a swimming race no swim has the long role, so any of them may be the longest.
    const mayBeLongest = role === 'long' || (sport === 'swim' && !longSession);
    if (mayBeLongest) return Math.min(limitMin, longTargetMin);
    const longMin = longSession?.durationMin ?? longTargetMin;
    const supportMin = Math.max(size.maxFractionOfLong * longMin, UNRESTRICTED_SUPPORT_MIN);
    return Math.min(limitMin, longMin, supportMin);
  }

  /** Extends `candidates` stepwise, the least utilized sport and then session first. */
  function distributeRemainder(candidates: readonly Session[]): void {
    const maxDurations = new Map(candidates.map((session) => [session, getMaxDuration(session)]));
    const getSportUtilization = ({ sport }: Session): number =>
      budget.getSportMinutes(sport) / (shares.get(sport) ?? 1);
    const getSessionUtilization = ({ sport, role, durationMin }: Session): number =>
      durationMin / (sport === 'swim' ? 1 : ROLE_SIZES[role].weight);
    const findNext = (): Session | undefined =>
      least(
        maxDurations.keys(),
        (a, b) =>
          getSportUtilization(a) - getSportUtilization(b) ||
          getSessionUtilization(a) - getSessionUtilization(b),
      );

    for (let session = findNext(); session; session = findNext()) {
      const isBelowMax =
        session.durationMin + DURATION_STEP_MIN <= (maxDurations.get(session) ?? 0);
      if (!isBelowMax || !budget.tryExtend(session, DURATION_STEP_MIN))
        maxDurations.delete(session);
    }
  }

  const isIncluded = (session: Session): boolean => session.durationMin > 0;
  const supportSessions = sessions.filter((session) => session.role !== 'long');

  for (const session of sessions.filter((candidate) => isEssential(candidate, sessions))) {
    budget.tryExtend(session, MIN_SESSION_MIN);
  }
  for (const session of longSessions.filter(isIncluded)) {
    const shareMin = computeLongSessionShare(session.sport, level.weekMin, demands);
    const usefulDurationMin = getMinUsefulDuration(session, level.weekMin);
    budget.extendTo(session, clampValue(shareMin, usefulDurationMin, getMaxDuration(session)));
  }
  for (const session of supportSessions) {
    const usefulDurationMin = getMinUsefulDuration(session, level.weekMin);
    if (session.sport === 'strength') {
      budget.tryExtend(session, usefulDurationMin);
    } else if (isIncluded(session) || budget.hasCapacity(session, usefulDurationMin)) {
      budget.extendTo(session, Math.min(usefulDurationMin, getMaxDuration(session)));
    }
  }
  distributeRemainder(supportSessions.filter(isIncluded));
  if (sum(sessions, (session) => session.durationMin) < level.weekMin) {
    // Longer long sessions raise the maximum of the sessions that support them.
    distributeRemainder(longSessions.filter(isIncluded));
    distributeRemainder(supportSessions.filter(isIncluded));
  }
  return sessions.filter(isIncluded);
}
