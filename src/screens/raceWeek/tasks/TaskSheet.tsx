import { getLocalDate, getLocalTime } from '@taperline/domain/dates';
import { buildDueInstant, DEFAULT_DUE_TIME } from '@taperline/domain/raceWeek';
import {
  checklistItemFields,
  defineCalendarDate,
  defineTimeOfDay,
  type ChecklistItem,
} from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { DateField, FormSheet, TextField, TimeOfDayField, useForm } from '@/components/forms';
import { useRecordSaver } from '@/hooks/useRecordSaver';
import { DeleteButton } from '../DeleteButton';

const taskSchema = yup.object({
  text: checklistItemFields.text.trim(),
  dueDate: defineCalendarDate().nullable(),
  dueTime: defineTimeOfDay().nullable(),
});

interface TaskSheetProps {
  raceId: string;
  /** With `dueAt` resolved. Omit to add a task. */
  task?: ChecklistItem;
  onClose: () => void;
}

export function TaskSheet({ raceId, task, onClose }: TaskSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveTask = useRecordSaver('checklistItem', task);
  const [initialDueAt] = useState(task?.dueAt);
  const due = initialDueAt ? new Date(initialDueAt) : null;

  const form = useForm({
    schema: taskSchema,
    initialValues: {
      text: task?.text ?? '',
      dueDate: due && getLocalDate(due),
      dueTime: due ? getLocalTime(due) : DEFAULT_DUE_TIME,
    },
    onSubmit: async ({ text, dueDate, dueTime }) => {
      const dueAt = dueDate && buildDueInstant(dueDate, dueTime ?? DEFAULT_DUE_TIME);
      // A template task keeps following the race's date until its own is changed.
      const dueFields = dueAt === initialDueAt ? {} : { dueAt, daysBeforeRace: null };
      await saveTask({ plannedRaceId: raceId, kind: 'task', text, ...dueFields });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(task ? 'raceWeek.tasks.edit' : 'raceWeek.tasks.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="text" label={t('raceWeek.tasks.text')} autoFocus={!task} />
      <DateField name="dueDate" label={t('raceWeek.tasks.dueDate')} isClearable />
      <TimeOfDayField name="dueTime" label={t('raceWeek.tasks.dueTime')} />
      {task && <DeleteButton kind="checklistItem" id={task.id} onDeleted={onClose} />}
    </FormSheet>
  );
}
