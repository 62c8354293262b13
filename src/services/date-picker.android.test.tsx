import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';

import { deviceDatePicker } from './date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

function openDialog() {
  if (deviceDatePicker.kind !== 'dialog') throw new Error(`kind is "${deviceDatePicker.kind}", expected "dialog"`);
  const result = deviceDatePicker.openDialog(new Date(), 'date');
  return { result, options: jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] };
}

it('resolves with the date that the dialog sets', async () => {
  const { result, options } = openDialog();
  const date = new Date(2027, 4, 10);

  options?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date);

  expect(await result).toBe(date);
});

it('resolves with undefined when the dialog is dismissed', async () => {
  const { result, options } = openDialog();

  options?.onDismiss?.();

  expect(await result).toBeUndefined();
});
