import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has VoiceOver or TalkBack speak `message`. `aria-live` cannot: iOS lacks it, and Text ignores it on Android. */
export function announceMessage(message: string): void {
  // Without `queue`, each announcement interrupts the previous one on iOS.
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Announces `message` when it appears or changes, unless another screen covers this one. */
export function useAnnouncement(message: string | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (message && navigation.isFocused()) announceMessage(message);
  }, [message, navigation]);
}
