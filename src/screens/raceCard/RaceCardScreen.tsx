import { useNavigation } from '@react-navigation/native';
import { hasLegTotals } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  combineLoadables,
  PendingContent,
  ProNotice,
  Screen,
  ScreenBody,
  StatusMessage,
  TitleBar,
} from '@/components/common';
import { useIsPro } from '@/hooks';
import { RaceLoader } from '@/hooks/raceLoaders';
import { useFuelPlan } from '@/hooks/useFuelPlan';
import { useRacePrediction } from '@/hooks/useRacePrediction';
import type { RaceTabName, ScreenProps } from '@/navigation/routes';
import { RaceCardPreview } from './RaceCardPreview';

function RaceCardBody({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPro = useIsPro();
  const source = combineLoadables({ prediction: useRacePrediction(race), fuel: useFuelPlan(race) });
  const openRaceTab = (tab: RaceTabName): void =>
    navigation.navigate('Race', { raceId: race.id, tab }, { pop: true });
  // One total for each sport would give splits in an order that the race does not have.
  const needsLegs = hasLegTotals(race);

  if (source.data?.prediction && !needsLegs) {
    return (
      <RaceCardPreview
        race={race}
        prediction={source.data.prediction}
        fuelPlan={source.data.fuel.plan}
        onAddFuel={() => openRaceTab('nutrition')}
      />
    );
  }
  return (
    <ScreenBody>
      {!source.data && <PendingContent source={source} skeletonHeights={[44, 420]} />}
      {source.data && isPro && (
        <StatusMessage
          icon="speedometer-outline"
          message={t(needsLegs ? 'raceCard.needsLegs' : 'raceCard.needsPacing')}
          action={{ label: t('raceCard.openPacing'), onPress: () => openRaceTab('pacing') }}
        />
      )}
      {source.data && !isPro && (
        <ProNotice
          title={t('raceCard.pro.title')}
          message={t('raceCard.pro.message')}
          raceId={race.id}
        />
      )}
    </ScreenBody>
  );
}

export function RaceCardScreen({ navigation, route }: ScreenProps<'RaceCard'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RaceLoader title={t('raceCard.title')} raceId={route.params.raceId}>
      {(race) => (
        <Screen>
          <TitleBar title={t('raceCard.title')} onBack={navigation.goBack} />
          <RaceCardBody race={race} />
        </Screen>
      )}
    </RaceLoader>
  );
}
