import { showToast, showUndoToast } from '../ui/toast';
import { showErrorToast } from './show-error-toast';

interface ActionFeedback {
  successMessage: string;
  /** Reverses the action; offered as Undo beside `successMessage`. */
  undo?: () => Promise<unknown>;
}

/** Runs a request that has no form, reports its outcome in a toast, and resolves with whether it succeeded. */
export async function runAction(action: () => Promise<unknown>, feedback?: ActionFeedback): Promise<boolean> {
  try {
    await action();
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  if (feedback) showSuccessToast(feedback);
  return true;
}

function showSuccessToast({ successMessage, undo }: ActionFeedback): void {
  if (undo) showUndoToast(successMessage, () => runAction(undo));
  else showToast(successMessage);
}
