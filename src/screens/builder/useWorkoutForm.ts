import { useNavigation } from '@react-navigation/native';
import type { CalendarDate } from '@taperline/domain/dates';
import {
  defineNumber,
  MAX_GROUP_STEP_COUNT,
  MAX_STEP_COUNT,
  workoutFields,
  type Workout,
  type WorkoutStep,
} from '@taperline/domain/records';
import {
  buildWorkoutFields,
  buildWorkoutUpdate,
  createDraft,
  findDraftProblem,
  MAX_WORKOUT_HOURS,
  type WorkoutDraft,
} from '@taperline/domain/workouts';
import type { ZoneSettings } from '@taperline/domain/zones';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useForm, type FormHandle } from '@/components/forms';
import { createRecordId, useRecordWriter, useZoneSettings, type RecordEdit } from '@/hooks';
import { i18n } from '@/i18n';
import { formatCalendarDate } from '@/i18n/dates';
import { presentToast } from '@/stores/toasts';

const LIMITS = {
  stepCount: MAX_STEP_COUNT,
  groupStepCount: MAX_GROUP_STEP_COUNT,
  hours: MAX_WORKOUT_HOURS,
};

type WorkoutSchema = yup.ObjectSchema<WorkoutDraft>;

/** Steps enter the form only through their own validated sheets, so `draft.steps` are complete. */
export type WorkoutForm = FormHandle<WorkoutSchema> & { draft: WorkoutDraft };

function buildWorkoutSchema(settings: ZoneSettings): WorkoutSchema {
  return yup.object({
    title: workoutFields.title.trim(),
    sport: workoutFields.sport,
    date: workoutFields.date,
    note: workoutFields.note,
    customDurationMin: defineNumber(1, MAX_WORKOUT_HOURS * 60).nullable(),
    steps: yup
      .mixed<WorkoutStep[]>()
      .defined()
      .test('draft', (_steps, { parent, createError }) => {
        const problem = findDraftProblem(parent, settings);
        return (
          problem === null || createError({ message: i18n.t(`builder.errors.${problem}`, LIMITS) })
        );
      }),
  });
}

/** Submitting updates `workout`, or creates a workout when it is null, and closes the screen. */
export function useWorkoutForm(workout: Workout | null, defaultDate: CalendarDate): WorkoutForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useZoneSettings();
  const writeRecords = useRecordWriter();
  const [original] = useState(workout);

  function buildEdit(draft: WorkoutDraft): RecordEdit {
    if (workout && original) {
      const fields = buildWorkoutUpdate(original, draft, settings);
      return { action: 'update', kind: 'workout', id: workout.id, fields };
    }
    const fields = buildWorkoutFields(draft, settings);
    return { action: 'create', kind: 'workout', id: createRecordId(), fields };
  }

  const form = useForm({
    schema: buildWorkoutSchema(settings),
    initialValues: original
      ? createDraft(original, original.date)
      : {
          title: '',
          sport: 'run',
          date: defaultDate,
          steps: [],
          note: '',
          customDurationMin: null,
        },
    async onSubmit(draft) {
      await writeRecords([buildEdit(draft)]);
      presentToast({
        tone: 'success',
        message: t('builder.saved', { date: formatCalendarDate(draft.date) }),
      });
      navigation.goBack();
    },
  });
  return { ...form, draft: form.values as WorkoutDraft };
}
