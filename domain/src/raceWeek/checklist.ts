import { sort } from 'd3-array';
import type { ProductCount } from '../nutrition';
import {
  CHECKLIST_SECTIONS,
  deriveRecordId,
  type ChecklistItem,
  type ChecklistSection,
  type PlannedRace,
} from '../records';
import { listTasks } from './tasks';
import { listTemplateEntries } from './template';

/** A line of the fuel to pack. Its record, `id`, exists only once the line has been ticked. */
export interface FuelLine extends ProductCount {
  id: string;
  packedCount: number;
  /** False again when the plan needs more servings than were packed. */
  done: boolean;
}

export interface Progress {
  doneCount: number;
  totalCount: number;
}

export interface RaceWeek {
  /** The sections that have items, each in template order and then alphabetical. */
  sections: { name: ChecklistSection; items: ChecklistItem[] }[];
  fuelLines: FuelLine[];
  tasks: ChecklistItem[];
  progress: Record<'checklist' | 'tasks' | 'overall', Progress>;
}

function computeProgress(lines: readonly { done: boolean }[]): Progress {
  return { doneCount: lines.filter(({ done }) => done).length, totalCount: lines.length };
}

function listKitItems(race: PlannedRace, items: readonly ChecklistItem[]): ChecklistItem[] {
  const templateIndexesById = new Map(
    listTemplateEntries(race).map(({ id }, index) => [id, index]),
  );
  return sort(
    items.filter(({ kind, productId }) => kind === 'check' && productId === null),
    ({ id }) => templateIndexesById.get(id) ?? Infinity,
    ({ text }) => text.toLowerCase(),
  );
}

export function buildRaceWeek(
  race: PlannedRace,
  items: readonly ChecklistItem[],
  fuelToPack: readonly ProductCount[],
): RaceWeek {
  const kitItems = listKitItems(race, items);
  const tasks = listTasks(race, items);
  const fuelLines = fuelToPack.map(({ product, count }) => {
    const id = deriveRecordId('checklistItem', race.id, 'fuel', product.id);
    const packedCount = items.find((item) => item.id === id && item.done)?.packedCount ?? 0;
    return { id, product, count, packedCount, done: packedCount >= count };
  });
  const sections = CHECKLIST_SECTIONS.map((name) => ({
    name,
    items: kitItems.filter(({ section }) => section === name),
  }));

  return {
    sections: sections.filter((section) => section.items.length > 0),
    fuelLines,
    tasks,
    progress: {
      checklist: computeProgress([...kitItems, ...fuelLines]),
      tasks: computeProgress(tasks),
      overall: computeProgress([...kitItems, ...fuelLines, ...tasks]),
    },
  };
}
