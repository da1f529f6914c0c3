import { isRaceOpen } from '@taperline/domain/races';
import { isOverdue, type RaceWeek } from '@taperline/domain/raceWeek';
import type { ChecklistItem, PlannedRace } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CheckRow, Divider, Icon, Touchable } from '@/components/common';
import { TaskStatus } from '@/components/races';
import { useClockValue, useToday } from '@/hooks';
import { useItemToggle } from '@/hooks/useChecklist';
import { SPACE } from '@/theme';
import { SectionCard } from '../SectionCard';
import { RemindersRow } from './RemindersRow';
import { TaskSheet } from './TaskSheet';

interface TaskRowProps {
  race: PlannedRace;
  task: ChecklistItem;
  onEdit: () => void;
}

function TaskRow({ race, task, onEdit }: TaskRowProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const setItemDone = useItemToggle();
  const isTaskOverdue = useClockValue((now) => isOverdue(task, now));
  return (
    <>
      <CheckRow
        title={task.text}
        titleTone={task.done ? 'secondary' : 'default'}
        isChecked={task.done}
        onChange={(done) => setItemDone(task.id, done)}
      >
        <Touchable
          accessibilityHint={t('raceWeek.tasks.editNamed', { text: task.text })}
          onPress={onEdit}
          style={styles.status}
        >
          <TaskStatus
            task={task}
            today={today}
            isOverdue={isTaskOverdue}
            isRaceClosed={!isRaceOpen(race)}
          />
          <Icon name="chevron-forward" size={16} tone="muted" />
        </Touchable>
      </CheckRow>
      <Divider />
    </>
  );
}

export function TasksCard({
  race,
  raceWeek: { tasks, progress },
}: {
  race: PlannedRace;
  raceWeek: RaceWeek;
}): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<{ task?: ChecklistItem } | null>(null);
  return (
    <SectionCard
      title={t('raceWeek.tasks.title')}
      count={t('raceWeek.progress', { ...progress.tasks })}
      addLabel={t('raceWeek.tasks.add')}
      onAdd={() => setSheet({})}
      emptyMessage={tasks.length === 0 && t('raceWeek.tasks.empty')}
    >
      {tasks.map((task) => (
        <TaskRow key={task.id} race={race} task={task} onEdit={() => setSheet({ task })} />
      ))}
      <RemindersRow />
      {sheet && <TaskSheet raceId={race.id} task={sheet.task} onClose={() => setSheet(null)} />}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
});
