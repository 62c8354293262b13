import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getDeviceSessionsQuery } from '../../api/profile/profile-queries';
import { changePassword } from '../../api/profile/profile-requests';
import { SettingsFormScreen } from '../../components/settings-form-screen';
import { useFormSubmission } from '../../components/use-form-submission';
import { newPasswordSchema, PASSWORD_HINT } from '../../lib/account-schemas';
import { Footnote } from '../../ui/footnote';
import { FormTextField } from '../../ui/form-text-field';
import { showToast } from '../../ui/toast';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';

const resetPasswordSchema = z.object({ currentPassword: z.string(), newPassword: newPasswordSchema });
const changePasswordSchema = resetPasswordSchema.extend({
  currentPassword: z.string().min(1, 'Enter your current password'),
});

export function PasswordScreen(): ReactNode {
  const { data: sessions } = useQuery(getDeviceSessionsQuery());
  // Signing in by magic link is how a forgotten password is reset.
  const isReset = sessions?.find((session) => session.isCurrent)?.signInMethod === 'magicLink';
  const form = useForm({
    resolver: zodResolver(isReset ? resetPasswordSchema : changePasswordSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, {
    onSubmit: async ({ currentPassword, newPassword }) => {
      await changePassword(isReset ? { newPassword } : { currentPassword, newPassword });
      showToast('Password changed');
      leaveScreen();
    },
    fieldsByErrorCode: { incorrect_password: 'currentPassword' },
  });

  return (
    <SettingsFormScreen
      title="Password"
      submitLabel="Change password"
      notice={<Footnote text="Your other devices will be signed out" />}
      {...submission}
    >
      {!isReset && (
        <FormTextField
          control={form.control}
          name="currentPassword"
          label="Current password"
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      <FormTextField
        control={form.control}
        name="newPassword"
        label="New password"
        hint={PASSWORD_HINT}
        secureTextEntry
        autoComplete="new-password"
        returnKeyType="done"
        onSubmitEditing={submission.submitForm}
      />
    </SettingsFormScreen>
  );
}
