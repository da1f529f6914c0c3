export const you = {
  settings: 'Settings',
  editProfile: 'Edit your profile',
  completeProfile: 'Add your experience and thresholds',
  weeklyHours: 'up to {{hours}} h a week',
  threshold: 'Threshold',
  ftp: 'FTP',
  display: {
    title: 'Units and theme',
    unitsHint: 'Applies on all your phones.',
    unitSystems: { metric: 'Metric', imperial: 'Imperial' },
    theme: 'Theme',
    themeHint: 'Auto follows this phone’s setting.',
    themeModes: { system: 'Auto', light: 'Light', dark: 'Dark' },
  },
};
