import type { TrainingPlan } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common';
import { useToday } from '@/hooks';
import { formatCalendarDate } from '@/i18n/dates';

export function PlanWarnings({
  warnings,
  startDate,
}: Pick<TrainingPlan, 'warnings' | 'startDate'>): ReactNode {
  const { t } = useTranslation();
  const hasStarted = startDate <= useToday();
  return warnings.map(({ code }) => {
    // The verdict explains `goal_does_not_fit`.
    if (code === 'goal_does_not_fit' || (code === 'follows_race' && hasStarted)) return null;
    return (
      <Notice
        key={code}
        tone={code === 'short_notice' ? 'warning' : 'secondary'}
        message={t(`plan.warnings.${code}`, { date: formatCalendarDate(startDate) })}
      />
    );
  });
}
