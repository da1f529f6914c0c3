import { useNavigation } from '@react-navigation/native';
import type { PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Notice, useAsyncAction } from '@/components/common';
import { RaceResult } from '@/components/races';
import { useRecordWriter } from '@/hooks';
import { useCatalogueUpdate } from '@/hooks/useCatalogue';
import { usePredictedFinishSec, useRaceStatus } from '@/hooks/useRaces';
import { SPACE } from '@/theme';
import { CatalogueUpdateNotice } from './CatalogueUpdateNotice';

function FinishedCard({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card style={styles.result}>
      <RaceResult race={race} predictedSec={usePredictedFinishSec(race)}>
        <Button
          isCompact
          variant="surface"
          label={t('poster.title')}
          aria-label={t('poster.shareResult')}
          onPress={() => navigation.navigate('Poster', { raceId: race.id })}
        />
      </RaceResult>
    </Card>
  );
}

function CancelledNotice({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useRecordWriter();
  const status = race.resultTimeSec === null ? 'planned' : 'finished';
  const [restoreRace] = useAsyncAction(() =>
    writeRecords([{ action: 'update', kind: 'plannedRace', id: race.id, fields: { status } }]),
  );
  return (
    <Notice
      icon="close-circle-outline"
      message={t('race.banners.cancelled')}
      action={{ label: t('race.banners.restore'), onPress: () => restoreRace() }}
    />
  );
}

/** The race's result, or what its status or a catalogue change asks of the athlete. */
export function RaceStatusBanner({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useRaceStatus(race);
  const updatedRace = useCatalogueUpdate(race);
  const openResultForm = (): void => navigation.navigate('RaceResult', { raceId: race.id });

  function renderBanner(): ReactNode {
    if (updatedRace) return <CatalogueUpdateNotice race={race} updatedRace={updatedRace} />;
    if (status === 'planned') return null;
    if (status === 'finished') return <FinishedCard race={race} />;
    if (status === 'cancelled') return <CancelledNotice race={race} />;
    const label = t(status === 'dnf' ? 'race.result.edit' : 'race.result.add');
    return (
      <Notice
        icon="flag-outline"
        message={t(`race.banners.${status}`)}
        action={{ label, onPress: openResultForm }}
      />
    );
  }

  const banner = renderBanner();
  return banner && <Column style={styles.banner}>{banner}</Column>;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACE.gutter, marginBottom: SPACE.sm },
  result: { padding: SPACE.md },
});
