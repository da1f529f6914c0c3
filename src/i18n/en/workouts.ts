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
};
