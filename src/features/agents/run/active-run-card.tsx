import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

import { cancelRun } from '../../../api/agents/run-requests';
import { showErrorToast } from '../../../components/show-error-toast';
import { useStreamedText } from '../../../store/agent-progress-store';
import { estimateServerTime } from '../../../store/server-clock-store';
import { maxFontScales, typography } from '../../../theme/typography';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { CardHeading, formatRunTitle } from './card-heading';
import { formatStreamedText } from './format-streamed-text';
import type { NamedRun } from './use-latest-run';

const SECOND_MS = 1000;

/** Shows the last `lineCount` lines of the answer as it streams. */
export function ActiveRunCard({ run, lineCount }: { run: NamedRun; lineCount: number }): ReactNode {
  const queryClient = useQueryClient();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontScales.compact);
  const scrollRef = useRef<ScrollView>(null);
  const text = formatStreamedText(useStreamedText(run.id));
  const cancelMutation = useMutation({ mutationFn: () => cancelRun(queryClient, run), onError: showErrorToast });

  return (
    <Card>
      <CardHeading
        leading={<Spinner color="agent" />}
        title={formatRunTitle(run.agentName, text ? 'is writing…' : 'is reading…')}
        trailing={<ElapsedTime startTime={run.createdAt} />}
      />
      {text !== '' && (
        <ScrollView
          ref={scrollRef}
          nestedScrollEnabled
          showsVerticalScrollIndicator={false}
          onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
          style={{ maxHeight: Math.ceil(lineCount / fontScale) * fontScale * typography.body.lineHeight }}
        >
          <Text color="textSecondary" maxFontSizeMultiplier={maxFontScales.compact}>
            {text}
          </Text>
        </ScrollView>
      )}
      <Button
        label="Cancel"
        variant="neutral"
        size="small"
        loading={cancelMutation.isPending}
        onPress={cancelMutation.mutate}
      />
    </Card>
  );
}

function ElapsedTime({ startTime }: { startTime: string }): ReactNode {
  const [currentTime, setCurrentTime] = useState(estimateServerTime);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(estimateServerTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, []);

  const elapsedSeconds = Math.max(0, Math.round((currentTime - Date.parse(startTime)) / SECOND_MS));
  return (
    <Text
      variant="caption"
      color="textTertiary"
      maxFontSizeMultiplier={maxFontScales.compact}
    >{`${elapsedSeconds} s`}</Text>
  );
}
