export const race = {
  title: 'Race',
  tabsLabel: 'Race sections',
  tabs: { plan: 'Plan', pacing: 'Pacing', nutrition: 'Nutrition', raceWeek: 'Race Week' },
  removed: 'This race is no longer in your plan.',
};
