import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RichText } from '../../../components/rich-text/rich-text';
import { formatCount } from '../../../lib/format-count';
import { useCurrentUserId } from '../../../store/session-store';
import { spacing } from '../../../theme/metrics';
import type { AgentAnswer } from '../../../types/agents';
import type { Message } from '../../../types/messages';
import { Text } from '../../../ui/text';
import { PromptQuote } from '../prompt-quote';
import { ProposalChecklist } from './proposal-checklist';
import { ProposalSummary } from './proposal-summary';
import { SourcesButton } from './sources-button';

interface AnswerContentProps {
  message: Message;
  answer: AgentAnswer;
  canWrite: boolean;
  onLongPress?: () => void;
}

/** The inside of an agent's message: the question, the answer, its proposal, and where it comes from. */
export function AnswerContent({ message, answer, canWrite, onLongPress }: AnswerContentProps): ReactNode {
  const { prompt, proposal, requestedBy, requesterName, messageCount } = answer;
  const canApply = useCurrentUserId() === requestedBy && canWrite && !proposal?.appliedAt;

  return (
    <>
      <PromptQuote prompt={prompt} />
      <RichText body={message.body} onLongPress={onLongPress} />
      {/* The key resets the selection when the feed recycles this row. */}
      {proposal && canApply && <ProposalChecklist key={message.id} message={message} proposal={proposal} />}
      {proposal && !canApply && <ProposalSummary proposal={proposal} requesterName={requesterName} />}
      <View style={styles.footer}>
        <Text variant="caption" color="textTertiary" style={styles.attribution}>
          {`Asked by ${requesterName} · based on ${formatCount(messageCount, 'message')}`}
        </Text>
        <SourcesButton body={message.body} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  // With large text, the minimum width moves the button to a line of its own.
  attribution: { flex: 1, minWidth: '70%' },
});
