import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { updateRoom } from '../../../api/rooms/room-requests';
import { FormLoader } from '../../../components/form-loader';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import { useRoom } from '../../../sync/rooms/use-rooms';
import type { Room } from '../../../types/rooms';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { RoomDetailsFields } from './room-details-fields';
import { ROOM_FIELDS_BY_ERROR_CODE, roomDetailsSchema } from './room-form-schemas';

const TITLE = 'Edit room';

export function EditRoomScreen(): ReactNode {
  const { roomId } = useLocalSearchParams<{ roomId: string }>();
  const roomQuery = useRoom(roomId);
  return (
    <FormLoader title={TITLE} query={roomQuery} notFoundTitle="This room was deleted">
      {(room) => <EditRoomForm room={room} />}
    </FormLoader>
  );
}

function EditRoomForm({ room }: { room: Room }): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(roomDetailsSchema),
    defaultValues: { name: room.name ?? '', topic: room.topic ?? '' },
  });
  const { isDirty, dirtyFields } = form.formState;
  const { leaveScreen } = useUnsavedChangesGuard(isDirty);
  const submission = useFormSubmission(form, {
    fieldsByErrorCode: ROOM_FIELDS_BY_ERROR_CODE,
    async onSubmit({ name, topic }) {
      // An untouched field is left out, so that it does not overwrite another owner's edit.
      await updateRoom(queryClient, room.id, {
        ...(dirtyFields.name && { name }),
        ...(dirtyFields.topic && { topic }),
      });
      leaveScreen();
    },
  });

  return (
    <SettingsFormScreen title={TITLE} submitLabel="Save" {...submission}>
      <FormProvider {...form}>
        <RoomDetailsFields />
      </FormProvider>
    </SettingsFormScreen>
  );
}
