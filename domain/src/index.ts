export type { RecordKind, RecordOf } from './records';
