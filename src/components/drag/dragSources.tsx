import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { IconButton } from '@/components/common';
import { useDragContext } from './dragContext';
import type { DragItem } from './dragController';
import { useDragGesture } from './useDragGesture';

/** Less than the distance at which either platform's scroll view takes over a touch. */
const ACTIVATION_DISTANCE = 6;
const LONG_PRESS_MS = 200;

interface DragHandleProps {
  item: DragItem;
  label: string;
  /** Opens the actions that do the same without dragging. */
  onPress: () => void;
}

/** A button that drags `item` as soon as the finger moves. */
export function DragHandle({ item, label, onPress }: DragHandleProps): ReactNode {
  const { controller } = useDragContext();
  const gesture = useDragGesture(item).minDistance(ACTIVATION_DISTANCE);

  function handlePress(): void {
    // With a mouse, the release that ends a drag is also a click.
    if (!controller.isDropping()) onPress();
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <IconButton
          icon="reorder-two-outline"
          tone="muted"
          label={label}
          onPress={handlePress}
          style={styles.handle}
        />
      </View>
    </GestureDetector>
  );
}

/** Drags `item` after a long press, so that a swipe over it still scrolls. */
export function LongPressDraggable({ item, ...props }: ViewProps & { item: DragItem }): ReactNode {
  const gesture = useDragGesture(item).activateAfterLongPress(LONG_PRESS_MS);
  return (
    <GestureDetector gesture={gesture}>
      <View testID={`draggable-${item.id}`} collapsable={false} {...props} />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { flexGrow: 1 } });
