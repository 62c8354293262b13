import { Keyboard } from 'react-native';
import { Dialog, type DialogOptions } from './dialog';
import { showOverlay } from './overlay';

/** Resolves with whether the user confirmed. */
export function showConfirmDialog(options: DialogOptions): Promise<boolean> {
  Keyboard.dismiss();
  return showOverlay((close) => <Dialog {...options} onConfirm={() => close(true)} onCancel={() => close(false)} />);
}
