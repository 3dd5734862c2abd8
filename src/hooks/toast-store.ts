import debounce from 'lodash/debounce';
import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const VISIBLE_MILLISECONDS = 10_000;

type ToastSource = 'refresh' | 'backgroundRefresh' | 'userWrite' | 'liveSearch';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Lets the sender withdraw the toast when its cause has gone. */
  source?: ToastSource;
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

export function dismissToastFrom(source: ToastSource): void {
  if (useToastStore.getState().toast?.source === source) dismissToast();
}
