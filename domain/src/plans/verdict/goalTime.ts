import type { Experience, GoalRating, PlanRequest } from '../../records';
import type { Thresholds } from '../../zones';
import type { PlanContext } from '../planContext';
import { estimateRaceDuration, predictFinishRange } from './finishTime';

export interface GoalTimeAssessment {
  /** Null when nothing can be said about the time. */
  rating: GoalRating | null;
  /** The fastest goal that would be realistic; null when the finish cannot be predicted. */
  realisticSec: number | null;
}

/** The fraction by which a finish time improves with training. */
const IMPROVEMENTS: Record<Experience, { perWeek: number; max: number }> = {
  beginner: { perWeek: 0.003, max: 0.08 },
  intermediate: { perWeek: 0.002, max: 0.05 },
  advanced: { perWeek: 0.0012, max: 0.03 },
};
const STRETCH_MARGIN = 0.02;
const UNPREDICTED_MARGIN = 0.1;

/** Thresholds that hardly anyone of an experience exceeds. They bound an unpredicted goal. */
const BEST_THRESHOLDS: Record<Experience, Thresholds> = {
  beginner: { thresholdPaceSecPerKm: 270, swimThresholdPaceSecPerKm: 950, ftpW: 290 },
  intermediate: { thresholdPaceSecPerKm: 220, swimThresholdPaceSecPerKm: 800, ftpW: 360 },
  advanced: { thresholdPaceSecPerKm: 175, swimThresholdPaceSecPerKm: 620, ftpW: 520 },
};

function fillThresholds(profile: PlanRequest['profile']): PlanRequest['profile'] {
  const best = BEST_THRESHOLDS[profile.experience];
  return {
    ...profile,
    thresholdPaceSecPerKm: profile.thresholdPaceSecPerKm ?? best.thresholdPaceSecPerKm,
    swimThresholdPaceSecPerKm: profile.swimThresholdPaceSecPerKm ?? best.swimThresholdPaceSecPerKm,
    ftpW: profile.ftpW ?? best.ftpW,
  };
}

/** Returns the factor by which the plan is expected to shorten today's finish time. */
export function getImprovementFactor({ request, weeks }: PlanContext): number {
  const { perWeek, max } = IMPROVEMENTS[request.profile.experience];
  return 1 - Math.min(perWeek * weeks.length, max);
}

export function assessGoalTime(context: PlanContext, goalSec: number): GoalTimeAssessment {
  const { request, demands } = context;
  const prediction = predictFinishRange(request, demands);
  const improvementFactor = getImprovementFactor(context);
  if (!prediction) {
    const bestCaseRequest = { ...request, profile: fillThresholds(request.profile) };
    const bestCaseSec = estimateRaceDuration(bestCaseRequest, demands) * improvementFactor;
    const isImplausible = goalSec < bestCaseSec * (1 - UNPREDICTED_MARGIN);
    return { rating: isImplausible ? 'out_of_reach' : null, realisticSec: null };
  }

  const realisticSec = prediction.likelySec * improvementFactor;
  if (goalSec >= realisticSec) return { rating: 'realistic', realisticSec };
  const stretchSec = prediction.fastSec * improvementFactor * (1 - STRETCH_MARGIN);
  return { rating: goalSec >= stretchSec ? 'stretch' : 'out_of_reach', realisticSec };
}
