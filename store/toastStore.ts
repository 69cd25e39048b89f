import { create } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

/** Does nothing when another toast has replaced `toast`. */
export function dismissToast(toast: Toast): void {
  if (useToastStore.getState().toast === toast) useToastStore.setState({ toast: null });
}
