import { useMutation, useQueryClient } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { startRun } from '../../../api/agents/run-requests';
import { showErrorToast } from '../../../components/show-error-toast';
import { maxFontScales } from '../../../theme/typography';
import type { AgentFailureReason, AgentRun } from '../../../types/agents';
import { Button, ButtonRow } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Icon } from '../../../ui/icon';
import { Text } from '../../../ui/text';
import { PromptQuote } from '../prompt-quote';
import { CardHeading } from './card-heading';
import { dismissRun } from './use-latest-run';

const FAILURE_DESCRIPTIONS: Record<AgentFailureReason, string> = {
  timeout: 'The model took too long, or is switched off.',
  unreachable: "The model can't be reached.",
  unauthorized: 'The model refused its key. A workspace admin can update it.',
  notFound: "This agent's model wasn't found. A workspace admin can choose another.",
  contextExceeded: 'That was too much for the model. Shorten it, or ask a workspace admin to check the context size.',
  emptyAnswer: 'The model sent an empty answer.',
  modelError: 'The model had a problem.',
  sourceDeleted: 'A message was deleted while it was writing, so nothing was posted.',
};

export function FailedRunCard({ run }: { run: AgentRun }): ReactNode {
  const queryClient = useQueryClient();
  const retryMutation = useMutation({ mutationFn: () => startRun(queryClient, run), onError: showErrorToast });

  return (
    <Card>
      <CardHeading leading={<Icon icon={CircleAlert} color="danger" />} title="Agent didn't respond" />
      <Text variant="subhead" color="textSecondary" maxFontSizeMultiplier={maxFontScales.compact}>
        {run.failureReason && FAILURE_DESCRIPTIONS[run.failureReason]}
      </Text>
      <PromptQuote prompt={run.prompt} selectable maxFontSizeMultiplier={maxFontScales.compact} />
      <ButtonRow>
        <Button label="Dismiss" variant="neutral" size="small" onPress={() => dismissRun(run)} />
        <Button
          label="Retry"
          variant="tonal"
          size="small"
          loading={retryMutation.isPending}
          onPress={retryMutation.mutate}
        />
      </ButtonRow>
    </Card>
  );
}
