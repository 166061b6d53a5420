import { create } from 'zustand';

export type Toast = { message: string; tone: 'success' | 'info' | 'error' };

type ToastState = { toast: Toast | null; isTabBarVisible: boolean };

export const useToastStore = create<ToastState>()(() => ({ toast: null, isTabBarVisible: false }));

export function showToast(message: string, tone: Toast['tone']): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function setTabBarVisible(isTabBarVisible: boolean): void {
  useToastStore.setState({ isTabBarVisible });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
