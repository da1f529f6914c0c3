import { getEstimatedVolume, type CalendarEvent } from '@taperline/domain/calendar';
import type {
  EnduranceSport,
  EnduranceStep,
  PlannedRace,
  RepeatGroup,
  StrengthSet,
  Workout,
} from '@taperline/domain/records';
import type { UnitFormatter } from '@taperline/domain/units';
import { isRepeatGroup, isStrengthSet } from '@taperline/domain/workouts';
import type { ZoneSettings } from '@taperline/domain/zones';
import { formatTimeOfDay } from './dates';
import { i18n } from './index';
import {
  formatExerciseLoad,
  formatStepLength,
  formatStepTarget,
  formatWorkoutVolume,
} from './workouts';

function describeExercise(set: StrengthSet, units: UnitFormatter): string {
  return `${set.exercise} ${i18n.t('workouts.setsAndReps', set)}, ${formatExerciseLoad(set, units)}`;
}

function describeStep(
  step: EnduranceStep | RepeatGroup,
  sport: EnduranceSport,
  settings: ZoneSettings,
  units: UnitFormatter,
): string {
  if (isRepeatGroup(step)) {
    const lines = step.steps.map((child) => `– ${describeStep(child, sport, settings, units)}`);
    return [i18n.t('workouts.repeatCount', { repeats: step.repeats }), ...lines].join('\n');
  }
  const name = i18n.t(`workouts.stepTypes.${step.type}`);
  const text = `${name} ${formatStepLength(step, sport, units)}, ${formatStepTarget(step, sport, settings, units)}`;
  return step.note ? `${text} (${step.note})` : text;
}

export function buildWorkoutEvent(
  workout: Workout,
  settings: ZoneSettings,
  units: UnitFormatter,
): CalendarEvent {
  const { id, date, title, sport, steps, note } = workout;
  const volume = formatWorkoutVolume(getEstimatedVolume(workout));
  const stepLines = steps.flatMap((step) => {
    if (isStrengthSet(step)) return describeExercise(step, units);
    return sport === 'strength' ? [] : describeStep(step, sport, settings, units);
  });
  const paragraphs = [
    `${i18n.t(`common.sports.${sport}`)} · ${volume}`,
    stepLines.join('\n'),
    note,
  ];
  return { id, date, title, description: paragraphs.filter(Boolean).join('\n\n') };
}

export function buildRaceEvent(race: PlannedRace, units: UnitFormatter): CalendarEvent {
  const lines = [
    i18n.t('calendar.raceDay', { distance: units.formatQuantity('distance', race.distanceKm) }),
    race.startTime &&
      i18n.t('calendar.export.raceStart', { time: formatTimeOfDay(race.startTime) }),
    race.city,
  ];
  return {
    id: race.id,
    date: race.date,
    title: race.name,
    description: lines.filter(Boolean).join('\n'),
  };
}
