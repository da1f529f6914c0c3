import type { EnduranceTemplate } from '../sessionTemplate';

function defineRunWalk(runMin: number, walkMin: number): EnduranceTemplate {
  return {
    id: `run-walk-${runMin}`,
    sport: 'run',
    roles: ['runWalk'],
    title: 'Run-walk',
    rationale: 'Walk breaks let bones and tendons adapt while your running time grows.',
    easyNote: 'Brisk walk',
    mainSet: {
      work: { sec: runMin * 60, effort: 2, isByFeel: true, note: 'Run slowly enough to talk' },
      rest: { sec: walkMin * 60, effort: 1, isByFeel: true, note: 'Walk' },
      repeats: [100, 100],
    },
  };
}

/** In order of difficulty. Each repeats for as long as the session lasts. */
export const RUN_WALKS = [
  defineRunWalk(1, 2),
  defineRunWalk(2, 2),
  defineRunWalk(3, 1),
  defineRunWalk(5, 1),
  defineRunWalk(8, 1),
];

export const EASY_RUNS: readonly EnduranceTemplate[] = [
  {
    id: 'run-easy',
    sport: 'run',
    roles: ['easy'],
    title: 'Easy run',
    rationale: 'Easy running builds your aerobic base at little cost in recovery.',
    easyNote: 'Able to talk in full sentences',
  },
  {
    id: 'run-recovery',
    sport: 'run',
    roles: ['double'],
    title: 'Recovery jog',
    rationale: 'A short second run, some hours from the first, adds volume gently.',
  },
  {
    id: 'run-strides',
    sport: 'run',
    roles: ['skills'],
    title: 'Easy run with strides',
    rationale: 'Strides keep your legs quick and your form tall without tiring you.',
    mainSet: {
      work: { sec: 20, effort: 4, isByFeel: true, note: 'Quick and relaxed, not a sprint' },
      rest: { sec: 100, effort: 1, isByFeel: true },
      repeats: [4, 6],
      isLate: true,
    },
  },
  {
    id: 'run-endurance',
    sport: 'run',
    roles: ['medium'],
    families: ['marathon'],
    title: 'Medium-long run',
    rationale: 'A second longer run in the week deepens the endurance that the long run builds.',
  },
  {
    id: 'run-trail',
    sport: 'run',
    roles: ['medium'],
    families: ['ultra', 'swimrun'],
    title: 'Easy trail run',
    rationale: 'Uneven ground strengthens feet and ankles, and teaches you to run by effort.',
  },
  {
    id: 'run-back-to-back',
    sport: 'run',
    roles: ['backToBack'],
    title: 'Back-to-back run',
    rationale:
      'Two long days in a row teach tired legs to keep going, with less risk than one huge run.',
    easyNote: 'Hike the climbs',
  },
  {
    id: 'run-brick',
    sport: 'run',
    roles: ['brick'],
    phases: ['build', 'taper'],
    title: 'Brick run off the bike',
    rationale: 'Running straight after the ride teaches your legs to find their rhythm quickly.',
  },
  {
    id: 'run-brick-race-pace',
    sport: 'run',
    roles: ['brick'],
    phases: ['peak'],
    title: 'Race-pace brick run',
    rationale: 'A timed transition into race pace rehearses the hardest minutes of the day.',
    mainSet: { work: { sec: 60, effort: 'race' }, repeats: [10, 20] },
  },
  {
    id: 'run-opener',
    sport: 'run',
    roles: ['opener'],
    title: 'Shakeout run',
    rationale: 'A few easy minutes loosen your legs and settle your nerves for tomorrow.',
  },
  {
    id: 'run-long',
    sport: 'run',
    roles: ['long'],
    title: 'Long run',
    rationale: 'Time on your feet builds the endurance that the last part of the race needs.',
    easyNote: 'Start slower than feels necessary',
  },
  {
    id: 'run-long-form',
    sport: 'run',
    roles: ['long'],
    title: 'Long run with form checks',
    rationale: 'Checking your stride late in a long run keeps it efficient when you tire.',
    mainSet: {
      work: { sec: 60, effort: 2, note: 'Short, quick, quiet steps' },
      rest: { sec: 120, effort: 2 },
      repeats: [3, 6],
      isLate: true,
    },
  },
];
