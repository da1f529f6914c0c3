import type { Position } from '@taperline/domain/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Notice,
  Overlay,
  Screen,
  ScreenBody,
  TitleBar,
  useHardwareBack,
} from '@/components/common';
import { MapView, type MapMarker, type MapProps } from '@/device';

const PICKED_MARKER_ID = 'picked';

/** What the map shows besides the picked position. */
export type MapBackground = Pick<MapProps, 'routes' | 'markers' | 'initialCenter'>;

export type PickerReason = 'requested' | 'denied' | 'unavailable';

interface MapPickerProps {
  reason: PickerReason;
  background: MapBackground;
  initialPosition: Position | null;
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

/** A full-screen map above the form, which keeps its input meanwhile. */
export function MapPicker({
  reason,
  background,
  initialPosition,
  onConfirm,
  onClose,
}: MapPickerProps): ReactNode {
  const { t } = useTranslation();
  const [position, setPosition] = useState(initialPosition);
  useHardwareBack(onClose);

  const markers: MapMarker[] = [...(background.markers ?? [])];
  if (position) {
    markers.push({
      id: PICKED_MARKER_ID,
      variant: 'pin',
      position,
      isSelected: true,
      accessibilityLabel: t('raceWeek.picker.pin'),
    });
  }

  return (
    <Overlay>
      <View
        role="dialog"
        aria-modal
        aria-label={t('raceWeek.picker.title')}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Screen>
          <TitleBar title={t('raceWeek.picker.title')} onBack={onClose} />
          <ScreenBody
            isScrollable={false}
            footer={
              <>
                <Notice icon="location-outline" message={t(`raceWeek.picker.reasons.${reason}`)} />
                <Button
                  isLarge
                  label={t('raceWeek.picker.confirm')}
                  disabled={!position}
                  onPress={() => position && onConfirm(position)}
                />
              </>
            }
          >
            <MapView
              {...background}
              accessibilityLabel={t('raceWeek.picker.map')}
              markers={markers}
              isInteractive
              onPress={setPosition}
              style={styles.map}
            />
          </ScreenBody>
        </Screen>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });
