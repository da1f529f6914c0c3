import * as yup from 'yup';
import { defineId } from '../records';

export const importResultSchema = yup.object({
  /** The activities whose session had no record before. */
  addedIds: yup.array(defineId()).defined(),
  /** Activities stored as a further copy of a session. */
  duplicateCount: yup.number().defined(),
  /** Activities ignored because they had been imported before. */
  knownCount: yup.number().defined(),
});
export type ImportResult = yup.InferType<typeof importResultSchema>;
