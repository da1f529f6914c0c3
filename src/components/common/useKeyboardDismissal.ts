import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** Dismisses the keyboard when an overlay opens, so that it cannot cover the overlay's actions. */
export function useKeyboardDismissal(isOverlayOpen: boolean): void {
  useEffect(() => {
    if (isOverlayOpen) Keyboard.dismiss();
  }, [isOverlayOpen]);
}
