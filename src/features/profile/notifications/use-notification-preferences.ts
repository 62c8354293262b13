import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { getNotificationPreferencesQuery } from '../../../api/notifications/notification-queries';
import { updateNotificationPreferences } from '../../../api/notifications/notification-requests';
import { showErrorToast } from '../../../components/show-error-toast';
import type { NotificationPreferences } from '../../../types/notifications';

type PreferenceChanges = Partial<NotificationPreferences>;

interface EditablePreferences {
  /** Its data includes a change that is still being saved. */
  query: UseQueryResult<NotificationPreferences>;
  savePreferences(changes: PreferenceChanges): void;
}

export function useNotificationPreferences(): EditablePreferences {
  const queryClient = useQueryClient();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (changes: PreferenceChanges) => updateNotificationPreferences(queryClient, changes),
    onError: showErrorToast,
  });
  const query = useQuery({
    ...getNotificationPreferencesQuery(),
    select: (preferences) => (isPending ? { ...preferences, ...variables } : preferences),
  });
  return { query, savePreferences: mutate };
}
