import { useNavigation } from '@react-navigation/native';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PendingContent,
  Screen,
  ScreenBody,
  StatusMessage,
  TitleBar,
  type Loadable,
} from '@/components/common';
import { useRecord } from './useRecords';
import { useRacePacing, type RacePacing } from './useRacePrediction';

interface LoaderProps {
  title: string;
  children: (pacing: RacePacing) => ReactNode;
}

/** Shows the state of `source` while it has no data. No `source`, or null data, means that the race or leg is gone. */
export function UnavailableScreen({
  title,
  source,
  missingMessage,
}: {
  title: string;
  /** For a record other than a race. */
  missingMessage?: string;
  source?: Loadable<unknown>;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <TitleBar title={title} onBack={navigation.goBack} />
      <ScreenBody>
        {source && source.data !== null ? (
          <PendingContent source={source} skeletonHeights={[200, 200]} />
        ) : (
          <StatusMessage
            icon="flag-outline"
            message={missingMessage ?? t('pacing.raceMissing')}
            action={{ label: t('common.actions.back'), onPress: () => navigation.goBack() }}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}

function PacingLoader({ race, title, children }: LoaderProps & { race: PlannedRace }): ReactNode {
  const source = useRacePacing(race);
  return source.data ? children(source.data) : <UnavailableScreen title={title} source={source} />;
}

/** Renders a pushed screen once its race, courses and pacing plan have loaded. */
export function RacePacingLoader({
  raceId,
  ...props
}: LoaderProps & { raceId: string }): ReactNode {
  const source = useRecord('plannedRace', raceId);
  if (source.data) return <PacingLoader race={source.data} {...props} />;
  return <UnavailableScreen title={props.title} source={source} />;
}
