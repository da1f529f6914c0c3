import { getIsoWeekday, listCalendarDates, type CalendarDate } from '../dates';
import type { CatalogueRaceFields } from './catalogueRace';

/** Returns the same weekday of the month a year later: the third Monday stays the third Monday. */
function getNextEditionDate(date: CalendarDate): CalendarDate {
  const [year, month, day] = date.split('-');
  const monthPrefix = `${Number(year) + 1}-${month}`;
  const candidates = listCalendarDates(`${monthPrefix}-01`, 31).filter(
    (candidate) =>
      candidate.startsWith(monthPrefix) && getIsoWeekday(candidate) === getIsoWeekday(date),
  );
  const occurrenceIndex = Math.floor((Number(day) - 1) / 7);
  return candidates[Math.min(occurrenceIndex, candidates.length - 1)]!;
}

/** Returns `race` a year later, with an estimated date and any year in its name advanced. */
export function buildNextEdition(race: CatalogueRaceFields): CatalogueRaceFields {
  const date = getNextEditionDate(race.date);
  const name = race.name.replace(race.date.slice(0, 4), date.slice(0, 4));
  return { ...race, name, date, isDateConfirmed: false };
}
