import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { openDirectRoom } from '../../../api/rooms/room-requests';
import { useCurrentUser } from '../../../api/users/user-queries';
import { MemberPicker } from '../../../components/member-picker';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import { useCurrentUserId } from '../../../store/session-store';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { newDirectRoomSchema } from './room-form-schemas';

export function NewDirectRoomScreen(): ReactNode {
  const queryClient = useQueryClient();
  const currentUserId = useCurrentUserId();
  const isAdmin = useCurrentUser()?.role === 'admin';
  const form = useForm({
    resolver: zodResolver(newDirectRoomSchema),
    defaultValues: { otherUserIds: [] },
    mode: 'onChange',
  });
  const { field, fieldState } = useController({ control: form.control, name: 'otherUserIds' });
  const submission = useFormSubmission(form, {
    async onSubmit({ otherUserIds }) {
      const room = await openDirectRoom(queryClient, otherUserIds);
      router.replace(`/rooms/${room.id}`);
    },
  });

  return (
    <SettingsFormScreen
      title="New direct message"
      submitLabel="Open conversation"
      {...submission}
      errorMessage={fieldState.error?.message ?? submission.errorMessage}
    >
      <MemberPicker excludedIds={[currentUserId]} selectedIds={field.value} onChange={field.onChange} />
      {isAdmin && (
        <ListSection>
          <ListRow icon={UserPlus} title="Invite people" chevron onPress={() => router.push('/admin/invite')} />
        </ListSection>
      )}
    </SettingsFormScreen>
  );
}
