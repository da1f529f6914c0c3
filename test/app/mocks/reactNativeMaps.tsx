import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const animateToRegion = jest.fn();

export default function MapView({ ref, ...props }) {
  const { onMapReady } = props;
  useImperativeHandle(ref, () => ({ animateToRegion }));
  useEffect(() => {
    onMapReady?.();
  }, [onMapReady]);
  return <View testID="map" {...props} />;
}

export function Marker(props) {
  return <View testID="map-marker" {...props} />;
}

export function Polyline(props) {
  return <View testID="map-route" {...props} />;
}
