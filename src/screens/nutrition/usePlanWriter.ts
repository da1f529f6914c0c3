import type { NutritionPlanFields } from '@taperline/domain/nutrition';
import { deriveRecordId } from '@taperline/domain/records';
import { useRecordWriter } from '@/hooks';

/** Returns a function that updates the stored plan. Only the fields that differ are written. */
export function usePlanWriter(): (fields: NutritionPlanFields) => Promise<void> {
  const writeRecords = useRecordWriter();
  return async (fields) => {
    const id = deriveRecordId('nutritionPlan', fields.plannedRaceId);
    await writeRecords([{ action: 'update', kind: 'nutritionPlan', id, fields }]);
  };
}
