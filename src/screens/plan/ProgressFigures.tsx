import { isRaceOpen } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, type LabelledFigure } from '@/components/common';
import { useFitnessGain, type ActivePlan } from '@/hooks/usePlans';
import { useRacePrediction } from '@/hooks/useRacePrediction';
import { useUnits } from '@/i18n/units';

export function ProgressFigures({
  race,
  plan,
  progress,
}: ActivePlan & { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const fitnessGain = useFitnessGain(plan);
  const prediction = useRacePrediction(race).data;
  const formatGain = (gain: number): string => (gain >= 0.5 ? '+' : '') + formatNumber(gain);
  const { doneCount, dueCount, workoutCount } = progress;

  const figures: LabelledFigure[] = [
    {
      label: t('plan.verdict.workoutsDone'),
      value: formatNumber(doneCount),
      unit: t('plan.verdict.doneOf', { count: dueCount || workoutCount }),
    },
    {
      label: t('plan.verdict.fitnessGained'),
      value: fitnessGain === undefined ? '–' : formatGain(fitnessGain),
    },
  ];
  const outlookFigure = prediction
    ? { label: t('plan.verdict.pacedFinish'), value: formatClockTime(prediction.finishSec) }
    : { label: t('plan.verdict.workoutsLeft'), value: formatNumber(workoutCount - dueCount) };
  return <FigureRow figures={isRaceOpen(race) ? [...figures, outlookFigure] : figures} />;
}
