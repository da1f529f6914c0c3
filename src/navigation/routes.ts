import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CalendarDate } from '@taperline/domain/dates';
import type { Phase, PlannedRace } from '@taperline/domain/records';

export type RaceTabName = 'plan' | 'pacing' | 'nutrition' | 'raceWeek';

export interface RaceTabProps {
  race: PlannedRace;
  /** Tells the race page whether to ask before it shows another tab. */
  onUnsavedChange: (hasUnsavedChanges: boolean) => void;
}

export type HomeRoutes = {
  Home: undefined;
};

export type RacesRoutes = {
  Races: { view?: 'find' | 'mine' } | undefined;
};

export type CalendarRoutes = {
  Calendar: { date?: CalendarDate } | undefined;
};

export type ProgressRoutes = {
  Progress: { view?: 'load' | 'activities' } | undefined;
};

export type YouRoutes = {
  You: undefined;
  Subscription: undefined;
  Zones: undefined;
  Sync: undefined;
  Privacy: undefined;
};

export type TabRoutes = {
  HomeTab: NavigatorScreenParams<HomeRoutes> | undefined;
  RacesTab: NavigatorScreenParams<RacesRoutes> | undefined;
  CalendarTab: NavigatorScreenParams<CalendarRoutes> | undefined;
  ProgressTab: NavigatorScreenParams<ProgressRoutes> | undefined;
  YouTab: NavigatorScreenParams<YouRoutes> | undefined;
};

/** Screens that any tab can open. They cover the tab bar. */
export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Paywall: { raceId?: string } | undefined;
  Profile: undefined;
  Connections: undefined;
  /** Without a race, it opens on the milestones. */
  Poster: { raceId: string } | undefined;

  RaceDetail: { catalogueRaceId: string };
  RaceForm: { raceId?: string } | undefined;
  RaceResult: { raceId: string };
  Race: { raceId: string; tab?: RaceTabName };

  Course: { raceId: string; legIndex: number };
  Segments: { raceId: string };
  Legs: { raceId: string };

  PlanGenerator: { raceId: string };
  AdjustPlan: { raceId: string };
  PlanBlock: { raceId: string; phase: Phase };

  Activity: { activityId: string };
  ActivityLaps: { activityId: string };
  ActivityForm: { activityId?: string } | undefined;

  FuelProducts: { raceId: string };
  FuelSchedule: { raceId: string };
  FuelToCarry: { raceId: string };
  RaceCard: { raceId: string };

  WorkoutBuilder: { workoutId?: string; date?: CalendarDate };
};

/** The paths under `taperline://` that open a screen. */
export const LINK_PATTERNS = {
  Race: 'races/:raceId/:tab(plan|pacing|nutrition|raceWeek)?',
  RaceDetail: 'catalogue/:catalogueRaceId',
} satisfies Partial<Record<keyof RootRoutes, string>>;

export function buildRacePath(raceId: string, tab: RaceTabName): string {
  return `races/${raceId}/${tab}`;
}

export type StackRoutes = RootRoutes &
  HomeRoutes &
  RacesRoutes &
  CalendarRoutes &
  ProgressRoutes &
  YouRoutes;

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootRoutes {}
  }
}
