import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { createRoom } from '../../../api/rooms/room-requests';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { MembersField } from './members-field';
import { RoomDetailsFields } from './room-details-fields';
import { newRoomSchema, type NewRoomValues, ROOM_FIELDS_BY_ERROR_CODE } from './room-form-schemas';
import { RoomTypeField } from './room-type-field';
import { TeamsField } from './teams-field';

const DEFAULT_VALUES: NewRoomValues = { type: 'channel', name: '', topic: '', memberIds: [], teamIds: [] };

export function NewRoomScreen(): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(newRoomSchema), defaultValues: DEFAULT_VALUES });
  const { isDirty, errors } = form.formState;
  const isCrossTeam = useWatch({ control: form.control, name: 'type' }) === 'crossTeam';
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const submission = useFormSubmission(form, {
    fieldsByErrorCode: ROOM_FIELDS_BY_ERROR_CODE,
    async onSubmit({ teamIds, ...values }) {
      const room = await createRoom(queryClient, isCrossTeam ? { ...values, teamIds } : values);
      leaveScreen(() => router.replace(`/rooms/${room.id}`));
    },
  });

  return (
    <SettingsFormScreen
      title="New room"
      submitLabel="Create room"
      {...submission}
      errorMessage={errors.teamIds?.message ?? submission.errorMessage}
    >
      <FormProvider {...form}>
        <RoomDetailsFields />
        <RoomTypeField />
        {isCrossTeam && <TeamsField />}
        <MembersField />
      </FormProvider>
    </SettingsFormScreen>
  );
}
