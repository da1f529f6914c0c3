import { useCallback, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { applyOpacity, defineStyles, RADIUS } from '@/theme';
import { useDragContext } from './dragContext';

/** A view that accepts a dragged item, and is highlighted while one is over it. */
export function DropTarget({
  targetId,
  children,
  ...props
}: ViewProps & { targetId: string }): ReactNode {
  const styles = useStyles();
  const { store, registerTarget } = useDragContext().controller;
  const isHovered = useStore(store, (state) => state.hoveredTargetId === targetId);
  const registerView = useCallback(
    (view: View) => registerTarget(targetId, view),
    [registerTarget, targetId],
  );
  return (
    // Android removes a view that only lays out its children, and then cannot measure it.
    <View ref={registerView} testID={`drop-target-${targetId}`} collapsable={false} {...props}>
      {children}
      {isHovered && <View testID="drop-highlight" style={styles.highlight} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  highlight: {
    position: 'absolute',
    inset: 0,
    borderWidth: 2,
    borderColor: colors.brandStroke,
    borderRadius: RADIUS.input,
    backgroundColor: applyOpacity(colors.brand, 0.14),
    pointerEvents: 'none',
  },
}));
