import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bold from 'lucide-react-native/icons/bold';
import Code from 'lucide-react-native/icons/code';
import Italic from 'lucide-react-native/icons/italic';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme/metrics';
import { IconButton } from '../../ui/icon-button';
import { insertTrigger } from './completion';
import { insertLink, toggleCode, toggleDelimiter, toggleList } from './formatting';
import type { EditorState } from './text-edit';

const TOOLS: { icon: LucideIcon; label: string; edit: (state: EditorState) => EditorState }[] = [
  { icon: Bold, label: 'Bold', edit: (state) => toggleDelimiter(state, '**') },
  { icon: Italic, label: 'Italic', edit: (state) => toggleDelimiter(state, '_') },
  { icon: Code, label: 'Code', edit: toggleCode },
  { icon: List, label: 'Bulleted list', edit: (state) => toggleList(state, 'bulleted') },
  { icon: ListOrdered, label: 'Numbered list', edit: (state) => toggleList(state, 'numbered') },
  { icon: Link, label: 'Link', edit: insertLink },
  { icon: AtSign, label: 'Mention someone', edit: (state) => insertTrigger(state, '@') },
];

interface FormattingToolbarProps {
  state: EditorState;
  onEdit: (state: EditorState) => void;
}

export function FormattingToolbar({ state, onEdit }: FormattingToolbarProps): ReactNode {
  return (
    <ScrollView
      horizontal
      role="toolbar"
      aria-label="Formatting"
      keyboardShouldPersistTaps="always"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      {TOOLS.map(({ icon, label, edit }) => (
        <IconButton
          key={label}
          icon={icon}
          label={label}
          iconSize={20}
          color="textSecondary"
          onPress={() => onEdit(edit(state))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  toolbar: { marginHorizontal: spacing.xs, marginBottom: spacing.xxs },
  content: { flexGrow: 1, justifyContent: 'space-between' },
});
