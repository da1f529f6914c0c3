import { useEffect } from 'react';
import { confirmDiscard } from '@/components/forms';

// The page shows one form at a time.
let isFormDirty = false;

/** While `hasUnsavedChanges`, closing the tab and `confirmLeavingForm` both ask first. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): void {
  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    isFormDirty = true;
    window.addEventListener('beforeunload', preventUnload);
    return () => {
      isFormDirty = false;
      window.removeEventListener('beforeunload', preventUnload);
    };
  }, [hasUnsavedChanges]);
}

export async function confirmLeavingForm(): Promise<boolean> {
  return !isFormDirty || confirmDiscard();
}
