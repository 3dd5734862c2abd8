import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

export type Haptic = 'selection' | 'success' | 'warning';

// View haptics need no VIBRATE permission, and these three exist on every API level.
const ANDROID_HAPTICS: Record<Haptic, AndroidHaptics> = {
  selection: AndroidHaptics.Clock_Tick,
  success: AndroidHaptics.Context_Click,
  warning: AndroidHaptics.Long_Press,
};

/** A device without haptics stays silent. */
export function playHaptic(haptic: Haptic): void {
  requestHaptic(haptic).catch(noop);
}

function requestHaptic(haptic: Haptic): Promise<void> {
  if (Platform.OS === 'android') return performAndroidHapticsAsync(ANDROID_HAPTICS[haptic]);
  if (haptic === 'selection') return selectionAsync();
  return notificationAsync(
    haptic === 'success' ? NotificationFeedbackType.Success : NotificationFeedbackType.Warning,
  );
}
