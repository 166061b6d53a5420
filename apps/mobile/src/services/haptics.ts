import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, the cross-platform functions run the vibration motor for 50 ms or more, even with
// touch feedback turned off in Settings. The two constants here exist on every Android version.

export function playSelectionHaptic(): void {
  if (Platform.OS === 'android') {
    void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  } else {
    void selectionAsync();
  }
}

export function playSuccessHaptic(): void {
  if (Platform.OS === 'android') {
    void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key);
  } else {
    void notificationAsync(NotificationFeedbackType.Success);
  }
}
