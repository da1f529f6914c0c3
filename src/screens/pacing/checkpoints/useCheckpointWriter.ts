import { deriveRecordId, type Checkpoint } from '@taperline/domain/records';
import { useRecordWriter } from '@/hooks';
import type { PacingEditor } from '../usePacingEditor';

/** Returns a function that replaces a leg's checkpoints, in its course or else in the pacing plan. */
export function useCheckpointWriter({
  race,
  legs,
  settings,
  saveSettings,
}: PacingEditor): (legIndex: number, checkpoints: Checkpoint[]) => Promise<void> {
  const writeRecords = useRecordWriter();
  return async (legIndex, checkpoints) => {
    if (legs[legIndex]?.course) {
      const id = deriveRecordId('course', race.id, legIndex);
      await writeRecords([{ action: 'update', kind: 'course', id, fields: { checkpoints } }]);
      return;
    }
    await saveSettings({
      flatLegCheckpoints: [
        ...settings.flatLegCheckpoints.filter((checkpoint) => checkpoint.legIndex !== legIndex),
        ...checkpoints.map((checkpoint) => ({ ...checkpoint, legIndex })),
      ],
    });
  };
}
