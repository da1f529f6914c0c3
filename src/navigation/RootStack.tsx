import type { ReactNode } from 'react';
import { StackNavigator, StackScreen } from './stack';
import { Tabs } from './Tabs';

export function RootStack(): ReactNode {
  return (
    <StackNavigator>
      <StackScreen name="Tabs" component={Tabs} />
    </StackNavigator>
  );
}
