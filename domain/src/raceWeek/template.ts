import { countDaysBetween, type CalendarDate } from '../dates';
import { getRaceLegs, type RaceFormat } from '../races';
import {
  deriveRecordId,
  type ChecklistSection,
  type NewFieldsOf,
  type PlannedRace,
} from '../records';

/** A key is part of its item's record id, so none may be renamed. */
const ITEM_KEYS = {
  common: ['raceKit', 'photoId', 'bib', 'watch', 'warmLayer', 'sunscreen'],
  swim: ['wetsuit', 'goggles', 'swimCap', 'timingChip'],
  bike: ['helmet', 'bikeShoes', 'sunglasses', 'bottles', 'repairKit'],
  run: ['runShoes', 'socks', 'antiChafe'],
  other: [],
  swimrun: ['pullBuoy', 'paddles', 'tether', 'whistle', 'bandage'],
  trail: ['waterproofJacket', 'headTorch', 'survivalBlanket', 'whistle', 'phone', 'cup', 'flasks'],
  ultra: ['spareBattery', 'powerBank', 'gloves', 'blisterKit'],
} as const;

const MIN_LONG_ULTRA_KM = 80;

const DAYS_BEFORE_RACE_BY_TASK = {
  bookTravel: 28,
  serviceBike: 7,
  readGuide: 5,
  buyFuel: 4,
  briefCrew: 3,
  checkForecast: 2,
  packDropBags: 2,
  collectBib: 1,
  rackBike: 1,
  chargeDevices: 1,
};

const BAGS_BY_SPORT = {
  swim: 'swimBag',
  bike: 'bikeBag',
  run: 'runBag',
  other: 'essentials',
} as const;

type ItemKey = (typeof ITEM_KEYS)[keyof typeof ITEM_KEYS][number];
type TaskKey = keyof typeof DAYS_BEFORE_RACE_BY_TASK;
export type TemplateKey = ItemKey | TaskKey;

type TemplateRace = RaceFormat & Pick<PlannedRace, 'id' | 'date'>;

export interface TemplateEntry {
  id: string;
  key: TemplateKey;
  fields: Omit<NewFieldsOf<'checklistItem'>, 'text'>;
}

function isLongUltra({ sport, distanceKm }: RaceFormat): boolean {
  return sport === 'run' && distanceKm >= MIN_LONG_ULTRA_KM;
}

function selectItems(race: RaceFormat): Map<ItemKey, ChecklistSection> {
  const legs = getRaceLegs(race);
  const hasTransitionBags = race.sport === 'tri' || race.sport === 'multisport';
  const sectionsByKey = new Map<ItemKey, ChecklistSection>();

  function addItems(keys: readonly ItemKey[], section: ChecklistSection): void {
    for (const key of keys) sectionsByKey.set(key, section);
  }

  addItems(ITEM_KEYS.common, 'essentials');
  for (const { sport } of legs)
    addItems(ITEM_KEYS[sport], hasTransitionBags ? BAGS_BY_SPORT[sport] : 'essentials');
  if (isLongUltra(race)) addItems(ITEM_KEYS.ultra, 'essentials');
  if (race.sport === 'swimrun') addItems(ITEM_KEYS.swimrun, 'essentials');
  if (race.sport === 'run' && legs.some(({ terrain }) => terrain === 'trail')) {
    addItems(ITEM_KEYS.trail, 'mandatoryKit');
  }
  return sectionsByKey;
}

function selectTasks(race: RaceFormat): TaskKey[] {
  const hasBike = getRaceLegs(race).some(({ sport }) => sport === 'bike');
  const conditions: Partial<Record<TaskKey, boolean>> = {
    briefCrew: isLongUltra(race),
    packDropBags: isLongUltra(race),
    serviceBike: hasBike,
    rackBike: hasBike && race.sport !== 'bike',
  };
  return (Object.keys(DAYS_BEFORE_RACE_BY_TASK) as TaskKey[]).filter(
    (key) => conditions[key] ?? true,
  );
}

/** Returns the items and tasks for the sport of `race`, in display order. */
export function listTemplateEntries(race: TemplateRace): TemplateEntry[] {
  function buildEntry(key: TemplateKey, fields: Partial<TemplateEntry['fields']>): TemplateEntry {
    return {
      id: deriveRecordId('checklistItem', race.id, key),
      key,
      fields: { ...fields, plannedRaceId: race.id },
    };
  }
  return [
    ...[...selectItems(race)].map(([key, section]) => buildEntry(key, { kind: 'check', section })),
    ...selectTasks(race).map((key) =>
      buildEntry(key, { kind: 'task', daysBeforeRace: DAYS_BEFORE_RACE_BY_TASK[key] }),
    ),
  ];
}

/** Omits the tasks that were due before `today`, so that a race added late starts with none overdue. */
export function listCurrentTemplateEntries(
  race: TemplateRace,
  today: CalendarDate,
): TemplateEntry[] {
  const remainingDayCount = countDaysBetween(today, race.date);
  return listTemplateEntries(race).filter(
    ({ fields: { daysBeforeRace } }) =>
      daysBeforeRace == null || daysBeforeRace <= remainingDayCount,
  );
}
