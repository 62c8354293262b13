import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { acceptInvitation } from '../../api/auth/auth-requests';
import { IdentityFields, identitySchema } from '../../components/identity-fields';
import { useFormSubmission } from '../../components/use-form-submission';
import { newPasswordSchema, PASSWORD_HINT } from '../../lib/account-schemas';
import type { Server } from '../../store/server-store';
import { useSessionStore } from '../../store/session-store';
import type { InvitationPreview } from '../../types/accounts';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';
import { AuthScreen } from './auth-screen';
import { completeSignIn } from './complete-sign-in';
import { ServerCard } from './server-card';

const newAccountSchema = identitySchema.extend({ password: newPasswordSchema });

interface NewAccountFormProps {
  server: Server;
  code: string;
  invitation: InvitationPreview;
}

export function NewAccountForm({ server, code, invitation }: NewAccountFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(newAccountSchema),
    defaultValues: { displayName: '', username: invitation.username, password: '' },
  });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, {
    onSubmit: async (account) => completeSignIn(server, await acceptInvitation(server.url, { code, ...account })),
    fieldsByErrorCode: { username_taken: 'username' },
  });
  const isSignedIn = useSessionStore((state) => state.session !== null);
  useUnsavedChangesGuard(form.formState.isDirty && !isSignedIn);

  return (
    <AuthScreen
      hasBackButton
      title="Create your account"
      description={`${invitation.inviterName ?? 'Your team'} invited you. You'll sign in as ${invitation.email}.`}
      footer={<Button label="Join workspace" loading={isSubmitting} onPress={submitForm} />}
    >
      <ServerCard server={server} />
      <FormProvider {...form}>
        <IdentityFields onSubmitEditing={() => form.setFocus('password')} />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="password"
        label="Choose a password"
        hint={PASSWORD_HINT}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </AuthScreen>
  );
}
