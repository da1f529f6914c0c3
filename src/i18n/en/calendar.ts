export const calendar = {
  previous: { week: 'Previous week' },
  next: { week: 'Next week' },
  today: 'Today',
  phaseWeek: '{{phase}} · Week {{weekNumber}}',
  totals: { durationMin: 'Time', load: 'Load', workoutCount: 'Workouts', planned: 'of {{value}}' },
  restDay: 'Rest day',
  raceDay: 'Race day · {{distance}}',
  addOnDate: 'Add a workout on {{date}}',
  optionsFor: 'Options for {{title}}',
  unplannedActivity: '{{sport}}, unplanned',
  markAs: { done: 'Mark as done', skipped: 'Mark as skipped', planned: 'Mark as planned' },
};
