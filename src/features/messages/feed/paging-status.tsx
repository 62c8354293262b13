import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';

import type { MessageList } from '../../../sync/messages/use-messages';
import { createStyles } from '../../../theme/create-styles';
import { floatingShadow, radii, spacing } from '../../../theme/metrics';
import { Banner } from '../../../ui/banner';
import { Spinner } from '../../../ui/spinner';

/** The progress or failure of loading more messages. It is outside the list, whose rows it would otherwise move. */
export function PagingStatus({
  messageList: { query, loadOlder, loadNewer },
}: {
  messageList: MessageList;
}): ReactNode {
  const styles = useStyles();

  function renderFailure(message: string, onRetry: () => void): ReactNode {
    return <Banner message={message} action={{ label: 'Retry', onPress: onRetry }} style={styles.banner} />;
  }

  if (query.isFetchingNextPage) return <Spinner style={[styles.spinner, { top: spacing.sm }]} />;
  if (query.isFetchingPreviousPage) return <Spinner style={[styles.spinner, { bottom: spacing.sm }]} />;
  if (query.isFetchNextPageError) return renderFailure("Couldn't load older messages", loadOlder);
  if (query.isFetchPreviousPageError) return renderFailure("Couldn't load newer messages", loadNewer);
  if (query.data) return null;
  if (query.error) return renderFailure("Couldn't load this conversation", () => query.refetch());
  return (
    <Banner
      tone="neutral"
      icon={CloudOff}
      message="Other messages will load when you're online."
      style={styles.banner}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: { marginHorizontal: spacing.page, marginBottom: spacing.sm },
  spinner: {
    position: 'absolute',
    alignSelf: 'center',
    padding: spacing.sm,
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));
