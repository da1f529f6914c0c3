import { create } from 'zustand';
import type { Reminder, Reminders } from '@/device';
import { presentToast } from '@/stores/toasts';

const POLL_INTERVAL_MS = 1000;

export const useScheduledReminders = create<{ reminders: readonly Reminder[] }>(() => ({
  reminders: [],
}));

function isDue({ dueAt }: Reminder): boolean {
  return Date.parse(dueAt) <= Date.now();
}

function storeFutureReminders(allReminders: readonly Reminder[]): void {
  const futureReminders = allReminders.filter((reminder) => !isDue(reminder));
  useScheduledReminders.setState({ reminders: futureReminders });
}

function deliverDueReminders(): void {
  const scheduledReminders = useScheduledReminders.getState().reminders;
  const dueReminders = scheduledReminders.filter(isDue);
  if (dueReminders.length === 0) return;
  presentToast({ message: dueReminders.map(({ title, body }) => `${title}: ${body}`).join('\n') });
  storeFutureReminders(scheduledReminders);
}

setInterval(deliverDueReminders, POLL_INTERVAL_MS);

/** Shows a due reminder as a toast, while the tab is open. */
export const reminders: Reminders = {
  requestPermission: async () => true,
  replaceReminders: async (nextReminders) => storeFutureReminders(nextReminders),
};
