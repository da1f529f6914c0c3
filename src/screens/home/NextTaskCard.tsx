import { useNavigation } from '@react-navigation/native';
import { getRaceWeekStart, isOverdue, listTasks } from '@taperline/domain/raceWeek';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CheckRow, IconButton, presentUndoToast } from '@/components/common';
import { TaskStatus } from '@/components/races';
import { useClockValue, useToday } from '@/hooks';
import { useChecklistItems, useItemToggle } from '@/hooks/useChecklist';

function NextTask({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const setItemDone = useItemToggle();
  const task = listTasks(race, useChecklistItems(race).data ?? []).find(({ done }) => !done);
  const isTaskOverdue = useClockValue((now) => task !== undefined && isOverdue(task, now));
  if (!task) return null;

  // The next task replaces this one in the row, so an accidental tap needs an undo.
  function completeTask(taskId: string): void {
    presentUndoToast({ message: t('raceWeek.tasks.completed') }, () => setItemDone(taskId, false));
    void setItemDone(taskId, true);
  }

  return (
    <Card isFlush>
      <CheckRow
        title={task.text}
        hint={t('raceWeek.tasks.next')}
        isChecked={false}
        onChange={() => completeTask(task.id)}
      >
        <TaskStatus task={task} today={today} isOverdue={isTaskOverdue} />
        <IconButton
          icon="chevron-forward"
          tone="muted"
          label={t('raceWeek.open')}
          onPress={() => navigation.navigate('Race', { raceId: race.id, tab: 'raceWeek' })}
        />
      </CheckRow>
    </Card>
  );
}

/** The first open task of `race`, during the week before race day. */
export function NextTaskCard({ race }: { race: PlannedRace }): ReactNode {
  const today = useToday();
  return today >= getRaceWeekStart(race) && today < race.date && <NextTask race={race} />;
}
