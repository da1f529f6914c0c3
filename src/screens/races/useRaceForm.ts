import { useNavigation } from '@react-navigation/native';
import {
  DEFAULT_DISTANCES_KM,
  defineDurationForLegs,
  getGoalTimeSec,
  getRaceLegs,
  hasLegTotals,
  sumLegDistances,
  trackLegs,
  untrackLegs,
} from '@taperline/domain/races';
import {
  applyFieldDefaults,
  plannedRaceFields,
  type FieldsOf,
  type NewFieldsOf,
  type PlannedRace,
} from '@taperline/domain/records';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { useForm, useRaceFormatShape, type FormHandle } from '@/components/forms';
import { createRecordId, useAccount, useToday } from '@/hooks';
import { useLegWriter } from '@/hooks/useLegWriter';
import { usePlanAdjustmentOffer } from '@/hooks/usePlanAdjustmentOffer';
import { useRaceAddedHandler } from './useRaceAddedHandler';

const baseSchema = yup
  .object(plannedRaceFields)
  .pick([
    'name',
    'date',
    'isDateConfirmed',
    'sport',
    'disciplines',
    'legsAreTotals',
    'startTime',
    'cutoffMin',
    'goalTimeSec',
    'priority',
  ]);
type RaceFormValues = yup.InferType<typeof baseSchema>;
type RaceFormSchema = yup.ObjectSchema<RaceFormValues>;

const BLANK_RACE = applyFieldDefaults('plannedRace', {
  name: '',
  date: '',
  sport: 'run',
  distanceKm: DEFAULT_DISTANCES_KM.run,
});

function useRaceFormSchema(isNewRace: boolean): RaceFormSchema {
  const { t } = useTranslation();
  const today = useToday();
  return baseSchema.shape({
    ...useRaceFormatShape(),
    name: plannedRaceFields.name.trim(),
    date: plannedRaceFields.date.test(
      'past',
      t('races.form.datePast'),
      (date) => !isNewRace || !date || date >= today,
    ),
    cutoffMin: defineDurationForLegs('min'),
    goalTimeSec: defineDurationForLegs('sec'),
  });
}

function getInitialValues(race: FieldsOf<'plannedRace'>): RaceFormValues {
  const { name, date, isDateConfirmed, sport, startTime, cutoffMin, priority } = race;
  return {
    name,
    date,
    isDateConfirmed,
    sport,
    startTime,
    cutoffMin,
    priority,
    disciplines: trackLegs(getRaceLegs(race)),
    legsAreTotals: hasLegTotals(race),
    goalTimeSec: getGoalTimeSec(race),
  };
}

function buildRaceFields(values: RaceFormValues): NewFieldsOf<'plannedRace'> & RaceFormValues {
  return {
    ...values,
    distanceKm: sumLegDistances(values.disciplines),
    goalType: values.goalTimeSec === null ? 'finish' : 'time',
  };
}

export function useRaceForm(race: PlannedRace | null): FormHandle<RaceFormSchema> {
  const navigation = useNavigation();
  const { store } = useAccount();
  const writeLegs = useLegWriter();
  const offerPlanAdjustment = usePlanAdjustmentOffer();
  const handleRaceAdded = useRaceAddedHandler();

  async function addRace(values: RaceFormValues): Promise<void> {
    const id = createRecordId();
    const fields = { ...buildRaceFields(values), disciplines: untrackLegs(values.disciplines) };
    await store.writeRecords([{ action: 'create', kind: 'plannedRace', id, fields }]);
    handleRaceAdded(id, fields.name);
  }

  async function updateRace(
    current: PlannedRace,
    editedValues: Partial<RaceFormValues>,
  ): Promise<void> {
    const values = { ...getInitialValues(current), ...editedValues };
    if (!(await writeLegs({ race: current, fields: buildRaceFields(values) }))) return;
    navigation.goBack();
    await offerPlanAdjustment(current, values.date);
  }

  return useForm({
    schema: useRaceFormSchema(race === null),
    initialValues: getInitialValues(race ?? BLANK_RACE),
    onSubmit: (values, editedValues) => (race ? updateRace(race, editedValues) : addRace(values)),
  });
}
