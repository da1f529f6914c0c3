import {
  importResultSchema,
  isEncodedSamples,
  type EncodedSamples,
  type ImportResult,
} from '@taperline/domain/analysis';
import * as yup from 'yup';
import type { PickedFile } from '@/device';
import type { HttpClient } from './http';

const UPLOAD_TIMEOUT_MS = 5 * 60_000;

// A `yup.array` would validate each of up to a million values through its own schema.
const samplesSchema = yup.mixed(isEncodedSamples).defined();

/** `timeZone` gives the local day of an activity whose file has only UTC times. */
export function uploadActivityFile(
  http: HttpClient,
  file: PickedFile,
  timeZone: string | null,
): Promise<ImportResult> {
  const form = new FormData();
  form.append('file', file.blob, file.name);
  return http.requestJson({
    method: 'POST',
    path: '/activities/import',
    query: { timeZone },
    form,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    schema: importResultSchema,
  });
}

export function fetchSamples(http: HttpClient, activityId: string): Promise<EncodedSamples> {
  return http.requestJson({ path: `/activities/${activityId}/samples`, schema: samplesSchema });
}
