import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { CourseError } from '../../courses';
import { readRootElement, removeDeclarations, removeNamespacePrefixes } from '../../courses/xml';
import { ActivityFileError } from '../activityFileError';
import { identifyRecordings, type FileRecording, type Recording } from '../recording';
import { readGpx } from './readGpx';
import { readTcx } from './readTcx';

const READERS_BY_ROOT_NAME = new Map<string, (xml: string) => FileRecording[]>([
  ['gpx', readGpx],
  ['TrainingCenterDatabase', readTcx],
]);

function decodeDocument(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes).trimStart();
  if (text === '') throw new ActivityFileError('empty_file', 'The file is empty');
  if (!text.startsWith('<'))
    throw new ActivityFileError('unknown_format', 'The file is not FIT or XML');
  try {
    return removeNamespacePrefixes(removeDeclarations(text), ['Trackpoint', 'trkpt']);
  } catch (error) {
    throw error instanceof CourseError
      ? new ActivityFileError('damaged_file', error.message)
      : error;
  }
}

/** Reads the activities of a TCX or GPX file. Throws an `ActivityFileError`. */
export function readXmlActivities(bytes: Uint8Array, externalId: string): Recording[] {
  const xml = decodeDocument(bytes);
  const { name: rootName, isClosed } = readRootElement(xml);
  const readDocument = READERS_BY_ROOT_NAME.get(rootName);
  if (!readDocument) {
    throw new ActivityFileError('unknown_format', 'The root element is not that of TCX or GPX');
  }
  if (!isClosed) {
    throw new ActivityFileError('damaged_file', `The <${rootName}> element is not closed`);
  }
  return identifyRecordings(readDocument(xml), externalId);
}
