import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { playLightHaptic } from '@/components/common';
import { useDragContext } from './dragContext';
import type { DragItem } from './dragController';
import type { Point } from './geometry';

/** Returns the gesture that drags `item`. The caller adds its activation criterion. */
export function useDragGesture(item: DragItem): PanGesture {
  const { controller, pointer } = useDragContext();
  const { startDrag, moveDrag, dropItem, cancelDrag } = controller;

  function handleStart(point: Point): void {
    playLightHaptic();
    void startDrag(item, point);
  }

  return Gesture.Pan()
    .withTestId(`drag-${item.id}`)
    .maxPointers(1)
    .onStart(({ absoluteX: x, absoluteY: y }) => {
      pointer.set({ x, y });
      scheduleOnRN(handleStart, { x, y });
    })
    .onUpdate(({ absoluteX: x, absoluteY: y }) => {
      pointer.set({ x, y });
      scheduleOnRN(moveDrag, { x, y });
    })
    .onEnd((_event, isReleased) => {
      scheduleOnRN(isReleased ? dropItem : cancelDrag);
    });
}
