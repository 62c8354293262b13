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

interface Tool {
  icon: LucideIcon;
  label: string;
  edit: (state: EditorState) => EditorState;
}

const FORMATTING_TOOLS: Tool[] = [
  { icon: Bold, label: 'Bold', edit: (state) => toggleDelimiter(state, '**') },
  { icon: Italic, label: 'Italic', edit: (state) => toggleDelimiter(state, '_') },
  { icon: Code, label: 'Code', edit: toggleCode },
  { icon: List, label: 'Bulleted list', edit: (state) => toggleList(state, 'bulleted') },
  { icon: ListOrdered, label: 'Numbered list', edit: (state) => toggleList(state, 'numbered') },
  { icon: Link, label: 'Link', edit: insertLink },
];
const MENTION_TOOL: Tool = { icon: AtSign, label: 'Mention someone', edit: (state) => insertTrigger(state, '@') };

interface FormattingToolbarProps {
  state: EditorState;
  canMention: boolean;
  onEdit: (state: EditorState) => void;
}

export function FormattingToolbar({ state, canMention, onEdit }: FormattingToolbarProps): ReactNode {
  const tools = canMention ? [...FORMATTING_TOOLS, MENTION_TOOL] : FORMATTING_TOOLS;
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
      {tools.map(({ icon, label, edit }) => (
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
