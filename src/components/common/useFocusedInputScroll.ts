import { useEffect, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { SPACE } from '@/theme';

/** Leaves room for the error or hint below an input. */
const INPUT_MARGIN = SPACE.xxl;

function scrollToFocusedInput(scrollView: ScrollView | null): void {
  if (!scrollView || !Keyboard.isVisible()) return;
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;

  const overflow =
    input.getBoundingClientRect().bottom + INPUT_MARGIN - viewport.getBoundingClientRect().bottom;
  if (overflow > 0) scrollView.scrollTo({ y: viewport.scrollTop + overflow });
}

/**
 * Keeps the focused input visible when a `KeyboardAvoidingView` shrinks the scroll view. Returns
 * the scroll view's `onLayout` handler.
 */
export function useFocusedInputScroll(scrollRef: RefObject<ScrollView | null>): () => void {
  // iOS resizes the view before `keyboardDidShow`, and Android after it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollToFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, [scrollRef]);
  return () => scrollToFocusedInput(scrollRef.current);
}
