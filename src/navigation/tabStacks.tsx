import type { ReactNode } from 'react';
import { CalendarScreen } from '@/screens/calendar/CalendarScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { ZonesScreen } from '@/screens/profile/ZonesScreen';
import { ProgressScreen } from '@/screens/progress/ProgressScreen';
import { RacesScreen } from '@/screens/races/RacesScreen';
import { SubscriptionScreen } from '@/screens/subscription/SubscriptionScreen';
import { PrivacyScreen } from '@/screens/you/PrivacyScreen';
import { SyncScreen } from '@/screens/you/SyncScreen';
import { YouScreen } from '@/screens/you/YouScreen';
import { StackNavigator, StackScreen } from './stack';

export function HomeTabStack(): ReactNode {
  return (
    <StackNavigator>
      <StackScreen name="Home" component={HomeScreen} />
    </StackNavigator>
  );
}

export function RacesTabStack(): ReactNode {
  return (
    <StackNavigator>
      <StackScreen name="Races" component={RacesScreen} />
    </StackNavigator>
  );
}

export function CalendarTabStack(): ReactNode {
  return (
    <StackNavigator>
      <StackScreen name="Calendar" component={CalendarScreen} />
    </StackNavigator>
  );
}

export function ProgressTabStack(): ReactNode {
  return (
    <StackNavigator>
      <StackScreen name="Progress" component={ProgressScreen} />
    </StackNavigator>
  );
}

export function YouTabStack(): ReactNode {
  return (
    <StackNavigator>
      <StackScreen name="You" component={YouScreen} />
      <StackScreen name="Subscription" component={SubscriptionScreen} />
      <StackScreen name="Zones" component={ZonesScreen} />
      <StackScreen name="Sync" component={SyncScreen} />
      <StackScreen name="Privacy" component={PrivacyScreen} />
    </StackNavigator>
  );
}
