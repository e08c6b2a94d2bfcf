import { create } from 'zustand';

import type { Action } from '@/components/Button';

export interface Toast {
  message: string;
  action?: Action;
  tone?: 'danger';
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a short message above the player bar, in place of any that is showing. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
