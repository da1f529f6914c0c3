import { formatRaceCursor, type RaceSearch } from '@taperline/domain/races';
import { foldWords } from '@taperline/domain/text';
import { bisector, least } from 'd3-array';
import type { SearchableRace } from '../../db/catalogueRaces';

interface IndexedRace extends SearchableRace {
  /** Starts with the date, so it also compares with a date. */
  sortKey: string;
}

const ALL_RACES_TERM = '';
const NGRAM_LENGTHS = [1, 2, 3];

const sortKeyBisector = bisector((race: IndexedRace) => race.sortKey);

/** Lists the terms of a race or of a search. A matching race has every term of the search. */
function listTerms(words: string[], { sport, country }: RaceSearch): Set<string> {
  const terms = new Set([ALL_RACES_TERM]);
  if (sport) terms.add(`sport:${sport}`);
  if (country) terms.add(`country:${country}`);
  for (const word of words) {
    for (let start = 0; start < word.length; start += 1) {
      for (const length of NGRAM_LENGTHS) terms.add(word.slice(start, start + length));
    }
  }
  return terms;
}

/**
 * An inverted index of the catalogue, by sport, country and the n-grams of each word. A search
 * reads only the races of its rarest term, and stops when its page is full.
 */
export class RaceIndex {
  private readonly racesById = new Map<string, IndexedRace>();
  /** Each list is ordered by `sortKey`. */
  private readonly racesByTerm = new Map<string, IndexedRace[]>();

  /** The index must not hold `searchable.id` already. */
  addRace(searchable: SearchableRace): void {
    const race = { sortKey: formatRaceCursor(searchable), ...searchable };
    this.racesById.set(race.id, race);
    for (const races of this.getListsOf(race)) {
      // The first load arrives in order, and needs no bisection.
      if (race.sortKey > (races.at(-1)?.sortKey ?? '')) races.push(race);
      else races.splice(sortKeyBisector.left(races, race.sortKey), 0, race);
    }
  }

  removeRace(id: string): void {
    const race = this.racesById.get(id);
    if (!race) return;
    this.racesById.delete(id);
    for (const races of this.getListsOf(race)) {
      races.splice(sortKeyBisector.left(races, race.sortKey), 1);
    }
  }

  /** Returns the first `limit` matches after `search.cursor`. `search.country` must be a code. */
  findRaces(search: RaceSearch, limit: number): SearchableRace[] {
    const { q = '', sport, country, from = '', to, cursor = '' } = search;
    const words = foldWords(q);
    const lists = Array.from(listTerms(words, search), (term) => this.racesByTerm.get(term) ?? []);
    const candidates = least(lists, (races) => races.length)!;

    const matches: SearchableRace[] = [];
    const startIndex = sortKeyBisector.right(candidates, cursor > from ? cursor : from);
    for (let index = startIndex; index < candidates.length && matches.length < limit; index += 1) {
      const race = candidates[index]!;
      if (to && race.date > to) break;
      if (sport && race.sport !== sport) continue;
      if (country && race.country !== country) continue;
      if (words.every((word) => race.searchText.includes(word))) matches.push(race);
    }
    return matches;
  }

  /** Returns the list of each term of `race`, creating those that are missing. */
  private getListsOf(race: SearchableRace): IndexedRace[][] {
    return Array.from(listTerms(race.searchText.split(' '), race), (term) => {
      if (!this.racesByTerm.has(term)) this.racesByTerm.set(term, []);
      return this.racesByTerm.get(term)!;
    });
  }
}
