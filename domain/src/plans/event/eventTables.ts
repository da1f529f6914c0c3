/** Values for a beginner, an intermediate and an advanced athlete. */
export type ByExperience = readonly [number, number, number];

interface SportRow {
  /** The fraction of training time. */
  share: number;
  /** The shortest longest session that prepares anyone; 0 for swims. */
  floorMin: number;
  aimMin: ByExperience;
}

/** A reference event. Events between two rows are interpolated on `km`. */
export interface EventRow {
  km: number;
  /** The bottom and the top of the biggest week's range. A beginner's bottom is the floor. */
  lowHours: ByExperience;
  topHours: ByExperience;
  swim?: SportRow;
  bike?: SportRow;
  run?: SportRow;
}

export type EventTable = readonly [EventRow, ...EventRow[]];

const SHORT_ULTRA: Omit<EventRow, 'km'> = {
  lowHours: [6, 8, 11],
  topHours: [8, 12, 15],
  run: { share: 1, floorMin: 210, aimMin: [240, 270, 300] },
};

export const RUN_EVENTS: EventTable = [
  {
    km: 5,
    lowHours: [1.5, 4, 6],
    topHours: [3, 6, 9],
    run: { share: 1, floorMin: 35, aimMin: [40, 75, 90] },
  },
  {
    km: 10,
    lowHours: [2.5, 4, 7],
    topHours: [4, 7, 10],
    run: { share: 1, floorMin: 60, aimMin: [70, 90, 105] },
  },
  {
    km: 21.1,
    lowHours: [3.5, 5, 8],
    topHours: [5, 8, 12],
    run: { share: 1, floorMin: 100, aimMin: [120, 120, 130] },
  },
  {
    km: 42.2,
    lowHours: [5.5, 7, 9],
    topHours: [7.5, 10, 14],
    run: { share: 1, floorMin: 150, aimMin: [195, 185, 170] },
  },
  { km: 50, ...SHORT_ULTRA },
  { km: 80, ...SHORT_ULTRA },
  {
    km: 100,
    lowHours: [9, 10, 13],
    topHours: [11, 14, 18],
    run: { share: 1, floorMin: 270, aimMin: [300, 360, 420] },
  },
];

export const BIKE_EVENTS: EventTable = [
  {
    km: 40,
    lowHours: [3, 5, 8],
    topHours: [5, 8, 12],
    bike: { share: 1, floorMin: 75, aimMin: [100, 135, 165] },
  },
  {
    km: 160,
    lowHours: [6, 8, 12],
    topHours: [8, 12, 16],
    bike: { share: 1, floorMin: 210, aimMin: [240, 240, 240] },
  },
];

const SPRINT_TRIATHLON: EventRow = {
  km: 25.75,
  lowHours: [3, 5, 8],
  topHours: [5, 8, 11],
  swim: { share: 0.25, floorMin: 0, aimMin: [45, 60, 75] },
  bike: { share: 0.45, floorMin: 60, aimMin: [60, 90, 120] },
  run: { share: 0.3, floorMin: 35, aimMin: [40, 60, 75] },
};

const HALF_TRIATHLON: EventRow = {
  km: 113,
  lowHours: [7, 10, 13],
  topHours: [10, 13, 16],
  swim: { share: 0.18, floorMin: 0, aimMin: [60, 70, 75] },
  bike: { share: 0.51, floorMin: 180, aimMin: [195, 220, 240] },
  run: { share: 0.31, floorMin: 90, aimMin: [100, 110, 120] },
};

const FULL_TRIATHLON: EventRow = {
  km: 226,
  lowHours: [10, 13, 16],
  topHours: [14, 17, 20],
  swim: { share: 0.18, floorMin: 0, aimMin: [90, 90, 90] },
  bike: { share: 0.53, floorMin: 270, aimMin: [330, 345, 360] },
  run: { share: 0.29, floorMin: 120, aimMin: [150, 160, 165] },
};

export const TRIATHLON_EVENTS: EventTable = [
  SPRINT_TRIATHLON,
  {
    km: 51.5,
    lowHours: [5, 6, 10],
    topHours: [7, 10, 14],
    swim: { share: 0.25, floorMin: 0, aimMin: [55, 60, 75] },
    bike: { share: 0.45, floorMin: 100, aimMin: [105, 135, 165] },
    run: { share: 0.3, floorMin: 60, aimMin: [65, 75, 90] },
  },
  HALF_TRIATHLON,
  FULL_TRIATHLON,
];

/** Duathlons shorter or longer than the standard distance follow the triathlon of their length. */
export const DUATHLON_EVENTS: EventTable = [
  SPRINT_TRIATHLON,
  {
    km: 55,
    lowHours: [4.5, 7, 10],
    topHours: [7, 11, 13],
    bike: { share: 0.55, floorMin: 100, aimMin: [105, 135, 165] },
    run: { share: 0.45, floorMin: 60, aimMin: [70, 80, 95] },
  },
  HALF_TRIATHLON,
  FULL_TRIATHLON,
];

export const SWIMRUN_EVENTS: EventTable = [
  {
    km: 15,
    lowHours: [4, 6, 8],
    topHours: [6, 8, 10],
    swim: { share: 0.4, floorMin: 0, aimMin: [50, 60, 65] },
    run: { share: 0.6, floorMin: 60, aimMin: [70, 85, 95] },
  },
  {
    km: 35,
    lowHours: [7, 9, 12],
    topHours: [9, 12, 15],
    swim: { share: 0.36, floorMin: 0, aimMin: [90, 100, 110] },
    run: { share: 0.64, floorMin: 120, aimMin: [140, 165, 190] },
  },
];

/** For a multisport race whose only trainable legs are swims. */
export const SWIM_EVENTS: EventTable = [
  {
    km: 2,
    lowHours: [2, 3, 4],
    topHours: [3, 5, 7],
    swim: { share: 1, floorMin: 0, aimMin: [60, 70, 80] },
  },
  {
    km: 10,
    lowHours: [4, 5, 6],
    topHours: [6, 8, 10],
    swim: { share: 1, floorMin: 0, aimMin: [105, 120, 120] },
  },
];
