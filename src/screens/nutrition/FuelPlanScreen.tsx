import { useNavigation } from '@react-navigation/native';
import type { FuelPlan, Product } from '@taperline/domain/nutrition';
import type { PlannedRace } from '@taperline/domain/records';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  PendingContent,
  Screen,
  ScreenBody,
  StatusMessage,
  TitleBar,
  type Loadable,
} from '@/components/common';
import { useRecord } from '@/hooks';
import { useFuelPlan } from '@/hooks/useFuelPlan';

export interface FuelPlanBodyProps {
  plan: FuelPlan;
  products: Product[];
}

interface FuelPlanScreenProps {
  title: string;
  raceId: string;
  /** Renders its own `ScreenBody`. */
  Body: ComponentType<FuelPlanBodyProps>;
}

function AbsentPlan({ source }: { source: Loadable<unknown> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody>
      {source.data === undefined ? (
        <PendingContent source={source} skeletonHeights={[120, 320]} />
      ) : (
        <StatusMessage
          icon="nutrition-outline"
          message={t('nutrition.missingPlan')}
          action={{ label: t('nutrition.goBack'), onPress: navigation.goBack }}
        />
      )}
    </ScreenBody>
  );
}

function RaceFuelBody({
  race,
  Body,
}: { race: PlannedRace } & Pick<FuelPlanScreenProps, 'Body'>): ReactNode {
  const fuel = useFuelPlan(race);
  if (!fuel.data?.plan) return <AbsentPlan source={fuel} />;
  return <Body plan={fuel.data.plan} products={fuel.data.products} />;
}

/** The frame of a pushed screen that needs a race's nutrition plan. */
export function FuelPlanScreen({ title, raceId, Body }: FuelPlanScreenProps): ReactNode {
  const navigation = useNavigation();
  const race = useRecord('plannedRace', raceId);
  return (
    <Screen>
      <TitleBar title={title} subtitle={race.data?.name} onBack={navigation.goBack} />
      {race.data ? <RaceFuelBody race={race.data} Body={Body} /> : <AbsentPlan source={race} />}
    </Screen>
  );
}
