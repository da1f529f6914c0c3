export const profile = {
  title: 'Profile',
  saved: 'Profile saved',
  onboarding: {
    title: 'About you',
    intro: 'This shapes your plans and zones. It’s all optional, and you can change it later.',
    skip: 'Skip',
    submit: 'Continue',
  },
  training: 'Training',
  thresholds: 'Thresholds',
  thresholdsHint:
    'The hardest effort you could hold for about an hour. Leave out any you don’t know.',
  hoursUnit: 'h',
  unitOptions: { metric: 'Metric (km, kg)', imperial: 'Imperial (mi, lb)' },
  fields: {
    units: 'Units',
    sports: 'Your sports',
    experience: 'Experience',
    weeklyHours: 'Hours a week',
    weight: 'Weight',
    runPace: 'Run threshold pace',
    swimPace: 'Swim threshold pace',
    ftp: 'Bike FTP',
    heartRate: 'Threshold HR',
  },
};
