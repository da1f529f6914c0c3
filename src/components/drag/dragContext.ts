import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { DragController } from './dragController';
import type { Point } from './geometry';

const DRAG_SOURCE_STYLE: ViewStyle = { opacity: 0.35 };

interface DragContextValue {
  controller: DragController;
  /** The finger's position on the page, which the preview follows on the UI thread. */
  pointer: SharedValue<Point>;
}

export const DragContext = createContext<DragContextValue | null>(null);

export function useDragContext(): DragContextValue {
  const context = useContext(DragContext);
  if (!context) throw new Error('useDragContext requires a DragScreenBody ancestor');
  return context;
}

/**
 * Returns the style that dims an item while it is being dragged. Its view needs
 * `collapsable={false}`: otherwise the opacity reparents the native children, which ends the gesture.
 */
export function useDragSourceStyle(itemId: string): ViewStyle | undefined {
  const { store } = useDragContext().controller;
  return useStore(store, ({ item }) => (item?.id === itemId ? DRAG_SOURCE_STYLE : undefined));
}
