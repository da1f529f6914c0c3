import { useNavigation } from '@react-navigation/native';
import { defineRaceDuration, getRaceLegs } from '@taperline/domain/races';
import { defineEnum, type PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { ChoiceField, DurationField, FormScreen, useForm } from '@/components/forms';
import { useRecordWriter } from '@/hooks';
import { RaceLoader } from '@/hooks/raceLoaders';
import type { ScreenProps } from '@/navigation/routes';

const OUTCOMES = ['finished', 'dnf', 'cancelled'] as const;

function ResultForm({ race }: { race: PlannedRace }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writeRecords = useRecordWriter();
  const form = useForm({
    schema: yup.object({
      status: defineEnum(OUTCOMES),
      resultTimeSec: defineRaceDuration(getRaceLegs(race), 'sec').when('status', {
        is: 'finished',
        otherwise: (schema) => schema.nullable().transform(() => null),
      }),
    }),
    initialValues: {
      status: race.status === 'dnf' ? 'dnf' : 'finished',
      resultTimeSec: race.resultTimeSec,
    },
    async onSubmit(values) {
      // A race that was not started keeps the training that led up to it.
      const fields = { ...values, keepsWorkouts: true };
      await writeRecords([{ action: 'update', kind: 'plannedRace', id: race.id, fields }]);
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      title={t('race.result.title')}
      subtitle={race.name}
      form={form}
      submitLabel={t('race.result.save')}
    >
      <ChoiceField
        name="status"
        label={t('race.result.question')}
        hint={t(`race.result.hints.${form.values.status}`)}
        options={OUTCOMES.map((value) => ({ value, label: t(`race.result.outcomes.${value}`) }))}
      />
      {form.values.status === 'finished' && (
        <DurationField name="resultTimeSec" scale="hours" label={t('race.result.time')} />
      )}
    </FormScreen>
  );
}

export function RaceResultScreen({ route }: ScreenProps<'RaceResult'>): ReactNode {
  const { t } = useTranslation();
  return (
    <RaceLoader raceId={route.params.raceId} title={t('race.result.title')}>
      {(race) => <ResultForm race={race} />}
    </RaceLoader>
  );
}
