import { TextInput } from 'react-native';

/** Adds the React Native APIs that the app's libraries call and react-native-web lacks. */
export function installPolyfills(): void {
  // BottomSheetTextInput calls currentlyFocusedInput on blur.
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

  // On a phone, a multiline input grows with its text.
  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
