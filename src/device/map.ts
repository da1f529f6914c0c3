import type { Position } from '@taperline/domain/records';
import type { StyleProp, ViewStyle } from 'react-native';

export interface MapMarker {
  id: string;
  position: Position;
  /** `distance` is a dark disc with a figure, `pin` a light disc with a letter, `vertex` a handle. */
  variant: 'start' | 'finish' | 'distance' | 'pin' | 'vertex';
  label?: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
}

export interface MapProps {
  accessibilityLabel: string;
  /** A route has the theme's route colour unless it names another. */
  routes?: readonly { points: readonly Position[]; color?: string }[];
  markers?: readonly MapMarker[];
  /** The initial view when there are no routes or markers to fit. */
  initialCenter?: Position;
  /** The view fits its content on mount, and again whenever this value changes. */
  fitKey?: string;
  /** False inside a scrolling page, where the map must not take the pan gesture. */
  isInteractive: boolean;
  onPress?: (position: Position) => void;
  onMarkerPress?: (markerId: string) => void;
  /** When set, `vertex` and `pin` markers can be dragged. */
  onMarkerDragEnd?: (markerId: string, position: Position) => void;
  style?: StyleProp<ViewStyle>;
}
