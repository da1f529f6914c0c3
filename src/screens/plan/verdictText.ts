import type { PlanVerdict, VerdictReason, VerdictRemedy } from '@taperline/domain/records';
import { formatClockTime, formatMinutes } from '@taperline/domain/units';
import type { TFunction } from 'i18next';

interface VerdictText {
  headline: string;
  reasons: string[];
  remedies: string[];
}

/** From an hour on, a prediction is shown to the minute: its seconds would be false precision. */
function formatPrediction(timeSec: number): string {
  return timeSec < 3600 ? formatClockTime(timeSec) : formatMinutes(timeSec / 60);
}

function describeReason(
  { code, plannedMin = 0, floorMin = 0 }: VerdictReason,
  t: TFunction,
): string {
  return t(`plan.verdict.reasons.${code}`, {
    planned: formatMinutes(plannedMin),
    floor: formatMinutes(floorMin),
  });
}

function describeRemedy({ code, value }: VerdictRemedy, t: TFunction): string {
  if (code !== 'slower_time') return t(`plan.verdict.remedies.${code}`, { value });
  return value
    ? t('plan.verdict.remedies.slower_time', { time: formatClockTime(value) })
    : t('plan.verdict.remedies.slower_time_unknown');
}

function describeReasons({ reasons, predictedFinish }: PlanVerdict, t: TFunction): string[] {
  if (!predictedFinish) return reasons.map((reason) => describeReason(reason, t));
  const range = t('plan.verdict.range', {
    fast: formatPrediction(predictedFinish.fastSec),
    slow: formatPrediction(predictedFinish.slowSec),
  });
  // The range already shows that the time is within reach.
  const otherReasons = reasons.filter(({ code }) => code !== 'time_within_reach');
  return [...otherReasons.map((reason) => describeReason(reason, t)), range];
}

export function describeVerdict(
  verdict: PlanVerdict,
  goalTimeSec: number | null | undefined,
  t: TFunction,
): VerdictText {
  const isTimeRated = !verdict.reasons.some(({ code }) => code === 'time_unchecked');
  return {
    headline:
      goalTimeSec && isTimeRated
        ? t(`plan.verdict.time.${verdict.rating}`, { time: formatClockTime(goalTimeSec) })
        : t(`plan.verdict.finish.${verdict.rating}`),
    reasons: describeReasons(verdict, t),
    remedies: verdict.remedies.map((remedy) => describeRemedy(remedy, t)),
  };
}
