export type { RecordKind, RecordOf } from './records';
export { courseFromGpx } from './courses';
export { planPacing } from './pacing';
