import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  View,
  type ScrollView,
  type ScrollViewProps,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { defineStyles, SPACE, useTheme } from '@/theme';
import { ContentScrollView } from './ContentScrollView';

/** Returns the bottom safe-area inset, or 0 above the tab bar, which includes it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** A screen's root. It keeps its header and `ScreenBody` clear of the status bar and keyboard. */
export function Screen({
  onLayout,
  children,
}: Pick<ViewProps, 'onLayout' | 'children'>): ReactNode {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  // Android is edge-to-edge and does not resize the window, so both platforms need the padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      onLayout={onLayout}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The padding and spacing of a page, for the `contentContainerStyle` of a list. */
export const PAGE_CONTENT_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACE.md,
  paddingHorizontal: SPACE.gutter,
  paddingTop: SPACE.xs,
  paddingBottom: SPACE.gutter,
};

export interface RefreshState {
  refreshing: boolean;
  onRefresh: () => void;
}

interface ScreenBodyProps {
  /** The main action, pinned below the content. */
  footer?: ReactNode;
  refresh?: RefreshState;
  /** False when the content is a list or a map, which then gets no padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

export function ScreenBody({
  footer,
  refresh,
  isScrollable = true,
  scrollRef,
  onScroll,
  children,
}: ScreenBodyProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.body, { paddingBottom: bottomInset }]}>
      {isScrollable ? (
        <ContentScrollView
          ref={scrollRef}
          onScroll={onScroll}
          scrollEventThrottle={16}
          contentContainerStyle={PAGE_CONTENT_STYLE}
          refreshControl={
            refresh && (
              <RefreshControl {...refresh} tintColor={colors.brand} colors={[colors.brand]} />
            )
          }
        >
          {children}
        </ContentScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
