import type { Position } from '@taperline/domain/records';
import { useState, type CSSProperties, type MouseEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { Column, IconButton } from '@/components/common';
import { defineStyles, SPACE, useTheme } from '@/theme';
import { computeContentRegion, type MapProps } from '../map';
import {
  fitCamera,
  panCamera,
  projectPosition,
  unprojectOffset,
  zoomCamera,
  type Camera,
  type PixelOffset,
} from './camera';
import { SvgMapMarker } from './SvgMapMarker';
import { usePointerDrag } from './usePointerDrag';

const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const LAYER_STYLE: CSSProperties = { position: 'absolute', inset: 0 };

function getEventOffset(event: MouseEvent): PixelOffset {
  const { left, top, width, height } = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
}

function formatPolylinePoints(camera: Camera, positions: readonly Position[]): string {
  return positions
    .map((position) => projectPosition(camera, position))
    .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
    .join(' ');
}

/** Without tiles the whole world is blank, so an empty map opens at street scale instead. */
const DEFAULT_CENTER = { lat: 51.477, lon: 0 };

function MapLayers({
  size,
  initialCenter = DEFAULT_CENTER,
  ...props
}: MapProps & { size: LayoutRectangle }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [committedCamera, setCamera] = useState(() =>
    fitCamera(computeContentRegion({ ...props, initialCenter }), size),
  );
  const drag = usePointerDrag({
    onPress: (event) => props.onPress?.(unprojectOffset(committedCamera, getEventOffset(event))),
    onDragEnd: (delta) => setCamera(panCamera(committedCamera, delta)),
  });
  const camera = panCamera(committedCamera, drag.delta);
  const gridOrigin = projectPosition(camera, { lat: 0, lon: 0 });

  function applyZoom(factor: number, anchor?: PixelOffset): void {
    setCamera((previous) => zoomCamera(previous, factor, anchor));
  }

  return (
    <>
      <svg
        aria-hidden
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}
        style={{
          ...LAYER_STYLE,
          backgroundImage: `radial-gradient(${colors.cardBorder} 1px, transparent 1.5px)`,
          backgroundSize: `${SPACE.lg}px ${SPACE.lg}px`,
          backgroundPosition: `${gridOrigin.x % SPACE.lg}px ${gridOrigin.y % SPACE.lg}px`,
        }}
      >
        {props.routes?.map((route, index) => (
          <polyline
            key={index}
            points={formatPolylinePoints(camera, route.points)}
            fill="none"
            stroke={route.color ?? colors.route}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </svg>
      {props.isInteractive && (
        <div
          style={{ ...LAYER_STYLE, cursor: 'crosshair', touchAction: 'none' }}
          onWheel={(event) =>
            applyZoom(2 ** (-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL), getEventOffset(event))
          }
          {...drag.handlers}
        />
      )}
      {props.markers?.map((marker) => (
        <SvgMapMarker
          key={marker.id}
          marker={marker}
          camera={camera}
          onPress={props.onMarkerPress}
          onDragEnd={props.onMarkerDragEnd}
        />
      ))}
      {props.isInteractive && (
        <Column gap="sm" style={styles.zoomControls}>
          <IconButton
            icon="add"
            variant="surface"
            label={t('device.zoomIn')}
            onPress={() => applyZoom(2)}
          />
          <IconButton
            icon="remove"
            variant="surface"
            label={t('device.zoomOut')}
            onPress={() => applyZoom(0.5)}
          />
        </Column>
      )}
    </>
  );
}

/** A map without tiles: routes and markers over a dot grid. */
export function SvgMap(props: MapProps): ReactNode {
  const styles = useStyles();
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const hasControls = props.isInteractive || props.onMarkerPress !== undefined;
  return (
    <View
      role={hasControls ? 'group' : 'img'}
      aria-label={props.accessibilityLabel}
      style={[styles.map, props.style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that another one covers reports a zero size.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      {size && <MapLayers key={props.fitKey} size={size} {...props} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.card },
  zoomControls: { position: 'absolute', top: SPACE.md, right: SPACE.md },
}));
