import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View, type TextInput as NativeTextInput } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { floatingShadow, radii, sizes, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { TextInput } from '../../ui/text-input';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { completeWord, getWordBeforeCaret } from './completion';
import { FormattingToolbar } from './formatting-toolbar';
import { LengthCounter } from './length-counter';
import { SuggestionList, type Suggestion } from './suggestion-list';
import type { EditorState } from './text-edit';
import { useEditor } from './use-editor';

export const COMPOSER_MIN_HEIGHT = 52;

const MAX_LINE_COUNT = 6;
// With large text, six lines would fill the space above the keyboard.
const MAX_WINDOW_FRACTION = 0.25;
const INPUT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;
const SUBMIT_CIRCLE_SIZE = 36;

interface ComposerProps {
  value: string;
  placeholder: string;
  /** In code points. Longer text is kept, and cannot be submitted. */
  maxLength: number;
  canSubmit: boolean;
  /** Shows Save in place of Send. */
  isEditing: boolean;
  inputRef: RefObject<NativeTextInput | null>;
  inputNativeId: string;
  /** Returns the completions of the word before the caret. */
  getSuggestions: (word: string) => Suggestion[];
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  /** Adds the attach button. */
  onAttach?: () => void;
  /** Shown inside the capsule, above the input. */
  children?: ReactNode;
}

/** The capsule in which Markdown is written. Its owner holds the text and positions it above the keyboard. */
export function Composer({
  value,
  placeholder,
  maxLength,
  canSubmit,
  isEditing,
  inputRef,
  inputNativeId,
  getSuggestions,
  onChangeText,
  onSubmit,
  onAttach,
  children,
}: ComposerProps): ReactNode {
  const styles = useStyles();
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const editor = useEditor(value, onChangeText);
  const [isToolbarVisible, setIsToolbarVisible] = useState(false);
  const hasLargeText = useHasLargeText();

  // At large text sizes only the placeholder's verb fits on one line, such as "Reply" of "Reply in thread".
  const visiblePlaceholder = hasLargeText ? placeholder.split(' ')[0] : placeholder;
  const remainingCount = maxLength - [...value.trim()].length;
  const isSubmitEnabled = canSubmit && remainingCount >= 0;
  const maxTextHeight = Math.min(
    MAX_LINE_COUNT * typography.body.lineHeight * fontScale,
    windowHeight * MAX_WINDOW_FRACTION,
  );

  function applyEdit(state: EditorState): void {
    editor.applyEdit(state);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.capsule}>
      <SuggestionList
        suggestions={getSuggestions(getWordBeforeCaret(editor.state))}
        onSelect={({ completion }) => applyEdit(completeWord(editor.state, completion))}
      />
      {children}
      <LengthCounter remainingCount={remainingCount} />
      <View style={styles.inputRow}>
        {onAttach && <IconButton icon={Plus} label="Attach" onPress={onAttach} />}
        <TextInput
          ref={inputRef}
          multiline
          nativeID={inputNativeId}
          aria-label={placeholder}
          placeholder={visiblePlaceholder}
          style={[styles.input, !onAttach && styles.leadingInput, { maxHeight: maxTextHeight + 2 * INPUT_PADDING }]}
          {...editor.inputProps}
        />
        <IconButton
          icon={CaseSensitive}
          iconSize={26}
          label={isToolbarVisible ? 'Hide formatting' : 'Show formatting'}
          color={isToolbarVisible ? 'primary' : 'textTertiary'}
          onPress={() => setIsToolbarVisible(!isToolbarVisible)}
        />
        <Pressable
          aria-label={isEditing ? 'Save changes' : 'Send'}
          disabled={!isSubmitEnabled}
          onPress={onSubmit}
          style={styles.submitButton}
        >
          <View style={[styles.submitCircle, isSubmitEnabled && styles.enabledSubmitCircle]}>
            <Icon icon={isEditing ? Check : ArrowUp} color={isSubmitEnabled ? 'onPrimary' : 'textPrimary'} />
          </View>
        </Pressable>
      </View>
      {isToolbarVisible && <FormattingToolbar state={editor.state} onEdit={applyEdit} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  capsule: {
    borderRadius: COMPOSER_MIN_HEIGHT / 2,
    borderCurve: 'continuous',
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
  inputRow: { flexDirection: 'row', alignItems: 'flex-end', padding: (COMPOSER_MIN_HEIGHT - sizes.touchTarget) / 2 },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
    // iOS gives a multiline input its own top padding unless paddingTop is set.
    paddingTop: INPUT_PADDING,
    paddingBottom: INPUT_PADDING,
  },
  leadingInput: { paddingLeft: spacing.lg },
  submitButton: { padding: (sizes.touchTarget - SUBMIT_CIRCLE_SIZE) / 2 },
  submitCircle: {
    width: SUBMIT_CIRCLE_SIZE,
    height: SUBMIT_CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.border,
  },
  enabledSubmitCircle: { backgroundColor: colors.primary },
}));
