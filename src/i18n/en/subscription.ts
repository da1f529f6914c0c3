const pitch = 'Pro fits your training, pacing and fuel to your race and its course.';

export const subscription = {
  title: 'Subscription',
  headline: 'Get to the start with\u00a0a\u00a0plan.',
  headlineRace: 'Get to {{name}} with\u00a0a\u00a0plan.',
  pitch,
  pitchRace: '{{countdown}}. Pro fits your training, pacing and fuel to this course.',
  plan: {
    title: 'Training plan',
    description: 'Base, build, peak and taper, fitted to your goal and days.',
  },
  pacing: {
    title: 'Course pacing',
    metric: 'A split for every kilometre, adjusted for every hill.',
    imperial: 'A split for every mile, adjusted for every hill.',
  },
  nutrition: {
    title: 'Race nutrition',
    description: 'Carbohydrate, fluid, sodium and caffeine, hour by hour.',
  },
  illustrations: { finishTime: '3:13:35', carbRate: '75', carbUnit: 'g/h' },
  freeFeatures: 'Races, workouts, load, race week and posters stay free.',
  purchase: 'Upgrade to Pro',
  restore: 'Restore purchase',
  unlocked: 'Pro is unlocked',
  unavailable: 'Purchases are unavailable in this version of the app.',
  status: { free: 'Free plan', active: 'Pro until {{date}}', expired: 'Pro ended {{date}}' },
  statusHints: {
    free: pitch,
    active: 'If Pro ends, your saved plans stay readable and you can still tick off workouts.',
    expired:
      'You can still read your saved plans and tick off workouts. Changing a plan needs Pro.',
  },
  failures: {
    declined: 'The purchase wasn’t completed.',
    nothingToRestore: 'We found no active purchase to restore.',
    storeFailed: 'We couldn’t reach the store. Check your connection and try again.',
    unconfirmed: 'We couldn’t confirm your purchase yet. Use “Restore purchase” in a moment.',
  },
};
