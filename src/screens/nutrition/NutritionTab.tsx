import type { FuelPlan } from '@taperline/domain/nutrition';
import { hasLegTotals } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PendingContent, ProNotice, ReadOnlyNotice, ScreenBody, Text } from '@/components/common';
import { SwimCountPrompt } from '@/components/races/SwimCountPrompt';
import { useIsPro, usePullToRefresh } from '@/hooks';
import { useFuelPlan, type RaceFuel } from '@/hooks/useFuelPlan';
import { useLegWriter } from '@/hooks/useLegWriter';
import type { RaceTabProps } from '@/navigation/routes';
import { FuelWarnings } from './FuelWarnings';
import { HourlyTable } from './HourlyTable';
import { NutritionSetup } from './NutritionSetup';
import { PackingCard } from './PackingCard';
import { PendingUpdateNotice } from './PendingUpdateNotice';
import { PlanLinks } from './PlanLinks';
import { PreRaceCard } from './PreRaceCard';
import { SettingsSheet } from './SettingsSheet';
import { TargetsCard } from './TargetsCard';
import { TimelineCard } from './TimelineCard';

interface NutritionOverviewProps {
  race: PlannedRace;
  fuel: RaceFuel;
  plan: FuelPlan;
}

function NutritionOverview({ race, fuel, plan }: NutritionOverviewProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const writeLegs = useLegWriter();
  const [isEditing, setIsEditing] = useState(false);
  // Without the order of the legs, a serving could fall in a swim.
  const hasSchedule = !hasLegTotals(race);
  return (
    <ScreenBody refresh={usePullToRefresh()}>
      {!isPro && <ReadOnlyNotice raceId={race.id} />}
      {fuel.pendingTimeline && <PendingUpdateNotice plan={plan} timeline={fuel.pendingTimeline} />}
      <TargetsCard plan={plan} onEdit={isPro ? () => setIsEditing(true) : undefined} />
      <FuelWarnings plan={plan} />
      {hasSchedule ? (
        <TimelineCard plan={plan} />
      ) : (
        isPro && (
          <SwimCountPrompt
            race={race}
            message={t('nutrition.warnings.legTotals')}
            onSubmit={(fields) => writeLegs({ race, fields })}
          />
        )
      )}
      <HourlyTable plan={plan} isEditable={isPro} />
      <PackingCard plan={plan} isEditable={isPro} />
      <PlanLinks plan={plan} hasSchedule={hasSchedule} isEditable={isPro} />
      <PreRaceCard plan={plan} />
      <Text variant="caption" tone="secondary">
        {t('nutrition.advice.practise')}
      </Text>
      {isEditing && <SettingsSheet race={race} fuel={fuel} onClose={() => setIsEditing(false)} />}
    </ScreenBody>
  );
}

export function NutritionTab({ race, onUnsavedChange }: RaceTabProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const source = useFuelPlan(race);
  const fuel = source.data;

  if (fuel?.plan) return <NutritionOverview race={race} fuel={fuel} plan={fuel.plan} />;
  if (fuel && isPro)
    return <NutritionSetup race={race} fuel={fuel} onUnsavedChange={onUnsavedChange} />;
  return (
    <ScreenBody>
      {fuel ? (
        <ProNotice
          title={t('nutrition.setup.title')}
          message={t('nutrition.setup.message')}
          raceId={race.id}
        />
      ) : (
        <PendingContent source={source} skeletonHeights={[120, 150, 280]} />
      )}
    </ScreenBody>
  );
}
