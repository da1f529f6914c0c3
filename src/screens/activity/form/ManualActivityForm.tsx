import { useNavigation } from '@react-navigation/native';
import { buildManualActivity, reviseManualActivity } from '@taperline/domain/analysis';
import { ACTIVITY_EFFORTS, type Activity, type ActivitySport } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common';
import {
  DateField,
  FormScreen,
  NumberField,
  QuantityField,
  SegmentedField,
  TextField,
  TimeOfDayField,
  useForm,
  type FormHandle,
} from '@/components/forms';
import { createRecordId, useAccount, useToday, useZoneSettings } from '@/hooks';
import { formatActivitySource } from '@/i18n/activities';
import { findImportedCopy, saveManualActivity } from '@/services/activityEdits';
import { presentToast } from '@/stores/toasts';
import {
  buildBlankValues,
  convertToEntry,
  convertToFormValues,
  manualEntrySchema,
} from './manualEntryForm';
import { SportField } from './SportField';

const DURATION_FIELD_NAMES = ['hours', 'minutes', 'seconds'] as const;

function useManualActivityForm(
  storedActivity: Activity | null,
): [form: FormHandle<typeof manualEntrySchema>, failureMessage: string | null] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useAccount();
  const settings = useZoneSettings();
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const form = useForm({
    schema: manualEntrySchema,
    initialValues: storedActivity
      ? convertToFormValues(storedActivity)
      : buildBlankValues(new Date()),
    async onSubmit(values, editedValues) {
      const currentValues = storedActivity ? convertToFormValues(storedActivity) : values;
      const entry = convertToEntry(
        manualEntrySchema.cast({ ...currentValues, ...editedValues }),
        storedActivity,
      );
      const activity = storedActivity
        ? { ...storedActivity, ...reviseManualActivity(storedActivity, entry, settings) }
        : { id: createRecordId(), ...buildManualActivity(entry, settings) };
      const copy = await findImportedCopy(store, activity);
      if (copy) {
        setFailureMessage(
          t('activities.form.duplicate', { source: formatActivitySource(copy.provider) }),
        );
        return;
      }
      await saveManualActivity(store, activity);
      presentToast({ tone: 'success', message: t('activities.form.saved') });
      navigation.goBack();
    },
  });
  return [form, failureMessage];
}

function MeasureFields({ sport }: { sport: ActivitySport }): ReactNode {
  const { t } = useTranslation();
  const placeholder = t('activities.form.optional');
  const distanceField =
    sport === 'swim'
      ? ({ name: 'swimDistanceM', quantity: 'swimDistance' } as const)
      : ({ name: 'distanceKm', quantity: 'distance' } as const);
  return (
    <Row gap="md" align="flex-start">
      {sport !== 'strength' && (
        <QuantityField
          key={distanceField.name}
          fill
          label={t('activities.form.distance')}
          placeholder={placeholder}
          {...distanceField}
        />
      )}
      <QuantityField
        fill
        name="avgHr"
        quantity="heartRate"
        label={t('activities.figures.heartRate')}
        placeholder={placeholder}
      />
    </Row>
  );
}

/** Edits `activity`, or logs a new one when it is null. */
export function ManualActivityForm({ activity }: { activity: Activity | null }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [form, failureMessage] = useManualActivityForm(activity);
  const { sport } = form.values;
  return (
    <FormScreen
      title={t(`activities.form.${activity ? 'editTitle' : 'addTitle'}`)}
      form={form}
      failureMessage={failureMessage}
    >
      <SportField />
      <DateField name="date" label={t('activities.form.date')} maxDate={today} />
      <TimeOfDayField name="time" label={t('activities.form.startTime')} />
      <Row gap="md" align="flex-start">
        {DURATION_FIELD_NAMES.map((name) => (
          <NumberField
            key={name}
            fill
            name={name}
            label={t(`activities.form.${name}`)}
            placeholder="0"
          />
        ))}
      </Row>
      <MeasureFields sport={sport} />
      {sport !== 'strength' && (
        <SegmentedField
          name="effort"
          label={t('activities.form.effort')}
          hint={t('activities.form.effortHint')}
          options={ACTIVITY_EFFORTS.map((value) => ({
            value,
            label: t(`activities.efforts.${value}`),
          }))}
        />
      )}
      <TextField name="title" label={t('activities.form.name')} />
    </FormScreen>
  );
}
