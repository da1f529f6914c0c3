import { RACE_PRIORITIES, type PlannedRace } from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common';
import {
  DateField,
  DurationField,
  FormScreen,
  RaceFormatFields,
  SegmentedField,
  SwitchField,
  TextField,
  TimeOfDayField,
} from '@/components/forms';
import { useToday } from '@/hooks';
import { RaceLoader } from '@/hooks/raceLoaders';
import type { ScreenProps } from '@/navigation/routes';
import { useRaceForm } from './useRaceForm';

/** Edits `race`, or adds a custom race when it is null. */
function RaceForm({ race }: { race: PlannedRace | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const form = useRaceForm(race);
  return (
    <FormScreen
      title={t(race ? 'races.form.editTitle' : 'races.form.addTitle')}
      submitLabel={t(race ? 'common.actions.save' : 'races.form.add')}
      form={form}
    >
      <TextField name="name" label={t('races.form.name')} autoCapitalize="words" />
      <DateField name="date" label={t('races.form.date')} minDate={race ? undefined : today} />
      {race?.isDateConfirmed === false && (
        <SwitchField
          name="isDateConfirmed"
          label={t('races.form.dateConfirmed')}
          hint={t('races.form.dateConfirmedHint')}
        />
      )}
      <RaceFormatFields />
      <Row gap="md" align="flex-start">
        <TimeOfDayField fill name="startTime" label={t('races.form.startTime')} />
        <DurationField
          fill
          name="cutoffMin"
          scale="hours"
          valueUnit="min"
          label={t('races.form.cutoff')}
          hint={t('races.form.cutoffHint')}
        />
      </Row>
      <DurationField
        name="goalTimeSec"
        scale="hours"
        label={t('races.form.goalTime')}
        hint={t('races.form.goalTimeHint')}
      />
      <SegmentedField
        name="priority"
        label={t('races.form.priority')}
        hint={t(`races.form.priorityHints.${form.values.priority}`)}
        options={RACE_PRIORITIES.map((priority) => ({
          value: priority,
          label: t('races.mine.priority', { priority }),
        }))}
      />
    </FormScreen>
  );
}

export function RaceFormScreen({ route }: ScreenProps<'RaceForm'>): ReactNode {
  const { t } = useTranslation();
  const raceId = route.params?.raceId;
  if (!raceId) return <RaceForm race={null} />;
  return (
    <RaceLoader raceId={raceId} title={t('races.form.editTitle')}>
      {(race) => <RaceForm race={race} />}
    </RaceLoader>
  );
}
