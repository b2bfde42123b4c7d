import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function playSelectionHaptic(): void {
  // On Android, `selectionAsync` needs the VIBRATE permission, which the app does not request.
  const playback =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick)
      : selectionAsync();
  playback.catch(() => {
    // A device without a haptic engine gives no feedback.
  });
}
