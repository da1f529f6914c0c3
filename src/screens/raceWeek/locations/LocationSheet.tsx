import {
  LOCATION_CATEGORIES,
  positionFields,
  savedLocationFields,
  type SavedLocation,
} from '@taperline/domain/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as yup from 'yup';
import { ChoiceField, FormSheet, TextField, useForm } from '@/components/forms';
import { useRecordSaver } from '@/hooks/useRecordSaver';
import { DeleteButton } from '../DeleteButton';
import { PositionField } from './PositionField';
import { getRacePosition, listLocationMarkers, type RaceMapContent } from './raceMap';

const locationSchema = yup.object({
  name: savedLocationFields.name.trim(),
  category: savedLocationFields.category,
  position: yup.object(positionFields),
});

interface LocationSheetProps {
  content: RaceMapContent;
  /** Omit to add a location. */
  location?: SavedLocation;
  onClose: () => void;
}

export function LocationSheet({
  content: { race, courses, locations },
  location,
  onClose,
}: LocationSheetProps): ReactNode {
  const { t } = useTranslation();
  const saveLocation = useRecordSaver('savedLocation', location);

  const form = useForm({
    schema: locationSchema,
    initialValues: {
      name: location?.name ?? '',
      category: location?.category ?? 'start',
      position: { lat: location?.lat ?? null, lon: location?.lon ?? null },
    },
    onSubmit: async ({ position, ...values }) => {
      await saveLocation({ ...values, ...position, plannedRaceId: race.id });
      onClose();
    },
  });

  const background = {
    routes: courses,
    markers: listLocationMarkers(locations).filter(({ id }) => id !== location?.id),
    initialCenter: getRacePosition(race),
  };

  return (
    <FormSheet
      title={t(location ? 'raceWeek.locations.edit' : 'raceWeek.locations.add')}
      form={form}
      onClose={onClose}
    >
      <TextField name="name" label={t('raceWeek.locations.name')} />
      <ChoiceField
        name="category"
        label={t('raceWeek.locations.category')}
        options={LOCATION_CATEGORIES.map((value) => ({
          value,
          label: t(`raceWeek.locations.categories.${value}`),
        }))}
      />
      <PositionField name="position" background={background} />
      {location && <DeleteButton kind="savedLocation" id={location.id} onDeleted={onClose} />}
    </FormSheet>
  );
}
