import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow, useAsyncAction } from '@/components/common';
import { useDevice } from '@/device';
import { useAppServices } from '@/hooks';
import { usePreferences } from '@/stores/preferences';
import { presentToast } from '@/stores/toasts';

/** Turns reminders on or off. `TaskReminders` schedules them while they are on. */
export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const reminders = useDevice('reminders');
  const { savePreferences } = useAppServices();
  const areRemindersEnabled = usePreferences((state) => state.areRemindersEnabled);

  const [setRemindersEnabled] = useAsyncAction(async (isEnabled: boolean) => {
    if (isEnabled && !(await reminders.requestPermission())) {
      presentToast({ tone: 'error', message: t('raceWeek.reminders.denied') });
      return;
    }
    await savePreferences({ areRemindersEnabled: isEnabled });
    if (!isEnabled) await reminders.replaceReminders([]);
  });

  return (
    <SwitchRow
      title={t('raceWeek.reminders.title')}
      hint={t('raceWeek.reminders.hint')}
      value={areRemindersEnabled}
      onChange={setRemindersEnabled}
    />
  );
}
