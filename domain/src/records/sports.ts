export const RACE_SPORTS = ['run', 'tri', 'bike', 'swimrun', 'multisport'] as const;
export type RaceSport = (typeof RACE_SPORTS)[number];

export const ENDURANCE_SPORTS = ['swim', 'bike', 'run'] as const;
export type EnduranceSport = (typeof ENDURANCE_SPORTS)[number];

export const LEG_SPORTS = [...ENDURANCE_SPORTS, 'other'] as const;
export type LegSport = (typeof LEG_SPORTS)[number];

export const WORKOUT_SPORTS = [...ENDURANCE_SPORTS, 'strength'] as const;
export type WorkoutSport = (typeof WORKOUT_SPORTS)[number];

export const ACTIVITY_SPORTS = [...WORKOUT_SPORTS, 'other'] as const;
export type ActivitySport = (typeof ACTIVITY_SPORTS)[number];
