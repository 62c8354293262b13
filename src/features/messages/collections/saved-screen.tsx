import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import type { ReactNode } from 'react';

import { getSavedMessagesQuery } from '../../../api/messages/collection-queries';
import { SettingsHeader } from '../../../components/settings-header';
import { Screen } from '../../../ui/screen';
import { setSavedWithUndo } from '../actions/message-actions';
import { MessageCollection } from './message-collection';

export function SavedScreen(): ReactNode {
  const queryClient = useQueryClient();

  return (
    <Screen header={<SettingsHeader leading="menu" title="Saved" />}>
      <MessageCollection
        queryDefinition={getSavedMessagesQuery()}
        emptyState={{
          icon: Bookmark,
          title: 'Nothing saved yet',
          description: 'Press and hold a message, then choose Save. Only you see this list.',
          action: { label: 'Go to rooms', onPress: () => router.navigate('/') },
        }}
        getRemoveAction={({ id }) => ({
          icon: BookmarkX,
          label: 'Remove from Saved',
          onPress: () => setSavedWithUndo(queryClient, id, false),
        })}
      />
    </Screen>
  );
}
