import { activityFields, readinessFields } from './activity';
import { courseFields } from './course';
import type { FieldShape, InferFields } from './fields';
import { fuelProductFields, nutritionPlanFields } from './nutritionPlan';
import { pacingPlanFields } from './pacingPlan';
import { posterFields } from './poster';
import { profileFields, zoneFields } from './profile';
import { plannedRaceFields } from './race';
import { checklistItemFields, savedLocationFields } from './raceWeek';
import { trainingPlanFields } from './trainingPlan';
import { workoutFields } from './workout';

export interface KindDefinition<Shape extends FieldShape = FieldShape> {
  /** The table name in both SQLite and PostgreSQL. */
  table: string;
  fields: Shape;
  /** Who may write the kind through sync. */
  writer: 'athlete' | 'proAthlete' | 'server';
  /** Fields that depend on each other. A change to one writes the first group that lists it. */
  fieldGroups?: Extract<keyof Shape, string>[][];
}

function defineKind<Shape extends FieldShape>(kind: KindDefinition<Shape>): KindDefinition<Shape> {
  return kind;
}

export const KIND_DEFINITIONS = {
  profile: defineKind({ table: 'profiles', fields: profileFields, writer: 'athlete' }),
  zone: defineKind({
    table: 'zones',
    fields: zoneFields,
    writer: 'athlete',
    fieldGroups: [['lower', 'upper']],
  }),
  plannedRace: defineKind({
    table: 'planned_races',
    fields: plannedRaceFields,
    writer: 'athlete',
    fieldGroups: [
      ['sport', 'distanceKm', 'disciplines', 'legsAreTotals'],
      ['goalType', 'goalTimeSec'],
      ['status', 'resultTimeSec'],
      ['lat', 'lon'],
    ],
  }),
  course: defineKind({
    table: 'courses',
    fields: courseFields,
    writer: 'athlete',
    fieldGroups: [['source', 'points', 'totalKm', 'ascentM', 'credit']],
  }),
  trainingPlan: defineKind({
    table: 'training_plans',
    fields: trainingPlanFields,
    writer: 'proAthlete',
    fieldGroups: [['startDate', 'blocks']],
  }),
  workout: defineKind({
    table: 'workouts',
    fields: workoutFields,
    writer: 'athlete',
    fieldGroups: [
      // Estimates also change with the zones, which must not revert another phone's steps.
      ['estDurationMin', 'estLoad'],
      ['sport', 'steps', 'estDurationMin', 'estLoad', 'purpose'],
    ],
  }),
  activity: defineKind({
    table: 'activities',
    fields: activityFields,
    // `isAthleteWritable` lists the exceptions.
    writer: 'server',
    fieldGroups: [
      ['startTime', 'localDate', 'utcOffsetMin'],
      [
        'durationSec',
        'distanceM',
        'avgHr',
        'effort',
        'load',
        'loadSource',
        'intensityFactor',
        'zoneSec',
      ],
    ],
  }),
  readiness: defineKind({ table: 'readiness_days', fields: readinessFields, writer: 'server' }),
  pacingPlan: defineKind({
    table: 'pacing_plans',
    fields: pacingPlanFields,
    writer: 'proAthlete',
    fieldGroups: [
      [
        'effortType',
        'effortValue',
        'sportEfforts',
        'targetFinishSec',
        'transitionSec',
        'segments',
        'finishSec',
      ],
    ],
  }),
  nutritionPlan: defineKind({
    table: 'nutrition_plans',
    fields: nutritionPlanFields,
    writer: 'proAthlete',
    fieldGroups: [
      ['durationMin', 'durationSource', 'legs', 'aidStations', 'hourly'],
      ['addedItems', 'removedItems'],
    ],
  }),
  fuelProduct: defineKind({
    table: 'fuel_products',
    fields: fuelProductFields,
    writer: 'proAthlete',
  }),
  checklistItem: defineKind({
    table: 'checklist_items',
    fields: checklistItemFields,
    writer: 'athlete',
  }),
  savedLocation: defineKind({
    table: 'saved_locations',
    fields: savedLocationFields,
    writer: 'athlete',
    fieldGroups: [['lat', 'lon']],
  }),
  poster: defineKind({ table: 'posters', fields: posterFields, writer: 'athlete' }),
};

export type RecordKind = keyof typeof KIND_DEFINITIONS;
export const RECORD_KINDS = Object.keys(KIND_DEFINITIONS) as RecordKind[];

type ShapeOf<Kind extends RecordKind> = (typeof KIND_DEFINITIONS)[Kind]['fields'];

type RequiredFieldName<Shape extends FieldShape> = {
  [Name in keyof Shape]: 'd' extends Shape[Name]['__flags'] ? never : Name;
}[keyof Shape];

export type FieldsOf<Kind extends RecordKind> = InferFields<ShapeOf<Kind>>;

/** The fields of a new record: those with a default may be omitted. */
export type NewFieldsOf<Kind extends RecordKind> = Partial<FieldsOf<Kind>> &
  Pick<FieldsOf<Kind>, RequiredFieldName<ShapeOf<Kind>>>;

export interface RecordMetadata {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
}

export type RecordOf<Kind extends RecordKind> = FieldsOf<Kind> & RecordMetadata;

export type PlannedRace = RecordOf<'plannedRace'>;
export type Course = RecordOf<'course'>;
export type TrainingPlan = RecordOf<'trainingPlan'>;
export type Workout = RecordOf<'workout'>;
export type Activity = RecordOf<'activity'>;
export type Readiness = RecordOf<'readiness'>;
export type PacingPlan = RecordOf<'pacingPlan'>;
export type ChecklistItem = RecordOf<'checklistItem'>;
export type SavedLocation = RecordOf<'savedLocation'>;
export type Poster = RecordOf<'poster'>;

/** Returns exactly the fields of `kind`, with the default for each one that `fields` omits. */
export function applyFieldDefaults<Kind extends RecordKind>(
  kind: Kind,
  fields: NewFieldsOf<Kind>,
): FieldsOf<Kind> {
  const shape: FieldShape = KIND_DEFINITIONS[kind].fields;
  const values: Record<string, unknown> = fields;
  const entries = Object.entries(shape).map(([name, schema]) => [
    name,
    values[name] === undefined ? schema.getDefault() : values[name],
  ]);
  return Object.fromEntries(entries) as FieldsOf<Kind>;
}
