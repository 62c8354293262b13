import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { createWebhook, updateWebhook } from '../../../api/webhooks/webhook-requests';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import type { Webhook, WebhookDirection } from '../../../types/integrations';
import { Banner } from '../../../ui/banner';
import { FormTextField } from '../../../ui/form-text-field';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { INTEGRATIONS_ROUTE } from '../integration-routes';
import { useWebhookRoom } from './use-webhook-room';
import { revealWebhookSecrets } from './webhook-actions';
import { EventsField, RoomField } from './webhook-fields';
import { WEBHOOK_FORM_SCHEMAS, type WebhookFormValues } from './webhook-form-schema';

/** Edits `webhook`, or creates a webhook when it is undefined. */
export function WebhookForm({ direction, webhook }: { direction: WebhookDirection; webhook?: Webhook }): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm<WebhookFormValues>({
    resolver: zodResolver(WEBHOOK_FORM_SCHEMAS[direction]),
    defaultValues: {
      name: webhook?.name ?? '',
      roomId: webhook ? null : '',
      targetUrl: webhook?.targetUrl ?? '',
      events: webhook?.events ?? [],
    },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);

  async function saveWebhook({ roomId, name, ...targetFields }: WebhookFormValues): Promise<void> {
    const fields = direction === 'out' ? { name, ...targetFields } : { name };
    if (webhook) {
      await updateWebhook(queryClient, webhook.id, fields);
      leaveScreen();
    } else if (roomId) {
      revealWebhookSecrets(INTEGRATIONS_ROUTE, await createWebhook(queryClient, { ...fields, direction, roomId }));
      leaveScreen(() => router.dismissTo(INTEGRATIONS_ROUTE));
    }
  }

  const submission = useFormSubmission(form, {
    onSubmit: saveWebhook,
    fieldsByErrorCode: {
      invalid_target: 'targetUrl',
      private_target: 'targetUrl',
      target_has_credentials: 'targetUrl',
    },
  });

  return (
    <SettingsFormScreen
      title={webhook ? 'Edit webhook' : 'New webhook'}
      subtitle={direction === 'in' ? 'Incoming' : 'Outgoing'}
      submitLabel={webhook ? 'Save' : 'Create webhook'}
      {...submission}
    >
      {webhook?.direction === 'out' && webhook.isAttached && <ProtectedRoomBanner roomId={webhook.roomId} />}
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint={direction === 'in' ? 'Its messages are posted under this name' : 'Members see it in Room settings'}
        returnKeyType="done"
      />
      {!webhook && <RoomField control={form.control} />}
      {direction === 'out' && (
        <>
          <FormTextField
            control={form.control}
            name="targetUrl"
            label="Target URL"
            placeholder="https://example.com/hook"
            hint="Each event is sent here as signed JSON"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            returnKeyType="done"
          />
          <EventsField control={form.control} />
        </>
      )}
    </SettingsFormScreen>
  );
}

function ProtectedRoomBanner({ roomId }: Pick<Webhook, 'roomId'>): ReactNode {
  const { isRoomProtected } = useWebhookRoom(roomId);
  if (!isRoomProtected) return null;
  return (
    <Banner message="Changing the target or the events removes it from its private room until an owner adds it again." />
  );
}
