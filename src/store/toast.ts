import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export const TOAST_DURATION_MS = 6000;

export interface Toast {
  message: string;
  onUndo?: () => void;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let dismissTimer: ReturnType<typeof setTimeout> | undefined;

export function dismissToast(): void {
  clearTimeout(dismissTimer);
  useToastStore.setState({ toast: null });
}

export function showToast(toast: Toast): void {
  clearTimeout(dismissTimer);
  dismissTimer = setTimeout(dismissToast, TOAST_DURATION_MS);
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
}
