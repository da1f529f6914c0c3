import type { Position } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { CourseMap } from '@/components/charts';
import { Button, Column, useAsyncAction } from '@/components/common';
import { FieldFrame, useFormField, type Draft } from '@/components/forms';
import { useDevice } from '@/device';
import { MapPicker, type MapBackground, type PickerReason } from './MapPicker';

/** Holds a position, taken from the phone or picked on a map. */
export function PositionField({
  name,
  background,
}: {
  name: string;
  background: MapBackground;
}): ReactNode {
  const { t } = useTranslation();
  const geolocation = useDevice('geolocation');
  const {
    value: { lat, lon },
    setValue,
  } = useFormField<Draft<Position>>(name);
  const { error } = useFormField(`${name}.lat`);
  const [pickerReason, setPickerReason] = useState<PickerReason | null>(null);
  const position = lat === null || lon === null ? null : { lat, lon };

  function openPicker(reason: PickerReason): void {
    Keyboard.dismiss();
    setPickerReason(reason);
  }

  function confirmPosition(pickedPosition: Position): void {
    setValue(pickedPosition);
    setPickerReason(null);
  }

  const [applyCurrentPosition, isLocating] = useAsyncAction(async () => {
    const result = await geolocation.requestPosition();
    if (result.status === 'found') setValue(result.position);
    else openPicker(result.status);
  });

  return (
    <FieldFrame
      label={t('raceWeek.locations.position')}
      error={error && t('raceWeek.locations.positionRequired')}
    >
      <Column gap="sm">
        {position && (
          <CourseMap
            courses={[]}
            markers={[{ id: name, variant: 'pin', position, isSelected: true }]}
            height={120}
          />
        )}
        <Button
          variant="surface"
          icon="locate-outline"
          label={t('raceWeek.locations.usePosition')}
          isBusy={isLocating}
          onPress={() => applyCurrentPosition()}
        />
        <Button
          variant="surface"
          icon="map-outline"
          label={t('raceWeek.picker.title')}
          disabled={isLocating}
          onPress={() => openPicker('requested')}
        />
      </Column>
      {pickerReason && (
        <MapPicker
          reason={pickerReason}
          background={background}
          initialPosition={position}
          onConfirm={confirmPosition}
          onClose={() => setPickerReason(null)}
        />
      )}
    </FieldFrame>
  );
}
