import { getErrorMessage } from '../api/error-messages';
import { showToast } from '../ui/toast';

/** The `onError` of a mutation that has no form to show its failure in. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}
