import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingContent, type Loadable } from './AsyncContent';
import { Screen, ScreenBody } from './Screen';
import { StatusMessage } from './StatusMessage';
import { TitleBar } from './TitleBar';

interface UnavailableScreenProps {
  title: string;
  /** Without it, or when its data is null, the record no longer exists. */
  source?: Loadable<unknown>;
  /** Defaults to the message for a removed race. */
  missingMessage?: string;
  skeletonHeights?: readonly number[];
}

/** A pushed screen whose record is loading, failed to load or no longer exists. */
export function UnavailableScreen({
  title,
  source,
  missingMessage,
  skeletonHeights = [200, 200],
}: UnavailableScreenProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TitleBar title={title} onBack={navigation.goBack} />
      <ScreenBody>
        {source && source.data !== null ? (
          <PendingContent source={source} skeletonHeights={skeletonHeights} />
        ) : (
          <StatusMessage
            icon="flag-outline"
            message={missingMessage ?? t('race.removed')}
            action={{ label: t('common.actions.back'), onPress: () => navigation.goBack() }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
