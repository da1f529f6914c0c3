export const workouts = {
  status: { planned: 'Planned', done: 'Done', skipped: 'Skipped' },
  stepTypes: {
    warmup: 'Warm-up',
    interval: 'Interval',
    recovery: 'Recovery',
    cooldown: 'Cool-down',
  },
  volume: '{{duration}} · Load {{load}}',
  zoneTime: 'Z{{index}} · {{duration}}',
  shape: 'Workout shape: {{zones}}',
  repeatCount: '{{repeats}} ×',
  setsAndReps: '{{sets}} × {{reps}}',
  bodyWeight: 'Body weight',
  add: 'Add workout',
  duplicate: 'Duplicate',
  optionsFor: 'Options for {{title}}',
  markAs: { done: 'Mark as done', skipped: 'Mark as skipped', planned: 'Mark as planned' },
  moved: 'Moved to {{date}}',
  movedBesideHard:
    'Moved to {{date}}, next to {{title}}. Both are hard, so an easy day between them would help.',
  duplicated: 'Workout duplicated',
  deleted: 'Workout deleted',
};
