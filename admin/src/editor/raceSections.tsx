import { listCountryOptions } from '@taperline/domain/races';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardHeader, Row } from '@/components/common';
import {
  DateField,
  DurationField,
  NumberField,
  QuantityField,
  RaceFormatFields,
  SelectField,
  SwitchField,
  TextField,
  TimeOfDayField,
  useFormField,
} from '@/components/forms';
import { removeLegCourse, type RaceValues } from './raceValues';

const COUNTRY_OPTIONS = listCountryOptions();
const TIME_ZONES = Intl.supportedValuesOf('timeZone');

function TimeZoneField(): ReactNode {
  const { t } = useTranslation();
  const { value } = useFormField<string | null>('timeZone');
  // A browser lists one name per zone, and the saved name may be an alias such as Asia/Kolkata.
  const names = value && !TIME_ZONES.includes(value) ? [value, ...TIME_ZONES] : TIME_ZONES;
  return (
    <SelectField
      isSearchable
      name="timeZone"
      label={t('admin.fields.timeZone')}
      hint={t('admin.editor.timeZoneHint')}
      options={[
        { value: null, label: t('admin.editor.noTimeZone') },
        ...names.map((name) => ({ value: name, label: name.replaceAll('_', ' ') })),
      ]}
    />
  );
}

export function EventSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('admin.sections.event')} />
      <TextField name="name" label={t('admin.fields.name')} />
      <DateField name="date" label={t('admin.fields.date')} />
      <SwitchField
        name="isDateConfirmed"
        label={t('admin.fields.isDateConfirmed')}
        hint={t('admin.editor.dateConfirmedHint')}
      />
      <Row gap="md" align="flex-start">
        <TimeOfDayField fill name="startTime" label={t('admin.fields.startTime')} />
        <DurationField
          fill
          name="cutoffMin"
          scale="hours"
          valueUnit="min"
          label={t('admin.fields.cutoffMin')}
          hint={t('races.form.cutoffHint')}
        />
      </Row>
      <TimeZoneField />
    </Card>
  );
}

export function LocationSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('admin.sections.location')} />
      <TextField name="city" label={t('admin.fields.city')} />
      <SelectField
        isSearchable
        name="country"
        label={t('admin.fields.country')}
        options={COUNTRY_OPTIONS}
      />
      <Row gap="md" align="flex-start">
        <NumberField fill name="lat" label={t('admin.fields.lat')} />
        <NumberField fill name="lon" label={t('admin.fields.lon')} />
      </Row>
    </Card>
  );
}

export function InformationSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <CardHeader title={t('admin.sections.information')} />
      <TextField
        name="website"
        label={t('admin.fields.website')}
        inputMode="url"
        autoCapitalize="none"
      />
      <TextField multiline name="info" label={t('admin.fields.info')} />
    </Card>
  );
}

export function FormatSection(): ReactNode {
  const { t } = useTranslation();
  const courses = useFormField<RaceValues['courses']>('courses');
  return (
    <Card>
      <CardHeader title={t('admin.sections.format')} />
      <RaceFormatFields
        onLegRemoved={(legIndex) => courses.setValue(removeLegCourse(courses.value, legIndex))}
      />
      <QuantityField
        name="ascentM"
        quantity="elevation"
        label={t('admin.fields.ascentM')}
        hint={t('admin.editor.ascentHint')}
      />
    </Card>
  );
}
