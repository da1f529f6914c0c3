import { listStartingProductIds, revisePlan, selectTimeline } from '@taperline/domain/nutrition';
import {
  applyFieldDefaults,
  deriveRecordId,
  nutritionPlanFields,
  type PlannedRace,
} from '@taperline/domain/records';
import * as yup from 'yup';
import { useForm, type FormHandle } from '@/components/forms';
import { useProfile, useRecordWriter } from '@/hooks';
import type { RaceFuel } from '@/hooks/useFuelPlan';

/** With this minimum, a typed `3:30` can only mean hours and minutes. */
const MIN_TYPED_DURATION_MIN = 15;

const settingsSchema = yup
  .object(nutritionPlanFields)
  .pick(['durationSource', 'intensity', 'sweat', 'weightKg', 'carbGramsPerHour', 'usesCaffeine'])
  .shape({
    durationMin: nutritionPlanFields.durationMin
      .min(MIN_TYPED_DURATION_MIN)
      .when('durationSource', ([source], schema) =>
        source === 'typed' ? schema : yup.mixed().nullable(),
      ),
  });

/** The form that builds a race's plan, or changes its settings while keeping the edits. */
export function useSettingsForm(
  race: PlannedRace,
  { plan, timing }: RaceFuel,
  onSaved?: () => void,
): FormHandle<typeof settingsSchema> {
  const profile = useProfile();
  const writeRecords = useRecordWriter();
  const saved = plan?.fields;
  const sourcesByPreference = saved ? [saved.durationSource] : (['pacing', 'goal'] as const);

  return useForm({
    schema: settingsSchema,
    initialValues: {
      durationSource:
        sourcesByPreference.find(
          (source) => source === 'typed' || timing.durations[source] !== null,
        ) ?? 'typed',
      durationMin: saved?.durationMin ?? null,
      intensity: saved?.intensity ?? 'moderate',
      sweat: saved?.sweat ?? 'medium',
      weightKg: saved ? saved.weightKg : profile.weightKg,
      carbGramsPerHour: saved?.carbGramsPerHour ?? null,
      usesCaffeine: saved?.usesCaffeine ?? true,
    },
    onSubmit: async (values, editedValues) => {
      const settings = saved
        ? { ...saved, ...editedValues, durationSource: values.durationSource }
        : values;
      const changes = { ...settings, ...selectTimeline(timing, settings) };
      const base =
        saved ??
        applyFieldDefaults('nutritionPlan', {
          ...changes,
          plannedRaceId: race.id,
          productIds: listStartingProductIds(changes.durationMin),
          hourly: [],
        });
      await writeRecords([
        {
          action: saved ? 'update' : 'create',
          kind: 'nutritionPlan',
          id: deriveRecordId('nutritionPlan', race.id),
          fields: revisePlan(base, changes),
        },
      ]);
      onSaved?.();
    },
  });
}
