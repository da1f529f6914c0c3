import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common';
import { defineStyles, RADIUS } from '@/theme';
import type { MapMarker } from './map';

/** The disc of a marker, which every map adapter centres on the marker's position. */
export function MapMarkerView({ marker }: { marker: MapMarker }): ReactNode {
  const styles = useStyles();
  const { variant, label, isSelected } = marker;
  return (
    <View style={[styles.disc, styles[variant], isSelected && styles.selected]}>
      {label ? (
        <Text
          variant="micro"
          weight={700}
          allowFontScaling={false}
          numberOfLines={1}
          style={[variant === 'pin' && styles.pinLabel, isSelected && styles.selectedLabel]}
        >
          {label}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 14,
    height: 14,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.markerRing,
  },
  start: { backgroundColor: colors.route },
  finish: { backgroundColor: colors.routeFinish },
  distance: {
    minWidth: 22,
    height: 22,
    paddingHorizontal: 2,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.page,
  },
  pin: { minWidth: 28, height: 28, borderColor: colors.page, backgroundColor: colors.text },
  vertex: { minWidth: 20, height: 20, borderColor: colors.route, backgroundColor: colors.card },
  selected: { borderColor: colors.markerRing, backgroundColor: colors.brand },
  pinLabel: { color: colors.page },
  selectedLabel: { color: colors.onBrand },
}));
