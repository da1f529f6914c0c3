import { positionFields } from './course';
import { defineEnum, defineFlag, defineId, defineInstant, defineName } from './fields';

export const CHECKLIST_KINDS = ['check', 'task'] as const;

export const LOCATION_CATEGORIES = ['start', 'transition', 'parking', 'hotel', 'other'] as const;
export type LocationCategory = (typeof LOCATION_CATEGORIES)[number];

export const checklistItemFields = {
  plannedRaceId: defineId(),
  text: defineName().max(1000),
  done: defineFlag(),
  kind: defineEnum(CHECKLIST_KINDS).default('check'),
  dueAt: defineInstant().nullable().default(null),
};

export const savedLocationFields = {
  plannedRaceId: defineId(),
  name: defineName(),
  category: defineEnum(LOCATION_CATEGORIES),
  ...positionFields,
};
