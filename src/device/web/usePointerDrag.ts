import { useState, type DOMAttributes, type PointerEvent } from 'react';
import type { PixelOffset } from './camera';

const DRAG_THRESHOLD_PIXELS = 4;
const ZERO_OFFSET: PixelOffset = { x: 0, y: 0 };

interface PointerCallbacks {
  onPress: (event: PointerEvent) => void;
  onDragEnd: (delta: PixelOffset) => void;
}

interface PointerDrag {
  /** The displacement of the drag in progress. */
  delta: PixelOffset;
  handlers: DOMAttributes<Element>;
}

/** Distinguishes a press from a drag, for mouse and touch. */
export function usePointerDrag({ onPress, onDragEnd }: PointerCallbacks): PointerDrag {
  const [origin, setOrigin] = useState<PixelOffset | null>(null);
  const [delta, setDelta] = useState(ZERO_OFFSET);

  function measureDelta(event: PointerEvent): PixelOffset {
    return origin ? { x: event.clientX - origin.x, y: event.clientY - origin.y } : ZERO_OFFSET;
  }

  function resetDrag(): void {
    setOrigin(null);
    setDelta(ZERO_OFFSET);
  }

  return {
    delta,
    handlers: {
      onPointerDown(event) {
        event.currentTarget.setPointerCapture(event.pointerId);
        setOrigin({ x: event.clientX, y: event.clientY });
      },
      onPointerMove: (event) => setDelta(measureDelta(event)),
      onPointerUp(event) {
        if (!origin) return;
        const finalDelta = measureDelta(event);
        if (Math.hypot(finalDelta.x, finalDelta.y) < DRAG_THRESHOLD_PIXELS) onPress(event);
        else onDragEnd(finalDelta);
        resetDrag();
      },
      onPointerCancel: resetDrag,
    },
  };
}
