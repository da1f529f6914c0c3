import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { createStore, useStore, type StoreApi } from 'zustand';

/** Holds the ids of one host's open overlays, the topmost last. */
function createOverlayStack(): StoreApi<{ overlayIds: string[] }> {
  return createStore(() => ({ overlayIds: [] as string[] }));
}

const OverlayStackContext = createContext(createOverlayStack());

/**
 * Hides `children` from screen readers while another overlay covers them. `aria-modal` cannot,
 * because Android ignores it. The host's own content has no `overlayId`.
 */
function Layer({ overlayId, children }: { overlayId?: string; children: ReactNode }): ReactNode {
  const stack = useContext(OverlayStackContext);
  const isCovered = useStore(stack, ({ overlayIds }) => overlayIds.at(-1) !== overlayId);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

function OverlayLayer({ children }: { children: ReactNode }): ReactNode {
  const stack = useContext(OverlayStackContext);
  const overlayId = useId();
  useLayoutEffect(() => {
    stack.setState(({ overlayIds }) => ({ overlayIds: [...overlayIds, overlayId] }));
    return () =>
      stack.setState(({ overlayIds }) => ({
        overlayIds: overlayIds.filter((id) => id !== overlayId),
      }));
  }, [stack, overlayId]);
  return <Layer overlayId={overlayId}>{children}</Layer>;
}

/** Like `useIsFocused`, but returns true outside a navigator instead of throwing. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribeToFocus = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}

/** Renders `children` over the nearest `OverlayHost`, for as long as the caller's screen has focus. */
export function Overlay({ children }: { children: ReactNode }): ReactNode {
  if (!useIsScreenFocused()) return null;
  return (
    <Portal>
      <OverlayLayer>{children}</OverlayLayer>
    </Portal>
  );
}

export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const [stack] = useState(createOverlayStack);
  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <Layer>{children}</Layer>
      </Portal.Host>
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
