import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { CrashBoundary } from '@/components/common';
import type { StackRoutes } from './routes';

const NativeStack = createNativeStackNavigator<StackRoutes>();

export const StackScreen = NativeStack.Screen;

/** A native stack whose screens draw their own headers and fail independently. */
export function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  return (
    <NativeStack.Navigator
      // From iOS 26, a swipe anywhere goes back by default, also on a chart or a map.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ navigation, route, children: screen }) => {
        const isPushed = navigation.getState().routes[0]?.key !== route.key;
        return (
          <CrashBoundary onBack={isPushed ? navigation.goBack : undefined}>{screen}</CrashBoundary>
        );
      }}
    >
      {children}
    </NativeStack.Navigator>
  );
}
