import { useNavigation } from '@react-navigation/native';
import type { FuelPlan } from '@taperline/domain/nutrition';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/common';
import { RaceCardLink } from '@/components/races';
import { useUnits } from '@/i18n/units';
import { SweatTestSheet } from './SweatTestSheet';

export function PlanLinks({
  plan: { fields },
  hasSchedule,
  isEditable,
}: {
  plan: FuelPlan;
  hasSchedule: boolean;
  isEditable: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useUnits();
  const [isTestOpen, setIsTestOpen] = useState(false);
  const { plannedRaceId: raceId, sweatLossMlPerHour } = fields;
  return (
    <>
      <RowGroup>
        {hasSchedule && (
          <ListRow
            icon="time-outline"
            title={t('nutrition.schedule.title')}
            hint={t('nutrition.schedule.summary')}
            onPress={() => navigation.navigate('FuelSchedule', { raceId })}
          />
        )}
        <ListRow
          icon="bag-handle-outline"
          title={t('nutrition.carry.title')}
          hint={t('nutrition.carry.summary')}
          onPress={() => navigation.navigate('FuelToCarry', { raceId })}
        />
        <ListRow
          icon="water-outline"
          title={t('nutrition.sweatTest.title')}
          hint={
            sweatLossMlPerHour === null
              ? t('nutrition.sweatTest.summary')
              : t('nutrition.sweatTest.loss', {
                  amount: formatQuantity('fluid', sweatLossMlPerHour),
                })
          }
          onPress={isEditable ? () => setIsTestOpen(true) : undefined}
        />
        <RaceCardLink raceId={raceId} />
      </RowGroup>
      {isTestOpen && <SweatTestSheet fields={fields} onClose={() => setIsTestOpen(false)} />}
    </>
  );
}
