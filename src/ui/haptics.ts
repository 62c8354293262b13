import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

/** For a changed choice: a segment, chip, switch or option. */
export function playSelectionHaptic(): void {
  void selectionAsync();
}

/** `light` for sending and dropping; `medium` for a long press and lifting. */
export function playImpactHaptic(strength: 'light' | 'medium' = 'light'): void {
  void impactAsync(strength === 'light' ? ImpactFeedbackStyle.Light : ImpactFeedbackStyle.Medium);
}
