import type { CSSProperties, ReactNode } from 'react';
import { MIN_TOUCH_SIZE } from '@/theme';
import { isDraggableMarker, type MapMarker, type MapProps } from '../map';
import { MapMarkerView } from '../MapMarkerView';
import { projectPosition, translatePosition, type Camera } from './camera';
import { usePointerDrag } from './usePointerDrag';

interface SvgMapMarkerProps {
  marker: MapMarker;
  camera: Camera;
  onPress: MapProps['onMarkerPress'];
  onDragEnd: MapProps['onMarkerDragEnd'];
}

const TARGET_STYLE: CSSProperties = {
  position: 'absolute',
  display: 'grid',
  placeItems: 'center',
  width: MIN_TOUCH_SIZE,
  height: MIN_TOUCH_SIZE,
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  translate: '-50% -50%',
  cursor: 'pointer',
  touchAction: 'none',
  userSelect: 'none',
};

export function SvgMapMarker({ marker, camera, onPress, onDragEnd }: SvgMapMarkerProps): ReactNode {
  const isDraggable = onDragEnd !== undefined && isDraggableMarker(marker);
  const drag = usePointerDrag({
    onPress: () => onPress?.(marker.id),
    onDragEnd(delta) {
      if (isDraggable) onDragEnd(marker.id, translatePosition(camera, marker.position, delta));
    },
  });

  const position = isDraggable
    ? translatePosition(camera, marker.position, drag.delta)
    : marker.position;
  const { x, y } = projectPosition(camera, position);
  const style = { ...TARGET_STYLE, left: `calc(50% + ${x}px)`, top: `calc(50% + ${y}px)` };

  if (!onPress && !isDraggable) {
    return (
      <div aria-hidden style={{ ...style, pointerEvents: 'none' }}>
        <MapMarkerView marker={marker} />
      </div>
    );
  }
  return (
    <button
      type="button"
      aria-label={marker.accessibilityLabel ?? marker.label ?? marker.variant}
      style={style}
      onKeyDown={(event) => event.key === 'Enter' && onPress?.(marker.id)}
      {...drag.handlers}
    >
      <MapMarkerView marker={marker} />
    </button>
  );
}
