import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getInvitationPreviewQuery } from '../../api/auth/auth-queries';
import { useFormSubmission } from '../../components/use-form-submission';
import type { Server } from '../../store/server-store';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { AuthScreen } from './auth-screen';
import { ServerCard } from './server-card';

const LINK_CODE_PATTERN = /[#?&]code=([\w-]+)/;

const invitationCodeSchema = z.object({
  code: z
    .string()
    .trim()
    .overwrite((text) => LINK_CODE_PATTERN.exec(text)?.[1] ?? text)
    .min(1, 'Enter the code from your invitation'),
});

export function InvitationCodeForm({ server }: { server: Server }): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm({ resolver: zodResolver(invitationCodeSchema), defaultValues: { code: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, {
    onSubmit: async ({ code }) => {
      await queryClient.fetchQuery(getInvitationPreviewQuery(server.url, code));
      router.setParams({ code });
    },
    fieldsByErrorCode: { invalid_invitation: 'code' },
  });
  return (
    <AuthScreen
      hasBackButton
      title="Join your team"
      description="Enter your invitation's code, or paste its link."
      footer={<Button label="Continue" loading={isSubmitting} onPress={submitForm} />}
    >
      <ServerCard server={server} />
      <FormTextField
        control={form.control}
        name="code"
        label="Invitation code"
        placeholder="XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </AuthScreen>
  );
}
