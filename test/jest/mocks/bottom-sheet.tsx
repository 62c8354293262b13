// The real sheet never finishes dismissing in Jest, and the package's own mock is always open.
import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { Fragment, useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { FlatList, Pressable, ScrollView, TextInput, View } from 'react-native';

interface MockModalProps extends Pick<BottomSheetModalProps, 'onDismiss'> {
  ref: Ref<{ present(): void; dismiss(): void }>;
  children: ReactNode;
}

export function BottomSheetModal({ ref, onDismiss, children }: MockModalProps) {
  const [isPresented, setIsPresented] = useState(false);

  function dismiss() {
    setIsPresented(false);
    onDismiss?.();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss }));

  if (!isPresented) return null;
  return (
    <View>
      <Pressable role="button" aria-label="Dismiss" onPress={dismiss} />
      {children}
    </View>
  );
}

export {
  FlatList as BottomSheetFlatList,
  Fragment as BottomSheetModalProvider,
  ScrollView as BottomSheetScrollView,
  TextInput as BottomSheetTextInput,
  View as BottomSheetView,
};
