import type { CourseWarning } from '@taperline/domain/courses';
import type { CatalogueRace, CatalogueRaceFields, RaceVersion } from '@taperline/domain/races';
import * as yup from 'yup';
import type { PickedFile } from '@/device';
import { courseResponseSchema, raceResponseSchema } from '@/services/racesApi';
import { http } from '../session/session';

const UPLOAD_TIMEOUT_MS = 300_000;

const uploadedCourseSchema = courseResponseSchema.omit(['legIndex', 'credit']).shape({
  warnings: yup.array(yup.mixed<CourseWarning>().defined()).defined(),
});
type UploadedCourse = yup.InferType<typeof uploadedCourseSchema>;

export function createRace(fields: CatalogueRaceFields): Promise<CatalogueRace> {
  return http.requestJson({
    method: 'POST',
    path: '/races',
    body: fields,
    schema: raceResponseSchema,
  });
}

export function updateRace(
  { id, version }: RaceVersion,
  fields: CatalogueRaceFields,
): Promise<CatalogueRace> {
  return http.requestJson({
    method: 'PUT',
    path: `/races/${id}`,
    body: { ...fields, version },
    schema: raceResponseSchema,
  });
}

export function deleteRace({ id, version }: RaceVersion): Promise<void> {
  return http.send({ method: 'DELETE', path: `/races/${id}`, query: { version } });
}

export function uploadGpx(file: PickedFile): Promise<UploadedCourse> {
  const form = new FormData();
  form.append('file', file.blob, file.name);
  return http.requestJson({
    method: 'POST',
    path: '/races/gpx',
    form,
    timeoutMs: UPLOAD_TIMEOUT_MS,
    schema: uploadedCourseSchema,
  });
}
