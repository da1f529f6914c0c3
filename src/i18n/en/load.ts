export const load = {
  sevenDay: '7-day load',
  twentyEightDay: '28-day load',
  plannedToday: '+{{load}} planned today',
  previousWeek: '{{load}} the week before',
  weeklyAverage: '{{load}} a week on average',
  emptyTitle: 'No training load yet',
  empty: 'Tick off a workout or add an activity, and your load shows here.',
  addActivity: 'Add your training',
  daily: {
    title: 'Daily load',
    recent: 'Last 7 days',
    planned: 'Planned',
    chart: 'Daily load, {{range}}. Highest day: {{load}}',
  },
  measures: {
    fitness: { name: 'Fitness', meaning: 'The 42-day trend of your daily load.' },
    fatigue: { name: 'Fatigue', meaning: 'The 7-day trend of your daily load.' },
    form: { name: 'Form', meaning: 'Yesterday’s fitness minus fatigue. Above 0, you’re fresh.' },
  },
  trend: {
    measure: 'Trend',
    today: 'Today',
    change: '{{change}} since {{date}}',
    startLine: 'On the start line, if you train as planned',
  },
  intensity: {
    title: 'Intensity',
    period: 'Share of time, last 28 days',
    levels: { low: 'Low', moderate: 'Moderate', high: 'High' },
    zones: { low: 'Z1–2', moderate: 'Z3', high: 'Z4–5' },
  },
};
