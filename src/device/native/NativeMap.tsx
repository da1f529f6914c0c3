import type { Position } from '@taperline/domain/records';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  type LatLng,
  type MapPressEvent,
  type Region,
} from 'react-native-maps';
import { MIN_TOUCH_SIZE, useTheme } from '@/theme';
import { computeContentRegion, isDraggableMarker, type MapProps } from '../map';
import { MapMarkerView } from '../MapMarkerView';

function convertToLatLng({ lat, lon }: Position): LatLng {
  return { latitude: lat, longitude: lon };
}

function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lon: longitude };
}

function computeRegion(props: MapProps): Region {
  const { center, latitudeSpan, longitudeSpan } = computeContentRegion(props);
  return {
    ...convertToLatLng(center),
    // MapKit throws on a span that exceeds the globe.
    latitudeDelta: Math.min(latitudeSpan, 180),
    longitudeDelta: Math.min(longitudeSpan, 360),
  };
}

function RouteLine({ points, color }: { points: readonly Position[]; color: string }): ReactNode {
  const coordinates = useMemo(() => points.map(convertToLatLng), [points]);
  if (coordinates.length < 2) return null;
  return (
    <Polyline
      coordinates={coordinates}
      strokeColor={color}
      strokeWidth={4}
      lineCap="round"
      lineJoin="round"
    />
  );
}

/** Apple Maps on iOS and Google Maps on Android. */
export function NativeMap(props: MapProps): ReactNode {
  const { routes, markers, fitKey, isInteractive, onPress, onMarkerPress, onMarkerDragEnd } = props;
  const { scheme, colors } = useTheme();
  const mapRef = useRef<MapView>(null);
  const [region, setRegion] = useState(() => computeRegion(props));
  const [isMapReady, setIsMapReady] = useState(false);
  const hasControls = isInteractive || onMarkerPress !== undefined;

  const fitContent = useEffectEvent(() => mapRef.current?.animateToRegion(computeRegion(props)));
  useEffect(() => {
    if (isMapReady) fitContent();
  }, [fitKey, isMapReady]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    // A press on a marker also bubbles to the map.
    if (nativeEvent.action !== 'marker-press') onPress?.(convertToPosition(nativeEvent.coordinate));
  }

  return (
    <View
      accessible={!hasControls}
      role={hasControls ? 'group' : 'img'}
      aria-label={props.accessibilityLabel}
      style={[styles.container, !hasControls && styles.inert, props.style]}
    >
      <MapView
        // Google Maps reads `userInterfaceStyle` only when the view is created.
        key={scheme}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={scheme}
        initialRegion={region}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onRegionChangeComplete={(visibleRegion) => setRegion(visibleRegion)}
        onPress={handlePress}
      >
        {routes?.map((route, index) => (
          <RouteLine key={index} points={route.points} color={route.color ?? colors.route} />
        ))}
        {markers?.map((marker) => (
          <Marker
            key={marker.id}
            identifier={marker.id}
            accessibilityLabel={marker.accessibilityLabel ?? marker.label}
            coordinate={convertToLatLng(marker.position)}
            anchor={{ x: 0.5, y: 0.5 }}
            stopPropagation
            draggable={onMarkerDragEnd !== undefined && isDraggableMarker(marker)}
            onPress={() => onMarkerPress?.(marker.id)}
            onDragEnd={({ nativeEvent }) =>
              onMarkerDragEnd?.(marker.id, convertToPosition(nativeEvent.coordinate))
            }
          >
            <View collapsable={false} style={hasControls && styles.markerTarget}>
              <MapMarkerView marker={marker} />
            </View>
          </Marker>
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  inert: { pointerEvents: 'none' },
  markerTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
