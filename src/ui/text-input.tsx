import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { use, type ComponentType, type ReactNode, type Ref } from 'react';
import { Platform, TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { createStyles } from '../theme/create-styles';
import { useTheme } from '../theme/theme';
import { maxFontScales, typography } from '../theme/typography';
import { IsInSheetContext } from './sheet';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

// The cast only aligns the ref type: BottomSheetTextInput forwards its ref to a native TextInput.
const SheetTextInput = BottomSheetTextInput as ComponentType<TextInputProps>;

/** A themed input without a frame or label. Inside a Sheet, focusing it lifts the sheet above the keyboard. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const Input = use(IsInSheetContext) ? SheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      // iOS derives the caret and a translucent highlight from this color. Android paints it opaque behind the text.
      selectionColor={Platform.OS === 'ios' ? colors.primary : colors.control}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={maxFontScales.content}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off center. The enclosing frame shows focus.
  input: {
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textPrimary,
  },
}));
