import {
  assertGpxSize,
  CourseError,
  courseFromGpx,
  type BuiltCourse,
  type CourseErrorCode,
} from '@taperline/domain/courses';
import { useState } from 'react';
import { playOutcomeHaptic } from '@/components/common';
import { useDevice } from '@/device';

export type GpxImportState =
  | { status: 'idle' }
  | { status: 'reading'; fileName: string; fraction: number }
  | { status: 'failed'; code: CourseErrorCode | 'unreadable' };

/** Picks and reads a GPX file. It saves nothing: `onRead` receives the course. */
export function useGpxImport(
  onRead: (course: BuiltCourse) => void,
): [importFile: () => Promise<void>, state: GpxImportState] {
  const filePicker = useDevice('filePicker');
  const [state, setState] = useState<GpxImportState>({ status: 'idle' });

  async function importFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      assertGpxSize(file.sizeBytes);
      const onProgress = (fraction: number): void =>
        setState({ status: 'reading', fileName: file.name, fraction });
      onProgress(0);
      const course = await courseFromGpx(await file.readBytes(), { onProgress });
      setState({ status: 'idle' });
      onRead(course);
    } catch (error) {
      if (!(error instanceof CourseError)) console.warn('Reading the GPX file failed', error);
      playOutcomeHaptic('error');
      setState({
        status: 'failed',
        code: error instanceof CourseError ? error.code : 'unreadable',
      });
    }
  }

  return [importFile, state];
}
