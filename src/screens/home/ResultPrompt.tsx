import { useNavigation } from '@react-navigation/native';
import type { RecordedResult } from '@taperline/domain/races';
import type { PlannedRace } from '@taperline/domain/records';
import { formatClockTime } from '@taperline/domain/units';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, CardHeader, Column, Text, useAsyncAction } from '@/components/common';
import { useRecordWriter } from '@/hooks';
import { useRaceStatus, useRecordedResult } from '@/hooks/useRaces';
import { formatCalendarDate } from '@/i18n/dates';
import { useUnits } from '@/i18n/units';

function FinishQuestion({
  race,
  recorded,
}: {
  race: PlannedRace;
  recorded: RecordedResult;
}): ReactNode {
  const { t } = useTranslation();
  const units = useUnits();
  const writeRecords = useRecordWriter();
  const fields = { status: 'finished', resultTimeSec: recorded.timeSec } as const;
  const [confirmFinish] = useAsyncAction(() =>
    writeRecords([{ action: 'update', kind: 'plannedRace', id: race.id, fields }]),
  );
  const time = formatClockTime(recorded.timeSec);
  return (
    <>
      <Text tone="secondary">
        {t('race.result.recorded', {
          distance: units.formatQuantity('distance', recorded.distanceKm),
        })}
      </Text>
      <Button label={t('race.result.confirmRecorded', { time })} onPress={() => confirmFinish()} />
    </>
  );
}

/** Asks for the result once the race is over, or on race day once an activity suggests one. */
export function ResultPrompt({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const status = useRaceStatus(race);
  const recorded = useRecordedResult(race);
  if (status !== 'awaitingResult' && !recorded) return null;
  return (
    <Card>
      <Column gap="xs">
        <CardHeader title={race.name} detail={formatCalendarDate(race.date)} />
        <Text variant="headline">{t('race.result.question')}</Text>
      </Column>
      {recorded && <FinishQuestion race={race} recorded={recorded} />}
      <Button
        variant={recorded ? 'surface' : 'brand'}
        label={t(recorded ? 'race.result.other' : 'race.result.add')}
        onPress={() => navigate('RaceResult', { raceId: race.id })}
      />
    </Card>
  );
}
