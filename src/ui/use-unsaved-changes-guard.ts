import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { showConfirmDialog } from './confirm-dialog';
import { navigateBack } from './navigate-back';

interface UnsavedChangesGuard {
  /** Leaves the screen without the question, after a save or a delete. `navigate` defaults to going back. */
  leaveScreen: (navigate?: () => void) => void;
}

/** Asks before the screen closes, by any button or gesture, while `hasUnsavedChanges` is true. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isBypassedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldLeave = await (isBypassedRef.current || confirmDiscard());
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    leaveScreen: (navigate = navigateBack) => {
      isBypassedRef.current = true;
      navigate();
    },
  };
}

function confirmDiscard(): Promise<boolean> {
  return showConfirmDialog({
    title: 'Discard changes?',
    message: "What you entered here hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    destructive: true,
  });
}
