import { getLocalMidnight } from '@taperline/domain/dates';
import type { Workout } from '@taperline/domain/records';
import { estimateWorkout } from '@taperline/domain/workouts';
import type { ZoneSettings } from '@taperline/domain/zones';
import { addMinutes } from 'date-fns/addMinutes';
import type { EffortBlock, TrainingSession } from '../providers/trainingLog';

const START_HOURS = { swim: 6.5, bike: 8.5, run: 16, strength: 19.5 };

const MAX_OVERRUN_SEC = 200;

function listEffortBlocks(workout: Workout, settings: ZoneSettings): EffortBlock[] {
  if (workout.sport === 'strength') {
    return [{ durationSec: workout.estDurationMin * 60, intensity: 0.5 }];
  }
  return estimateWorkout(workout, settings).stepEstimates.map((estimate) => ({
    durationSec: Math.round(estimate.durationSec),
    intensity:
      workout.sport === 'swim' && estimate.step.type === 'recovery' ? 0 : estimate.intensityFactor,
  }));
}

/** Returns the session of an athlete who follows `workout`. Its id derives from the workout's. */
export function simulateWorkout(workout: Workout, settings: ZoneSettings): TrainingSession {
  const { sport, title: name } = workout;
  const id = Number.parseInt(workout.id.slice(0, 8), 16);
  const startTime = addMinutes(getLocalMidnight(workout.date), START_HOURS[sport] * 60 + (id % 20));
  const blocks = listEffortBlocks(workout, settings);
  blocks.at(-1)!.durationSec += id % MAX_OVERRUN_SEC;
  return {
    id,
    name,
    sport,
    startTime,
    uploadedAt: startTime,
    blocks,
    isManual: sport === 'strength',
  };
}
