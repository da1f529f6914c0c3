import { useNavigation } from '@react-navigation/native';
import {
  ACTIVITY_FILE_ERROR_CODES,
  MAX_ACTIVITY_FILE_BYTES,
  type ActivityFileErrorCode,
  type ImportResult,
} from '@taperline/domain/analysis';
import { getCalendars } from 'expo-localization';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { playOutcomeHaptic } from '@/components/common';
import { useDevice } from '@/device';
import { useAccount } from '@/hooks';
import { uploadActivityFile } from '@/services/activitiesApi';
import { isConnectionError, RequestError } from '@/services/http';
import { presentToast } from '@/stores/toasts';

type FailureCode = ActivityFileErrorCode | 'offline' | 'failed';

export type ImportState =
  | { status: 'idle' }
  | { status: 'uploading'; fileName: string }
  | { status: 'failed'; code: FailureCode };

interface ActivityImport {
  state: ImportState;
  importFile: () => Promise<void>;
  dismissFailure: () => void;
}

function getFailureCode(error: unknown): FailureCode {
  if (isConnectionError(error)) return 'offline';
  const serverCode = error instanceof RequestError ? error.code : undefined;
  return ACTIVITY_FILE_ERROR_CODES.find((code) => code === serverCode) ?? 'failed';
}

/** Picks and uploads an activity file, and opens the activity if the file held just one. */
export function useActivityImport(): ActivityImport {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { http, sync } = useAccount();
  const filePicker = useDevice('filePicker');
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  function reportFailure(code: FailureCode): void {
    playOutcomeHaptic('error');
    setState({ status: 'failed', code });
  }

  async function reportResult({ addedIds, duplicateCount }: ImportResult): Promise<void> {
    // The file is stored by now. If this pull fails, the scheduler retries it.
    const [pull] = await Promise.allSettled([sync.synchronize()]);
    setState({ status: 'idle' });
    const [activityId] = addedIds;
    if (!activityId) {
      presentToast({
        message: t(`activities.import.${duplicateCount > 0 ? 'duplicate' : 'known'}`),
      });
      return;
    }
    const canOpen = pull.status === 'fulfilled' && addedIds.length === 1 && navigation.isFocused();
    if (canOpen) return navigation.navigate('Activity', { activityId });
    presentToast({
      tone: 'success',
      message: t('activities.import.added', { count: addedIds.length }),
    });
  }

  async function importFile(): Promise<void> {
    try {
      const file = await filePicker.pickFile();
      if (!file) return;
      if (file.sizeBytes > MAX_ACTIVITY_FILE_BYTES) return reportFailure('file_too_large');
      setState({ status: 'uploading', fileName: file.name });
      // The server scores and matches against its own copy of the thresholds and workouts.
      await sync.synchronize();
      await reportResult(await uploadActivityFile(http, file, getCalendars()[0].timeZone));
    } catch (error) {
      const code = getFailureCode(error);
      if (code === 'failed') console.warn('Activity import failed', error);
      reportFailure(code);
    }
  }

  return { state, importFile, dismissFailure: () => setState({ status: 'idle' }) };
}
