import * as SplashScreen from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';
import { i18n } from '@/i18n';
import { Screen } from './Screen';
import { Column } from './Stack';
import { FailureMessage } from './StatusMessage';
import { TitleBar } from './TitleBar';

interface CrashBoundaryProps {
  /** Leaves a pushed screen, whose own header has crashed with it. */
  onBack?: () => void;
  children: ReactNode;
}

interface CrashState {
  hasCrashed: boolean;
}

/** Replaces a tree that threw during render with a message and a retry. React logs the error. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashState> {
  override state: CrashState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  /** After a crash during start-up, no screen mounts to hide the splash screen. */
  override componentDidCatch(): void {
    SplashScreen.hide();
  }

  override render(): ReactNode {
    const { onBack, children } = this.props;
    if (!this.state.hasCrashed) return children;
    return (
      <Screen>
        {onBack && <TitleBar title={i18n.t('common.appName')} onBack={onBack} />}
        <Column fill justify="center">
          <FailureMessage
            message={i18n.t('common.errors.crash')}
            onRetry={() => this.setState({ hasCrashed: false })}
          />
        </Column>
      </Screen>
    );
  }
}
