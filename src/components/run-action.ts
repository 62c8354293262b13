import { showConfirmDialog } from '../ui/confirm-dialog';
import type { DialogOptions } from '../ui/dialog';
import { showToast, showUndoToast } from '../ui/toast';
import { showErrorToast } from './show-error-toast';

interface ActionOptions {
  /** For an irreversible action: the question to ask first, with a red button. */
  confirmation?: DialogOptions;
  successMessage?: string;
  /** For a reversible action: offered as Undo beside `successMessage`. */
  undo?: () => Promise<unknown>;
}

/** Runs a request that has no form, reports its outcome in a toast, and resolves with whether it succeeded. */
export async function runAction(
  action: () => Promise<unknown>,
  { confirmation, successMessage, undo }: ActionOptions = {},
): Promise<boolean> {
  if (confirmation && !(await showConfirmDialog({ destructive: true, ...confirmation }))) return false;
  try {
    await action();
  } catch (error) {
    showErrorToast(error);
    return false;
  }
  if (successMessage && undo) showUndoToast(successMessage, () => runAction(undo));
  else if (successMessage) showToast(successMessage);
  return true;
}
