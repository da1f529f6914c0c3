import { listTasks } from '@taperline/domain/raceWeek';
import type { ChecklistItem, PlannedRace } from '@taperline/domain/records';
import { useEffect, type ReactNode } from 'react';
import { useDevice, type Reminder, type Reminders } from '@/device';
import { buildRacePath } from '@/navigation/routes';
import { usePreferences } from '@/stores/preferences';
import { useOpenRaces } from './useRaces';
import { useRecords } from './useRecords';
import { useAccount } from './useServices';

function listReminders(race: PlannedRace, openTasks: readonly ChecklistItem[]): Reminder[] {
  const path = buildRacePath(race.id, 'raceWeek');
  return listTasks(race, openTasks).flatMap(({ id, text, dueAt }) =>
    dueAt === null ? [] : { id, title: text, body: race.name, dueAt, path },
  );
}

function scheduleReminders(adapter: Reminders, reminders: readonly Reminder[]): void {
  adapter
    .replaceReminders(reminders)
    .catch((error: unknown) => console.warn('Scheduling task reminders failed', error));
}

function ReminderScheduler(): ReactNode {
  const adapter = useDevice('reminders');
  const { signal } = useAccount().session;
  const races = useOpenRaces(['planned', 'racing', 'awaitingResult']).data;
  const openTasks = useRecords('checklistItem', {
    where: { plannedRaceId: (races ?? []).map(({ id }) => id), kind: 'task', done: false },
  }).data;

  useEffect(() => {
    if (!races || !openTasks || signal.aborted) return;
    scheduleReminders(
      adapter,
      races.flatMap((race) => listReminders(race, openTasks)),
    );
  }, [adapter, races, openTasks, signal]);

  // Reminders are cancelled when the session ends, not on unmount: Android unmounts a closed app.
  useEffect(() => {
    const cancelReminders = (): void => scheduleReminders(adapter, []);
    signal.addEventListener('abort', cancelReminders);
    return () => signal.removeEventListener('abort', cancelReminders);
  }, [adapter, signal]);

  return null;
}

/** While reminders are on, keeps one scheduled on this phone for each open task with a due date. */
export function TaskReminders(): ReactNode {
  return usePreferences((state) => state.areRemindersEnabled) && <ReminderScheduler />;
}
