import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

import { playImpactHaptic, playSelectionHaptic } from './haptics';

jest.mock('expo-haptics');

it("plays the system's tick for a selection", () => {
  playSelectionHaptic();

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(AndroidHaptics.Clock_Tick);
});

it("plays the system's long press for a medium impact", () => {
  playImpactHaptic('medium');

  expect(performAndroidHapticsAsync).toHaveBeenLastCalledWith(AndroidHaptics.Long_Press);
});
