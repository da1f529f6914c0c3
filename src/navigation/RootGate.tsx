import { PROFILE_ID } from '@taperline/domain/records';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { Column, combineLoadables, FailureMessage, Screen } from '@/components/common';
import { useRecord, useRecords } from '@/hooks';
import { AccountProvider } from '@/hooks/AccountProvider';
import { AppServicesProvider } from '@/hooks/AppServicesProvider';
import { TaskReminders } from '@/hooks/TaskReminders';
import { useLateConnectionRedirect } from '@/hooks/useConnectionFlow';
import { UnitsProvider } from '@/i18n/units';
import { FirstSyncScreen } from '@/screens/auth/FirstSyncScreen';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { OnboardingScreen } from '@/screens/profile/OnboardingScreen';
import { useSession } from '@/stores/session';
import { useSyncStatus } from '@/stores/syncStatus';
import { AppNavigator } from './AppNavigator';
import { SyncPillLayout } from './SyncPillLayout';

void SplashScreen.preventAutoHideAsync();

/** Hides the splash screen when the first real content mounts. */
function AfterSplash({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => {
    SplashScreen.hide();
  }, []);
  return children;
}

function StartupFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <AfterSplash>
      <Screen>
        <Column fill justify="center">
          <FailureMessage onRetry={onRetry} />
        </Column>
      </Screen>
    </AfterSplash>
  );
}

function AccountGate(): ReactNode {
  const hasCompletedPull = useSyncStatus((status) => status.hasCompletedPull);
  const settings = combineLoadables({
    profile: useRecord('profile', PROFILE_ID),
    zones: useRecords('zone'),
  });
  useLateConnectionRedirect();

  if (!settings.data && settings.isError) return <StartupFailure onRetry={settings.refetch} />;
  if (!settings.data || hasCompletedPull === null) return <Screen>{null}</Screen>;
  const { profile } = settings.data;
  // Only a complete pull shows that the athlete has no profile from another phone.
  if (!hasCompletedPull || !profile) {
    return (
      <AfterSplash>{hasCompletedPull ? <OnboardingScreen /> : <FirstSyncScreen />}</AfterSplash>
    );
  }
  return (
    <AfterSplash>
      <UnitsProvider system={profile.units}>
        <TaskReminders />
        <SyncPillLayout>
          <AppNavigator />
        </SyncPillLayout>
      </UnitsProvider>
    </AfterSplash>
  );
}

function SessionGate(): ReactNode {
  const session = useSession((state) => state.session);
  return session ? (
    <AccountProvider key={session.token} session={session}>
      <AccountGate />
    </AccountProvider>
  ) : (
    <AfterSplash>
      <WelcomeScreen />
    </AfterSplash>
  );
}

/** Shows Welcome, the first sync, Onboarding or the tabs, in that order of precedence. */
export function RootGate({ apiUrl }: { apiUrl: string }): ReactNode {
  return (
    <AppServicesProvider
      apiUrl={apiUrl}
      renderFailure={(retry) => <StartupFailure onRetry={retry} />}
    >
      <SessionGate />
    </AppServicesProvider>
  );
}
