import type { ReactNode } from 'react';
import { ActivityScreen } from '@/screens/activity/ActivityScreen';
import { ActivityFormScreen } from '@/screens/activity/form/ActivityFormScreen';
import { ActivityLapsScreen } from '@/screens/activity/splits/ActivityLapsScreen';
import { WorkoutBuilderScreen } from '@/screens/builder/WorkoutBuilderScreen';
import { FuelProductsScreen } from '@/screens/nutrition/FuelProductsScreen';
import { FuelToCarryScreen } from '@/screens/nutrition/FuelToCarryScreen';
import { FuelScheduleScreen } from '@/screens/nutrition/schedule/FuelScheduleScreen';
import { CourseScreen } from '@/screens/pacing/course/CourseScreen';
import { LegsScreen } from '@/screens/pacing/legs/LegsScreen';
import { SegmentsScreen } from '@/screens/pacing/segments/SegmentsScreen';
import { AdjustPlanScreen } from '@/screens/plan/adjust/AdjustPlanScreen';
import { PlanBlockScreen } from '@/screens/plan/PlanBlockScreen';
import { PlanGeneratorScreen } from '@/screens/plan/PlanGeneratorScreen';
import { PosterScreen } from '@/screens/poster/PosterScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { RaceResultScreen } from '@/screens/race/RaceResultScreen';
import { RaceCardScreen } from '@/screens/raceCard/RaceCardScreen';
import { RaceDetailScreen } from '@/screens/races/RaceDetailScreen';
import { RaceFormScreen } from '@/screens/races/RaceFormScreen';
import { PaywallScreen } from '@/screens/subscription/PaywallScreen';
import { ConnectionsScreen } from '@/screens/you/connections/ConnectionsScreen';
import { RaceRoute } from './RaceRoute';
import { StackNavigator, StackScreen } from './stack';
import { Tabs } from './Tabs';

export function RootStack(): ReactNode {
  return (
    <StackNavigator>
      <StackScreen name="Tabs" component={Tabs} />
      <StackScreen name="WorkoutBuilder" component={WorkoutBuilderScreen} />
      <StackScreen name="Activity" component={ActivityScreen} />
      <StackScreen name="ActivityLaps" component={ActivityLapsScreen} />
      <StackScreen name="ActivityForm" component={ActivityFormScreen} />
      <StackScreen name="RaceDetail" component={RaceDetailScreen} />
      <StackScreen name="RaceForm" component={RaceFormScreen} />
      <StackScreen name="RaceResult" component={RaceResultScreen} />
      <StackScreen name="PlanGenerator" component={PlanGeneratorScreen} />
      <StackScreen name="AdjustPlan" component={AdjustPlanScreen} />
      <StackScreen name="PlanBlock" component={PlanBlockScreen} />
      <StackScreen name="Course" component={CourseScreen} />
      <StackScreen name="Segments" component={SegmentsScreen} />
      <StackScreen name="Legs" component={LegsScreen} />
      <StackScreen name="FuelProducts" component={FuelProductsScreen} />
      <StackScreen name="FuelSchedule" component={FuelScheduleScreen} />
      <StackScreen name="FuelToCarry" component={FuelToCarryScreen} />
      <StackScreen name="RaceCard" component={RaceCardScreen} />
      <StackScreen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <StackScreen name="Poster" component={PosterScreen} />
      <StackScreen name="Profile" component={ProfileScreen} />
      <StackScreen name="Connections" component={ConnectionsScreen} />
      <StackScreen name="Race" component={RaceRoute} />
    </StackNavigator>
  );
}
