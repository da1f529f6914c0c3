import { create } from 'zustand';

export interface Toast {
  message: string;
  tone?: 'success' | 'error';
  action?: { label: string; onPress: () => void };
}

export const useToasts = create<{ current: Toast | null }>(() => ({ current: null }));

/** Shows `toast` in place of the current one. */
export function presentToast(toast: Toast): void {
  useToasts.setState({ current: toast });
}

export function dismissToast(): void {
  useToasts.setState({ current: null });
}
