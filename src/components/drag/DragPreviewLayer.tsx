import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { Text } from '@/components/common';
import { defineStyles, RADIUS, SPACE } from '@/theme';
import { useDragContext } from './dragContext';
import { measureBounds } from './dragController';
import type { Bounds } from './geometry';

const PREVIEW_WIDTH = 220;
const PREVIEW_HEIGHT = 52;
/** Keeps the preview above the finger and the target under it. */
const FINGER_CLEARANCE = 28;

function DragPreview({ layer, children }: { layer: Bounds; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { pointer } = useDragContext();
  const position = useAnimatedStyle(() => {
    const { x, y } = pointer.get();
    const left = Math.min(
      Math.max(x - layer.x - PREVIEW_WIDTH / 2, SPACE.sm),
      layer.width - PREVIEW_WIDTH - SPACE.sm,
    );
    const top = y - layer.y - PREVIEW_HEIGHT - FINGER_CLEARANCE;
    return { transform: [{ translateX: left }, { translateY: top }] };
  });
  return <Animated.View style={[styles.preview, position]}>{children}</Animated.View>;
}

/** Covers the screen during a drag, and draws the dragged item's preview at the finger. */
export function DragPreviewLayer(): ReactNode {
  const styles = useStyles();
  const item = useStore(useDragContext().controller.store, (state) => state.item);
  const [bounds, setBounds] = useState<Bounds | null>(null);
  const measureLayer = useCallback((view: View | null) => {
    if (view) void measureBounds(view).then(setBounds);
  }, []);

  if (!item) return null;
  return (
    <View ref={measureLayer} aria-hidden collapsable={false} style={styles.layer}>
      {bounds && (
        <DragPreview layer={bounds}>
          {item.icon}
          <Text variant="strong" numberOfLines={1} style={styles.title}>
            {item.title}
          </Text>
        </DragPreview>
      )}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  title: { flex: 1 },
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    width: PREVIEW_WIDTH,
    height: PREVIEW_HEIGHT,
    paddingHorizontal: SPACE.md,
    borderWidth: 2,
    borderColor: colors.brandStroke,
    borderRadius: RADIUS.input,
    backgroundColor: colors.card,
  },
}));
