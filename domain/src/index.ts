export type { RecordKind, RecordOf } from './records';
export { courseFromGpx } from './courses';
export { planNutrition } from './nutrition';
export { planPacing } from './pacing';
export { generatePlan } from './plans';
