import { revisePlan, type FuelPlan, type RaceTimeline } from '@taperline/domain/nutrition';
import { formatMinutes } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, useAsyncAction } from '@/components/common';
import { usePlanWriter } from './usePlanWriter';

/** Offers to move an edited plan to `timeline`. */
export function PendingUpdateNotice({
  plan,
  timeline,
}: {
  plan: FuelPlan;
  timeline: RaceTimeline;
}): ReactNode {
  const { t } = useTranslation();
  const writePlan = usePlanWriter();
  const [acceptUpdate] = useAsyncAction(
    () => writePlan(revisePlan(plan.fields, timeline)),
    t('common.errors.save'),
  );
  const previous = formatMinutes(plan.fields.durationMin);
  const current = formatMinutes(timeline.durationMin);
  return (
    <Notice
      tone="warning"
      icon="sync-outline"
      message={
        previous === current
          ? t('nutrition.update.course')
          : t('nutrition.update.duration', { previous, current })
      }
      action={{ label: t('nutrition.update.accept'), onPress: () => acceptUpdate() }}
    />
  );
}
