import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError, InvalidFieldError } from '../core/errors';

export async function registerUploadParser(app: FastifyInstance): Promise<void> {
  // The plugin's own size error is skipped when the limit falls between two chunks.
  await app.register(multipart, { limits: { files: 1 }, throwFileSizeLimit: false });
}

function rejectMalformedBody(error: Error): never {
  throw new InvalidFieldError('file', `The multipart body cannot be read: ${error.message}`);
}

/** Returns the file of a multipart request. The route's scope must call `registerUploadParser`. */
export async function readUploadedFile(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  const part =
    request.isMultipart() &&
    (await request.file({ limits: { fileSize: maxBytes } }).catch(rejectMalformedBody));
  if (!part) throw new InvalidFieldError('file', 'file is required');

  const bytes = await part.toBuffer().catch(rejectMalformedBody);
  if (part.file.truncated) {
    throw new HttpError(413, 'file_too_large', `file exceeds ${maxBytes} bytes`);
  }
  return bytes;
}
