import { addCalendarDays, countDaysBetween, getIsoWeekday } from '@taperline/domain/dates';
import { group, range, sum } from 'd3-array';
import { getReferenceEvent } from './referenceEvents';

const EXPERIENCE_LEVELS = ['beginner', 'intermediate', 'advanced'];

export function sumMinutes(workouts) {
  return sum(workouts, (workout) => workout.estDurationMin);
}

export function findLongestMinutes(workouts, sport) {
  return Math.max(
    0,
    ...workouts.filter((item) => item.sport === sport).map((item) => item.estDurationMin),
  );
}

/** Derives the rules' inputs from a request and its plan. Race day is day 0. */
export function collectPlanFacts(request, plan) {
  const { today, race, profile, recent } = request;
  const experienceIndex = EXPERIENCE_LEVELS.indexOf(profile.experience);
  const event = getReferenceEvent(race, experienceIndex);
  const daysToRace = countDaysBetween(today, race.date);
  const isShortNotice = daysToRace < 28;
  const weekCount = isShortNotice ? Math.ceil((daysToRace + 1) / 7) : Math.floor(daysToRace / 7);
  const firstDay = isShortNotice ? -daysToRace : 1 - 7 * weekCount;
  const taperFirstDay = countDaysBetween(race.date, plan.blocks.at(-1).startDate);
  const raceWeekday = getIsoWeekday(race.date);
  const getWeekday = (day) => ((((raceWeekday - 1 + day) % 7) + 7) % 7) + 1;

  const workouts = plan.workouts.map((workout) => {
    const day = countDaysBetween(race.date, workout.date);
    return {
      ...workout,
      day,
      weekday: getWeekday(day),
      weekIndex: weekCount - 1 - Math.floor(-day / 7),
    };
  });
  const workoutsByWeek = group(workouts, (workout) => workout.weekIndex);
  const weeks = range(weekCount).map((index) => {
    const lastDay = 7 * (index + 1 - weekCount);
    const weekWorkouts = workoutsByWeek.get(index) ?? [];
    return {
      index,
      days: range(Math.max(lastDay - 6, firstDay), lastDay + 1),
      isTaper: lastDay >= taperFirstDay,
      workouts: weekWorkouts,
      minutes: sumMinutes(weekWorkouts),
    };
  });

  return {
    request,
    plan,
    event,
    experienceIndex,
    isShortNotice,
    firstDay,
    startDate: addCalendarDays(race.date, firstDay),
    getWeekday,
    workouts,
    workoutsByDay: [...group(workouts, (workout) => workout.day).values()],
    weeks,
    trainingWeeks: weeks.filter((week) => !week.isTaper),
    biggestWeekMin: Math.max(...weeks.map((week) => week.minutes)),
    dayCount: new Set(request.availableDays).size,
    recentMin: recent
      ? recent.weeklyHours * 60
      : 0.6 * Math.min(profile.weeklyHours * 60, event.topWeekMin),
    recentLongestMin: {
      swim: 0,
      run: recent?.longestRunMin ?? [30, 60, 90][experienceIndex],
      bike: recent?.longestRideMin ?? [60, 120, 180][experienceIndex],
    },
  };
}
