import { positionFields } from './course';
import {
  defineEnum,
  defineFlag,
  defineId,
  defineInstant,
  defineInteger,
  defineName,
} from './fields';
import { productIdField } from './nutritionPlan';

const CHECKLIST_KINDS = ['check', 'task'] as const;

export const CHECKLIST_SECTIONS = [
  'essentials',
  'swimBag',
  'bikeBag',
  'runBag',
  'mandatoryKit',
] as const;
export type ChecklistSection = (typeof CHECKLIST_SECTIONS)[number];

export const LOCATION_CATEGORIES = ['start', 'transition', 'parking', 'hotel', 'other'] as const;

export const checklistItemFields = {
  plannedRaceId: defineId(),
  text: defineName().max(1000),
  done: defineFlag(),
  kind: defineEnum(CHECKLIST_KINDS).default('check'),
  section: defineEnum(CHECKLIST_SECTIONS).default('essentials'),
  dueAt: defineInstant().nullable().default(null),
  /** Sets the due date while `dueAt` is null, so that a template task moves with the race. */
  daysBeforeRace: defineInteger(0, 365).nullable().default(null),
  doneAt: defineInstant().nullable().default(null),
  /** Set on an item that records how many servings of a fuel product were packed. */
  productId: productIdField.nullable().default(null),
  packedCount: defineInteger(0, 100_000).default(0),
};

export const savedLocationFields = {
  plannedRaceId: defineId(),
  name: defineName(),
  category: defineEnum(LOCATION_CATEGORIES),
  ...positionFields,
};
