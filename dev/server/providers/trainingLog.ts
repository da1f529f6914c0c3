import {
  addCalendarDays,
  countDaysBetween,
  getIsoWeekday,
  getLocalDate,
  getLocalMidnight,
  listCalendarDates,
  type CalendarDate,
} from '@taperline/domain/dates';
import type { WorkoutSport } from '@taperline/domain/records';
import { sum } from 'd3-array';
import { addMinutes } from 'date-fns/addMinutes';

/** A lap at a constant fraction of the athlete's threshold. */
export interface EffortBlock {
  durationSec: number;
  intensity: number;
}

export interface TrainingSession {
  id: number;
  name: string;
  sport: WorkoutSport;
  startTime: Date;
  uploadedAt: Date;
  blocks: EffortBlock[];
  /** Typed in at the provider, so it has no samples, laps or file. */
  isManual: boolean;
}

interface SessionTemplate extends Pick<TrainingSession, 'name' | 'sport' | 'blocks'> {
  isoWeekday: number;
  startHour: number;
}

const HISTORY_DAY_COUNT = 150;
const REFERENCE_MONDAY = '2024-01-01';
/** Three building weeks, then a recovery week. */
const WEEKLY_VOLUME_FACTORS = [0.9, 1, 1.1, 0.7];

function createBlock(durationMin: number, intensity: number): EffortBlock {
  return { durationSec: Math.round(durationMin * 2) * 30, intensity };
}

function createIntervals(count: number, work: EffortBlock, recoveryMin: number): EffortBlock[] {
  const repeats = Array.from({ length: count }, () => [work, createBlock(recoveryMin, 0.6)]);
  return [createBlock(12, 0.72), ...repeats.flat(), createBlock(8, 0.68)];
}

function listWeekTemplates(volumeFactor: number): SessionTemplate[] {
  const repeatCount = Math.round(5 * volumeFactor);
  const createSteadyBlock = (durationMin: number, intensity: number): EffortBlock =>
    createBlock(durationMin * volumeFactor, intensity);
  return [
    {
      isoWeekday: 1,
      startHour: 18,
      sport: 'strength',
      name: 'Gym',
      blocks: [createBlock(35, 0.5)],
    },
    {
      isoWeekday: 2,
      startHour: 6.5,
      sport: 'run',
      name: `${repeatCount} × 4 min`,
      blocks: createIntervals(repeatCount, createBlock(4, 1.05), 2),
    },
    {
      isoWeekday: 3,
      startHour: 17.5,
      sport: 'bike',
      name: 'Sweet spot',
      blocks: createIntervals(3, createSteadyBlock(12, 0.92), 4),
    },
    {
      isoWeekday: 4,
      startHour: 7,
      sport: 'run',
      name: 'Easy run',
      blocks: [createSteadyBlock(45, 0.78)],
    },
    {
      isoWeekday: 5,
      startHour: 6.5,
      sport: 'swim',
      name: 'Pool intervals',
      blocks: createIntervals(repeatCount + 2, createBlock(3.5, 1), 0.5),
    },
    {
      isoWeekday: 6,
      startHour: 8.5,
      sport: 'bike',
      name: 'Long ride',
      blocks: [createSteadyBlock(165, 0.68)],
    },
    {
      isoWeekday: 7,
      startHour: 8,
      sport: 'run',
      name: 'Long run',
      blocks: [createSteadyBlock(80, 0.8), createSteadyBlock(15, 0.9)],
    },
  ];
}

export function getDurationSec({ blocks }: Pick<TrainingSession, 'blocks'>): number {
  return sum(blocks, (block) => block.durationSec);
}

export function getUtcOffsetMin({ startTime }: TrainingSession): number {
  return -startTime.getTimezoneOffset();
}

/** The same date always gives the same sessions with the same ids. */
function listSessionsOn(date: CalendarDate): TrainingSession[] {
  const dayIndex = countDaysBetween(REFERENCE_MONDAY, date);
  const weekIndex = Math.floor(dayIndex / 7) % WEEKLY_VOLUME_FACTORS.length;
  return listWeekTemplates(WEEKLY_VOLUME_FACTORS[weekIndex] ?? 1)
    .filter((template) => template.isoWeekday === getIsoWeekday(date))
    .map(({ name, sport, blocks, startHour }) => {
      const startTime = addMinutes(getLocalMidnight(date), startHour * 60 + (dayIndex % 23));
      const uploadedAt = addMinutes(startTime, getDurationSec({ blocks }) / 60 + 5);
      return {
        id: dayIndex,
        name,
        sport,
        blocks,
        startTime,
        uploadedAt,
        isManual: sport === 'strength',
      };
    });
}

/** Returns a triathlete's recent months of training, oldest first. */
export function generateTrainingLog(now: Date): TrainingSession[] {
  const firstDate = addCalendarDays(getLocalDate(now), 1 - HISTORY_DAY_COUNT);
  return listCalendarDates(firstDate, HISTORY_DAY_COUNT)
    .flatMap(listSessionsOn)
    .filter((session) => session.uploadedAt <= now);
}
