import { addCalendarDays } from '@taperline/domain/dates';
import type { GeneratedPlan } from '@taperline/domain/plans';
import type { PlanRequest } from '@taperline/domain/records';

const FIXED_BLOCKS = [
  { phase: 'base', weeks: 7, weeksToRace: 16 },
  { phase: 'build', weeks: 4, weeksToRace: 9 },
  { phase: 'peak', weeks: 3, weeksToRace: 5 },
  { phase: 'taper', weeks: 2, weeksToRace: 2 },
] as const;

/** The stand-in for `POST /plans`: a fixed set of blocks, each with one run on its first day. */
export function handlePlanRequest({ body }: { body: PlanRequest }): GeneratedPlan {
  const blocks = FIXED_BLOCKS.map(({ phase, weeks, weeksToRace }) => ({
    phase,
    weeks,
    startDate: addCalendarDays(body.race.date, 1 - 7 * weeksToRace),
  }));
  return {
    blocks,
    workouts: blocks.map(({ phase, startDate }) => ({
      date: startDate,
      sport: 'run',
      title: `First ${phase} run`,
      steps: [{ type: 'interval', durationSec: 3600, target: { zone: 2 } }],
      estDurationMin: 60,
      estLoad: 49,
      purpose: 'easy',
      note: '',
    })),
    warnings: [],
    verdict: { rating: 'realistic', reasons: [], remedies: [], predictedFinish: null },
  };
}
