import { useNavigation } from '@react-navigation/native';
import type { FuelPlan, Product } from '@taperline/domain/nutrition';
import type { PlannedRace } from '@taperline/domain/records';
import type { ComponentType, ReactNode } from 'react';
import { Screen, TitleBar, UnavailableScreen } from '@/components/common';
import { RaceLoader } from '@/hooks/raceLoaders';
import { useFuelPlan } from '@/hooks/useFuelPlan';

export interface FuelPlanBodyProps {
  plan: FuelPlan;
  products: Product[];
}

interface FuelPlanScreenProps {
  title: string;
  /** Renders its own `ScreenBody`. */
  Body: ComponentType<FuelPlanBodyProps>;
}

function LoadedRaceScreen({
  race,
  title,
  Body,
}: FuelPlanScreenProps & { race: PlannedRace }): ReactNode {
  const navigation = useNavigation();
  const fuel = useFuelPlan(race);
  if (!fuel.data?.plan)
    return <UnavailableScreen title={title} source={fuel.data ? undefined : fuel} />;
  return (
    <Screen>
      <TitleBar title={title} subtitle={race.name} onBack={navigation.goBack} />
      <Body plan={fuel.data.plan} products={fuel.data.products} />
    </Screen>
  );
}

/** The frame of a pushed screen that needs a race's nutrition plan. */
export function FuelPlanScreen({
  raceId,
  ...props
}: FuelPlanScreenProps & { raceId: string }): ReactNode {
  return (
    <RaceLoader title={props.title} raceId={raceId}>
      {(race) => <LoadedRaceScreen race={race} {...props} />}
    </RaceLoader>
  );
}
