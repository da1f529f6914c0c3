import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureRow, type LabelledFigure } from '@/components/common';
import { useFitnessGain, type ActivePlan } from '@/hooks/usePlans';
import { useUnits } from '@/i18n/units';
import { formatPrediction } from './verdictText';

export function ProgressFigures({
  plan,
  progress,
  hasPrediction,
}: ActivePlan & { hasPrediction: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useUnits();
  const fitnessGain = useFitnessGain(plan);
  const formatGain = (gain: number): string => (gain >= 0.5 ? '+' : '') + formatNumber(gain);
  const { doneCount, dueCount, workoutCount } = progress;
  const prediction = hasPrediction && plan.verdict?.predictedFinish;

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
    prediction
      ? { label: t('plan.verdict.likelyFinish'), value: formatPrediction(prediction.likelySec) }
      : { label: t('plan.verdict.workoutsLeft'), value: formatNumber(workoutCount - dueCount) },
  ];
  return <FigureRow figures={figures} />;
}
