export const home = {
  title: 'Today',
  findRace: 'Find a race',
  addCustomRace: 'Add custom race',
  countdown: {
    unit_one: 'day',
    unit_other: 'days',
    goal: 'Goal',
    distance: 'Distance',
    route: 'Route of {{name}}',
    phase: '{{phase}} phase',
    week: 'Week {{weekNumber}} of {{weekCount}}',
    phaseStart: '{{phase}} starts {{date}}',
    planLength: '{{weekCount}}-week plan',
    buildPlan: 'Build your training plan',
  },
  noRace: {
    title: 'Pick a start line',
    message: 'Add a race to see your countdown, this week’s workouts and your load here.',
    findFirst: 'Find your first race',
    findNext: 'Find your next race',
    comingUp: 'Coming up',
  },
  restDay: {
    title: 'Rest day',
    next: 'Next: {{title}}, {{date}}',
    nothingPlanned: 'Nothing planned for the next two weeks',
  },
  week: {
    title: 'This week',
    progress: '{{completed}} of {{planned}}',
    states: { race: 'Race', skipped: 'Skipped', rest: 'Rest', done: 'Done', planned: 'Planned' },
  },
};
