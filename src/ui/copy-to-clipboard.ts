import { setStringAsync } from 'expo-clipboard';
import { showToast } from './toast';

export async function copyToClipboard(text: string, confirmation = 'Copied'): Promise<void> {
  await setStringAsync(text);
  showToast(confirmation);
}
