import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, selectionAsync and impactAsync run the vibrator directly, which buzzes where the system's own effects click.

const IMPACTS = {
  light: { ios: ImpactFeedbackStyle.Light, android: AndroidHaptics.Virtual_Key },
  medium: { ios: ImpactFeedbackStyle.Medium, android: AndroidHaptics.Long_Press },
};

/** For a changed choice: a segment, chip, switch or option. */
export function playSelectionHaptic(): void {
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync());
}

/** `light` for sending and dropping; `medium` for a long press and lifting. */
export function playImpactHaptic(strength: keyof typeof IMPACTS = 'light'): void {
  const { ios, android } = IMPACTS[strength];
  void (Platform.OS === 'android' ? performAndroidHapticsAsync(android) : impactAsync(ios));
}
