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
      screenOptions={{ headerShown: false }}
      screenLayout={(screen) => <CrashBoundary>{screen.children}</CrashBoundary>}
    >
      {children}
    </NativeStack.Navigator>
  );
}
