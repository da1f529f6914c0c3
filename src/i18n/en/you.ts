export const you = {
  settings: 'Settings',
  data: 'Your data',
  editProfile: 'Edit your profile',
  completeProfile: 'Add your experience and thresholds',
  weeklyHours: 'up to {{hours}} h a week',
  threshold: 'Threshold',
  ftp: 'FTP',
  export: {
    action: 'Export my data',
    format: 'JSON',
    running: 'Preparing…',
    failed: 'We couldn’t export your data. Check your connection and try again.',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'Your races, plans, workouts and activities will be erased from all your phones and from our server. This can’t be undone, so export your data first if you want a copy.',
    confirm: 'Delete everything',
    running: 'Deleting…',
    failed: 'We couldn’t confirm the deletion. Check your connection and try again.',
  },
  display: {
    title: 'Units and theme',
    unitsHint: 'Applies on all your phones.',
    unitSystems: { metric: 'Metric', imperial: 'Imperial' },
    theme: 'Theme',
    themeHint: 'Auto follows this phone’s setting.',
    themeModes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  },
};
