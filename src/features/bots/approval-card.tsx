import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getApprovalQuery } from '../../api/bots/approval-queries';
import { decideApproval } from '../../api/bots/approval-requests';
import { RichText } from '../../components/rich-text/rich-text';
import { runAction } from '../../components/run-action';
import { useUserNames } from '../../components/use-user-names';
import { formatListTimestamp, formatRelativeTime } from '../../lib/format-date';
import { formatNames } from '../../lib/format-names';
import { truncateText } from '../../lib/truncate-text';
import { useIsOffline } from '../../store/connection-store';
import { useCurrentUserId } from '../../store/session-store';
import { radii, sizes, spacing } from '../../theme/metrics';
import type { Approval } from '../../types/bots';
import type { Message } from '../../types/messages';
import { Banner } from '../../ui/banner';
import { Button, ButtonRow } from '../../ui/button';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { Text } from '../../ui/text';

const MAX_HEADLINE_LENGTH = 80;

interface ApprovalCardProps {
  message: Message;
  approvalId: string;
  /** The user is a member and the room is not archived. */
  canWrite: boolean;
  onLongPress: () => void;
}

/** The content of a bot's message that requests an approval. A status is as high as the buttons that it replaces. */
export function ApprovalCard({ message, approvalId, canWrite, onLongPress }: ApprovalCardProps): ReactNode {
  const userId = useCurrentUserId();
  const getUserName = useUserNames();
  const { data: approval, error, isPaused, refetch } = useQuery(getApprovalQuery(message.roomId, approvalId));

  function describeRequest({ requestedBy, state, expiresAt, escalatedAt }: Approval): string {
    const requester = `Requested by ${requestedBy ? getUserName(requestedBy) : message.senderName}`;
    if (state !== 'pending') return requester;
    return `${requester}${escalatedAt ? ' · escalated' : ''} · expires ${formatRelativeTime(expiresAt)}`;
  }

  function renderFooter(): ReactNode {
    if (approval?.state === 'pending' && canWrite && listDeciderIds(approval).includes(userId)) {
      return <DecisionButtons approvalId={approvalId} requestText={message.plainText} />;
    }
    if (approval) return <ApprovalStatus approval={approval} />;
    if (isPaused) return <StatusBanner icon={CloudOff} message="This will load when you're back online" />;
    if (error)
      return (
        <StatusBanner message="Couldn't load this request" action={{ label: 'Retry', onPress: () => refetch() }} />
      );
    return (
      <Skeleton>
        <SkeletonBlock height={sizes.touchTarget} radius={radii.capsule} />
      </Skeleton>
    );
  }

  return (
    <>
      <View>
        <RichText
          body={message.body}
          paragraphVariant={message.plainText.length > MAX_HEADLINE_LENGTH ? 'body' : 'headline'}
          onLongPress={onLongPress}
        />
        <Text variant="subhead" color="textTertiary">
          {approval ? describeRequest(approval) : 'Request for approval'}
        </Text>
      </View>
      {/* The key resets the buttons' state when the list recycles this row. */}
      <View key={approvalId} style={styles.footer}>
        {renderFooter()}
      </View>
    </>
  );
}

function listDeciderIds({ approverIds, requestedBy }: Approval): string[] {
  return approverIds.filter((userId) => userId !== requestedBy);
}

function DecisionButtons({ approvalId, requestText }: { approvalId: string; requestText: string }): ReactNode {
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const { mutateAsync, isPending, variables } = useMutation({
    mutationFn: (state: 'approved' | 'rejected') => decideApproval(queryClient, approvalId, state),
  });
  const pendingState = isPending ? variables : undefined;
  const confirmation = {
    title: `Reject “${truncateText(requestText, 60)}”?`,
    message: "A decision can't be changed.",
    confirmLabel: 'Reject',
  };

  if (isOffline) return <StatusBanner icon={CloudOff} message="Deciding needs a connection" />;
  return (
    <ButtonRow>
      <Button
        label="Reject"
        variant="neutral"
        size="small"
        loading={pendingState === 'rejected'}
        disabled={pendingState === 'approved'}
        onPress={() => runAction(() => mutateAsync('rejected'), { confirmation })}
      />
      <Button
        label="Approve"
        size="small"
        loading={pendingState === 'approved'}
        disabled={pendingState === 'rejected'}
        onPress={() => runAction(() => mutateAsync('approved'))}
      />
    </ButtonRow>
  );
}

function ApprovalStatus({ approval }: { approval: Approval }): ReactNode {
  const getUserName = useUserNames();
  const { state, decidedBy, decidedAt, withdrawnAt } = approval;

  if (decidedBy && decidedAt) {
    const attribution = `by ${getUserName(decidedBy)} · ${formatListTimestamp(decidedAt)}`;
    if (state === 'approved')
      return <StatusBanner tone="success" icon={CircleCheck} message={`Approved ${attribution}`} />;
    return <StatusBanner tone="danger" icon={CircleX} message={`Rejected ${attribution}`} />;
  }
  if (withdrawnAt) return <StatusBanner icon={Ban} message="Request withdrawn" />;
  if (state === 'expired') return <StatusBanner icon={TimerOff} message="Expired without a decision" />;

  const deciderNames = formatNames(listDeciderIds(approval).map(getUserName), 'or');
  if (!deciderNames)
    return <StatusBanner tone="warning" message="Needs another approver: no one approves their own request" />;
  return <StatusBanner tone="warning" icon={Hourglass} message={`Waiting for ${deciderNames}`} />;
}

function StatusBanner(bannerProps: ComponentProps<typeof Banner>): ReactNode {
  return <Banner tone="neutral" isAnnounced={false} style={styles.status} {...bannerProps} />;
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xxs },
  status: { minHeight: sizes.touchTarget, alignContent: 'center', borderRadius: radii.taskCard },
});
