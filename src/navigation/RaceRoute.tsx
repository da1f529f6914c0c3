import type { ReactNode } from 'react';
import { NutritionTab } from '@/screens/nutrition/NutritionTab';
import { PacingTab } from '@/screens/pacing/PacingTab';
import { PlanTab } from '@/screens/plan/PlanTab';
import { RaceScreen } from '@/screens/race/RaceScreen';
import type { RaceTab } from '@/screens/race/RaceTabs';
import { RaceWeekTab } from '@/screens/raceWeek/RaceWeekTab';
import type { ScreenProps } from './routes';

// Each tab is its own area of screens, and no area imports another, so they are joined here.
const RACE_TABS: readonly RaceTab[] = [
  { name: 'plan', Content: PlanTab },
  { name: 'pacing', Content: PacingTab },
  { name: 'nutrition', Content: NutritionTab },
  { name: 'raceWeek', Content: RaceWeekTab },
];

export function RaceRoute(props: ScreenProps<'Race'>): ReactNode {
  return <RaceScreen {...props} tabs={RACE_TABS} />;
}
