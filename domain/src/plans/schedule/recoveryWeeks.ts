import type { CalendarWeek } from './trainingDays';

/** Returns whether a race, or the easy days around a race or a break, replace the long session. */
export function isAlreadyLight(week: CalendarWeek | undefined): boolean {
  if (!week) return false;
  return week.hasOtherRace || week.days.some((day) => day.isLongDay && (day.easyLimitMin ?? 0) > 0);
}

/**
 * Returns the recovery weeks. Cycles are counted back from the taper, and from any week that
 * is already light.
 */
export function findRecoveryWeeks(
  weeks: readonly CalendarWeek[],
  cycleWeekCount: number,
): Set<CalendarWeek | undefined> {
  const recoveryWeeks = new Set<CalendarWeek | undefined>();
  let loadWeekCount = 0;
  for (const [index, week] of [...weeks.entries()].reverse()) {
    loadWeekCount = isAlreadyLight(week) ? 0 : loadWeekCount + 1;
    if (loadWeekCount < cycleWeekCount) continue;
    loadWeekCount = 0;
    if (week.index === 0 || isAlreadyLight(weeks[index - 1])) continue;
    // After a single week there is nothing to recover from yet.
    recoveryWeeks.add(week.index === 1 ? weeks[index + 1] : week);
  }
  return recoveryWeeks;
}
