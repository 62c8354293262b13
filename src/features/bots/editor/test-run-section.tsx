import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRoomTitles } from '../../../components/automations/use-room-titles';
import { MessagePreviewRow } from '../../../components/message-preview-row';
import { useUserNames } from '../../../components/use-user-names';
import { formatCount } from '../../../lib/format-count';
import { formatNames } from '../../../lib/format-names';
import { spacing } from '../../../theme/metrics';
import type { BotAction, BotDefinition, BotTestRun } from '../../../types/bots';
import { useAnnouncement } from '../../../ui/announce';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { ListSection, SectionHeader } from '../../../ui/list-section';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import type { TestRunController } from './use-test-run';

const SAMPLE_LABELS = {
  messageMatched: 'Sample message',
  taskStageChanged: 'Sample task title',
  fileUploaded: 'Sample file name',
  webhookReceived: 'Sample text or JSON payload',
};

interface TestRunSectionProps {
  definition: BotDefinition;
  testRun: TestRunController;
  /** Called when a result or an error has appeared, which may be below the visible area. */
  onOutcomeLayout: (sectionY: number) => void;
}

export function TestRunSection({ definition, testRun, onOutcomeLayout }: TestRunSectionProps): ReactNode {
  const { kind } = definition.trigger;
  const { result, errorMessage } = testRun;
  const matchedMessages = result?.recentMatches?.messages ?? [];

  return (
    <View
      style={styles.section}
      onLayout={(event) => (result || errorMessage) && onOutcomeLayout(event.nativeEvent.layout.y)}
    >
      <View>
        <SectionHeader title="Test run" />
        <Card>
          {kind !== 'schedule' && (
            <TextField
              onSurface
              hideLabel
              label={SAMPLE_LABELS[kind]}
              placeholder={SAMPLE_LABELS[kind]}
              value={testRun.sampleText}
              autoCapitalize="none"
              returnKeyType="go"
              onChangeText={testRun.setSampleText}
              onSubmitEditing={testRun.startTestRun}
            />
          )}
          {errorMessage && <OutcomeLine text={errorMessage} />}
          {result && <ResultLines definition={definition} result={result} />}
          <Text variant="caption" color="textTertiary">
            {result
              ? `${describeRecentMatches(result)}Nothing was posted.`
              : 'Shows what the bot would do, and posts nothing.'}
          </Text>
        </Card>
      </View>
      {matchedMessages.length > 0 && (
        <ListSection title="Latest matches">
          {matchedMessages.map((message) => (
            <MessagePreviewRow key={message.id} message={message}>
              {message.plainText}
            </MessagePreviewRow>
          ))}
        </ListSection>
      )}
    </View>
  );
}

function describeRecentMatches({ recentMatches }: BotTestRun): string {
  if (!recentMatches) return '';
  const { matchCount, scannedCount, isComplete } = recentMatches;
  if (!isComplete) return `Matches ${matchCount} of the latest ${formatCount(scannedCount, 'message')}. `;
  return `Matches ${matchCount > 0 ? formatCount(matchCount, 'message') : 'no messages'} from the past 30 days. `;
}

function ResultLines({ definition, result }: { definition: BotDefinition; result: BotTestRun }): ReactNode {
  const getRoomTitle = useRoomTitles();
  const getUserName = useUserNames();

  function describeEffect(action: BotAction, text?: string): string {
    switch (action.kind) {
      case 'postMessage':
        return `Would post “${text}”`;
      case 'routeToRoom':
        return `Would copy ${definition.trigger.kind === 'messageMatched' ? 'the message' : 'it'} to ${getRoomTitle(action.roomId)}`;
      case 'createTask':
        return `Would create “${text}”`;
      case 'requestApproval':
        return `Would ask ${formatNames(action.approverIds.map(getUserName), 'or')} to approve “${text}”`;
      case 'runAgent':
        return `Would ask the agent “${text}”`;
    }
  }

  if (!result.isTriggered) return <OutcomeLine text="This sample doesn't match, so nothing would happen" />;
  return definition.actions.map((action, index) => (
    <OutcomeLine key={index} isSuccess text={describeEffect(action, result.actionTexts[index])} />
  ));
}

function OutcomeLine({ text, isSuccess }: { text: string; isSuccess?: boolean }): ReactNode {
  useAnnouncement(text);
  return (
    <View style={styles.line}>
      <Icon icon={isSuccess ? Check : X} size={18} color={isSuccess ? 'success' : 'danger'} />
      <Text variant="subhead" numberOfLines={6} style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  line: { flexDirection: 'row', gap: spacing.sm },
  lineText: { flex: 1 },
});
