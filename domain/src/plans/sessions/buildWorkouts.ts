import { sum } from 'd3-array';
import { addCalendarDays, type CalendarDate } from '../../dates';
import type { PlanContext } from '../planContext';
import type { ScheduledWeek } from '../schedule/scheduledWeek';
import { buildSession, type SessionContent } from './buildSession';
import { computeRaceTargets } from './raceTargets';
import { createTemplateSelector } from './selectTemplate';

export interface PlannedWorkout extends SessionContent {
  date: CalendarDate;
}

/** The most of a week's swim, bike and run time that is above zone 2. */
const MAX_INTENSE_FRACTION = 0.23;
/** How far towards a main set's most repeats an athlete gets. */
const MAX_PROGRESS = { beginner: 0.5, intermediate: 0.8, advanced: 1 };

/** Main sets grow through base and build, start halfway in the peak, and shrink in the taper. */
function getSetProgress({ calendar, emphasis }: ScheduledWeek): number {
  const { phase, indexInPhase, phaseWeekCount, weeksToRace } = calendar;
  if (emphasis === 'recovery') return 0;
  if (phase === 'taper') return weeksToRace === 0 ? 0 : 0.5;
  const progress = indexInPhase / Math.max(phaseWeekCount - 1, 1);
  return phase === 'peak' ? (1 + progress) / 2 : progress;
}

/** Turns the scheduled sessions into structured workouts, in date order. */
export function buildWorkouts(
  context: PlanContext,
  weeks: readonly ScheduledWeek[],
): PlannedWorkout[] {
  const { request, demands } = context;
  const selectTemplate = createTemplateSelector(context);
  const settings = {
    zoneSettings: request.profile,
    units: request.profile.units ?? 'metric',
    raceTargets: computeRaceTargets(context),
    runsOnTrails: demands.hasTrailRun,
  };

  function buildWeekWorkouts(week: ScheduledWeek): PlannedWorkout[] {
    const progress = getSetProgress(week) * MAX_PROGRESS[request.profile.experience];
    const drafts = week.sessions.map((session) => {
      const template = selectTemplate(week, session);
      const size = { durationMin: session.durationMin, progress };
      return { session, template, size, ...buildSession(template, size, settings) };
    });
    const enduranceSec = sum(week.sessions, ({ sport, durationMin }) =>
      sport === 'strength' ? 0 : durationMin * 60,
    );
    const intensityScale =
      (MAX_INTENSE_FRACTION * enduranceSec) / sum(drafts, (draft) => draft.intenseSec);

    return drafts
      .sort((a, b) => a.session.day.offset - b.session.day.offset)
      .map(({ session, template, size, content, intenseSec }) => {
        const reducedSize = { ...size, maxIntenseSec: intenseSec * intensityScale };
        return {
          date: addCalendarDays(request.race.date, session.day.offset),
          ...(intensityScale < 1 ? buildSession(template, reducedSize, settings).content : content),
          // A new runner's long session is a run-walk, whose template is an easy one.
          purpose: session.role === 'long' ? 'long' : content.purpose,
        };
      });
  }

  return weeks.flatMap(buildWeekWorkouts);
}
