import { create } from 'zustand';

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmations = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Shows a dialog. Resolves to true on confirm, and to false on cancel or dismissal. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise((resolve) => useConfirmations.setState({ pending: { ...request, resolve } }));
}

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmations.getState().pending?.resolve(isConfirmed);
  useConfirmations.setState({ pending: null });
}
