import { create } from 'zustand';

export const THEME_MODES = ['system', 'light', 'dark'] as const;
export type ThemeMode = (typeof THEME_MODES)[number];

/** Settings of this phone. Those of the athlete, such as units, are in the synced profile. */
export interface Preferences {
  themeMode: ThemeMode;
  areRemindersEnabled: boolean;
}

export const usePreferences = create<Preferences>(() => ({
  themeMode: 'system',
  areRemindersEnabled: false,
}));
