import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode, type RefObject } from 'react';
import { useWindowDimensions, View, type TextInput as NativeTextInput, type TextStyle } from 'react-native';

import { createStyles } from '../../theme/create-styles';
import { floatingShadow, radii, sizes, spacing } from '../../theme/metrics';
import { maxFontScales, typography } from '../../theme/typography';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Pressable } from '../../ui/pressable';
import { TextInput } from '../../ui/text-input';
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
const SUBMIT_CIRCLE_SIZE = 36;
// Three buttons, and the capsule's margins and padding.
const WIDTH_BESIDE_INPUT = 3 * sizes.touchTarget + 36;
const AVERAGE_CHARACTER_WIDTH = 8.2;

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
  /** Returns the completions of the word before the caret. Without it, the toolbar offers no mention. */
  getSuggestions?: (word: string) => Suggestion[];
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  /** Adds the attach button. */
  onAttach?: () => void;
  /** Shown inside the capsule, above the input. */
  children?: ReactNode;
}

/** Centers one line of text beside the buttons, and limits the input to a whole number of lines. */
function calculateInputSize(windowHeight: number, fontScale: number): TextStyle {
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, maxFontScales.content);
  const padding = Math.max(0, (sizes.touchTarget - lineHeight) / 2);
  const lineCount = Math.min(MAX_LINE_COUNT, Math.floor((windowHeight * MAX_WINDOW_FRACTION) / lineHeight));
  // iOS gives a multiline input its own top padding unless paddingTop is set.
  return { paddingTop: padding, paddingBottom: padding, maxHeight: lineCount * lineHeight + 2 * padding };
}

/** Keeps only the verb of a placeholder that would wrap, such as "Reply" of "Reply in thread". */
function shortenPlaceholder(placeholder: string, windowWidth: number, fontScale: number): string {
  const textWidth = placeholder.length * AVERAGE_CHARACTER_WIDTH * fontScale;
  return textWidth <= windowWidth - WIDTH_BESIDE_INPUT ? placeholder : placeholder.replace(/ .*/, '');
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
  const { width: windowWidth, height: windowHeight, fontScale } = useWindowDimensions();
  const editor = useEditor(value, onChangeText);
  const [isToolbarVisible, setIsToolbarVisible] = useState(false);

  const remainingCount = maxLength - [...value.trim()].length;
  const isSubmitEnabled = canSubmit && remainingCount >= 0;

  function applyEdit(state: EditorState): void {
    editor.applyEdit(state);
    inputRef.current?.focus();
  }

  return (
    <View style={styles.capsule}>
      <SuggestionList
        suggestions={getSuggestions?.(getWordBeforeCaret(editor.state)) ?? []}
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
          placeholder={shortenPlaceholder(placeholder, windowWidth, fontScale)}
          style={[styles.input, !onAttach && styles.leadingInput, calculateInputSize(windowHeight, fontScale)]}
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
      {isToolbarVisible && (
        <FormattingToolbar state={editor.state} canMention={Boolean(getSuggestions)} onEdit={applyEdit} />
      )}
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
  input: { flex: 1, minHeight: sizes.touchTarget, paddingLeft: spacing.xs },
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
