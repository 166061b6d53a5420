import { create } from 'zustand';

export type Toast = { message: string; tone: 'success' | 'info' | 'error' };

export const useToastStore = create<{ toast: Toast | null }>()(() => ({ toast: null }));

export function showToast(message: string, tone: Toast['tone']): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
