import type { FuelPlan } from '@taperline/domain/nutrition';
import type { FuelItem } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  Column,
  PAGE_CONTENT_STYLE,
  ReadOnlyNotice,
  ScreenBody,
  useAsyncAction,
} from '@/components/common';
import { useIsPro } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { requestConfirmation } from '@/stores/confirmations';
import { FuelPlanScreen, type FuelPlanBodyProps } from '../FuelPlanScreen';
import { FuelWarnings } from '../FuelWarnings';
import { NoFuelMessage } from '../NoFuelMessage';
import { usePlanWriter } from '../usePlanWriter';
import { ServingSheet } from './ServingSheet';
import { StopCard } from './StopCard';
import { TotalsCard } from './TotalsCard';

function ResetButton({ plan: { fields } }: { plan: FuelPlan }): ReactNode {
  const { t } = useTranslation();
  const writePlan = usePlanWriter();
  const [resetSchedule] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('nutrition.schedule.resetTitle'),
      message: t('nutrition.schedule.resetMessage'),
      confirmLabel: t('nutrition.schedule.resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await writePlan({ ...fields, addedItems: [], removedItems: [] });
  });
  if (fields.addedItems.length === 0 && fields.removedItems.length === 0) return null;
  return (
    <Button
      variant="surface"
      label={t('nutrition.schedule.reset')}
      onPress={() => resetSchedule()}
    />
  );
}

function StopList({ plan, products }: FuelPlanBodyProps): ReactNode {
  const { t } = useTranslation();
  const isPro = useIsPro();
  const [sheet, setSheet] = useState<{ item?: FuelItem } | null>(null);
  return (
    <ScreenBody
      isScrollable={false}
      footer={
        isPro && (
          <Button
            isLarge
            icon="add"
            label={t('nutrition.schedule.add')}
            onPress={() => setSheet({})}
          />
        )
      }
    >
      <FlatList
        data={plan.stops}
        keyExtractor={({ minute }) => String(minute)}
        renderItem={({ item: stop }) => (
          <StopCard
            stop={stop}
            legs={plan.fields.legs}
            onEdit={isPro ? (item) => setSheet({ item }) : undefined}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            {!isPro && <ReadOnlyNotice raceId={plan.fields.plannedRaceId} />}
            <TotalsCard plan={plan} />
            {plan.stops.length > 0 && <FuelWarnings plan={plan} />}
          </Column>
        }
        ListEmptyComponent={
          <NoFuelMessage plan={plan} icon="time-outline" message={t('nutrition.schedule.empty')} />
        }
        ListFooterComponent={isPro ? <ResetButton plan={plan} /> : null}
        contentContainerStyle={PAGE_CONTENT_STYLE}
      />
      {sheet && (
        <ServingSheet
          plan={plan}
          products={products}
          item={sheet.item}
          onClose={() => setSheet(null)}
        />
      )}
    </ScreenBody>
  );
}

export function FuelScheduleScreen({ route }: ScreenProps<'FuelSchedule'>): ReactNode {
  const { t } = useTranslation();
  return (
    <FuelPlanScreen
      title={t('nutrition.schedule.title')}
      raceId={route.params.raceId}
      Body={StopList}
    />
  );
}
