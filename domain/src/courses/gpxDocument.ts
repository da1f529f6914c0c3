import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CourseError } from './courseError';
import { readRootElement, removeDeclarations, removeNamespacePrefixes } from './xml';

export const MAX_GPX_BYTES = 20 * 1024 * 1024;

const HTML_ROOT_PATTERN = /^(html|head|body|meta|title|script|div)$/i;

/** Lets a caller refuse a file by its size, before reading it. */
export function assertGpxSize(byteCount: number): void {
  if (byteCount > MAX_GPX_BYTES) {
    throw new CourseError('fileTooLarge', `${byteCount} bytes exceeds ${MAX_GPX_BYTES}`);
  }
}

function assertCompleteGpx(xml: string): void {
  const { name: rootName, isClosed } = readRootElement(xml);
  if (!rootName) throw new CourseError('truncatedFile', 'The document has no root element');
  if (HTML_ROOT_PATTERN.test(rootName)) throw new CourseError('htmlPage', 'The document is HTML');
  if (rootName !== 'gpx') throw new CourseError('notGpx', 'The root element is not <gpx>');
  if (!isClosed) throw new CourseError('truncatedFile', 'The <gpx> element is not closed');
}

/** Returns the text of a complete GPX document, with no comments, CDATA or prefixed GPX tags. */
export function readGpxDocument(bytes: Uint8Array): string {
  assertGpxSize(bytes.byteLength);
  const text = legacyHookDecode(bytes).trimStart();
  if (text === '') throw new CourseError('emptyFile', 'The file is empty');
  if (!text.startsWith('<')) throw new CourseError('notXml', 'The file does not start with a tag');

  const xml = removeNamespacePrefixes(removeDeclarations(text), ['trkpt', 'rtept']);
  assertCompleteGpx(xml);
  return xml;
}
