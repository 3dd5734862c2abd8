import debounce from 'lodash/debounce';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const VISIBLE_MILLISECONDS = 10_000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

const scheduleDismissal = debounce(dismissToast, VISIBLE_MILLISECONDS);

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.message);
  scheduleDismissal();
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
