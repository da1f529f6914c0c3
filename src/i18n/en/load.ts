export const load = {
  sevenDay: '7-day load',
  twentyEightDay: '28-day load',
  plannedToday: '+{{load}} planned today',
  previousWeek: '{{load}} the week before',
  weeklyAverage: '{{load}} a week on average',
  empty: 'Tick off a workout or import an activity, and your load shows here.',
  daily: {
    title: 'Daily load',
    recent: 'Last 7 days',
    planned: 'Planned',
    chart: 'Daily load, {{range}}. Highest day: {{load}}',
  },
};
