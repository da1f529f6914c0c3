import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { SPACE } from '@/theme';
import { useFocusedInputScroll } from './useFocusedInputScroll';

/** Scrolls the nearest `ContentScrollView` to the topmost of `views`. */
export const ScrollToViewsContext = createContext<((views: View[]) => Promise<void>) | null>(null);

function measureWindowY(view: View): Promise<number> {
  return new Promise((resolve) => view.measureInWindow((_x, y) => resolve(y)));
}

/** The scrollable content of a screen or a sheet. */
export function ContentScrollView({
  ref,
  children,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView | null> }): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const originRef = useRef<View>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollRef.current, []);
  const handleLayout = useFocusedInputScroll(scrollRef);

  const scrollToViews = useCallback(async (views: View[]) => {
    if (!originRef.current) return;
    const originY = await measureWindowY(originRef.current);
    const topY = Math.min(...(await Promise.all(views.map(measureWindowY))));
    scrollRef.current?.scrollTo({ y: Math.max(topY - originY - SPACE.gutter, 0) });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no control.
      tabIndex={0}
      onLayout={handleLayout}
      {...props}
    >
      <View ref={originRef} collapsable={false} style={styles.origin} />
      <ScrollToViewsContext value={scrollToViews}>{children}</ScrollToViewsContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ origin: { position: 'absolute', top: 0 } });
