import type { FuelEntry, FuelPlan } from '@taperline/domain/nutrition';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  Column,
  PAGE_CONTENT_STYLE,
  ScreenBody,
  StatusMessage,
  useAsyncAction,
} from '@/components/common';
import { useIsPro } from '@/hooks';
import type { ScreenProps } from '@/navigation/routes';
import { requestConfirmation } from '@/stores/confirmations';
import { FuelPlanScreen, type FuelPlanBodyProps } from '../FuelPlanScreen';
import { FuelWarnings } from '../FuelWarnings';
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
  const [sheet, setSheet] = useState<{ entry?: FuelEntry } | null>(null);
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
        renderItem={({ item }) => (
          <StopCard
            stop={item}
            legs={plan.fields.legs}
            onEdit={isPro ? (entry) => setSheet({ entry }) : undefined}
          />
        )}
        ListHeaderComponent={
          <Column gap="md">
            <TotalsCard plan={plan} />
            <FuelWarnings plan={plan} />
          </Column>
        }
        ListEmptyComponent={
          <StatusMessage icon="time-outline" message={t('nutrition.schedule.empty')} />
        }
        ListFooterComponent={isPro ? <ResetButton plan={plan} /> : null}
        contentContainerStyle={PAGE_CONTENT_STYLE}
      />
      {sheet && (
        <ServingSheet
          plan={plan}
          products={products}
          entry={sheet.entry}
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
