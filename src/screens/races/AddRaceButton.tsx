import { useNavigation } from '@react-navigation/native';
import { getDateAtRace, type CatalogueRace } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useAsyncAction } from '@/components/common';
import { useClockValue, useRecords, useRecordWriter } from '@/hooks';
import { buildAddRaceEdits, getRaceCopyId } from '@/services/raceEdits';
import { useRaceAddedHandler } from './useRaceAddedHandler';

/** Adds `race` to the athlete's plan, or opens their copy when they already have one. */
export function AddRaceButton({ race }: { race: CatalogueRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useRecordWriter();
  const handleRaceAdded = useRaceAddedHandler();
  const copies = useRecords('plannedRace', { where: { catalogueRaceId: race.id }, limit: 1 });
  const isPast = useClockValue((now) => race.date < getDateAtRace(race, now));
  const [addRace, isAdding] = useAsyncAction(async () => {
    await writeRecords(buildAddRaceEdits(race));
    handleRaceAdded(getRaceCopyId(race), race.name);
  }, t('common.errors.save'));

  const copy = copies.data?.[0];
  if (copy) {
    return (
      <Button
        isLarge
        variant="surface"
        icon="checkmark-circle"
        label={t('races.detail.open')}
        onPress={() => navigation.navigate('Race', { raceId: copy.id }, { pop: true })}
      />
    );
  }
  if (isPast) return <Notice message={t('races.detail.past')} />;
  return (
    <Button
      isLarge
      icon="add"
      label={t('races.detail.add')}
      disabled={copies.isPending}
      isBusy={isAdding}
      onPress={() => addRace()}
    />
  );
}
