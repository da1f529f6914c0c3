import type { FastifyRequest } from 'fastify';
import { HttpError } from '../core/errors';

/** Returns the first file of a multipart request. The route's scope must register the plugin. */
export async function readUploadedFile(request: FastifyRequest): Promise<Buffer> {
  const file = request.isMultipart() ? await request.file() : undefined;
  if (!file) throw new HttpError(400, 'invalid_request', 'file is required', { field: 'file' });
  return file.toBuffer();
}
