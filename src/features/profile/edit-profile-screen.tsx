import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { updateProfile } from '../../api/profile/profile-requests';
import { useCurrentUser } from '../../api/users/user-queries';
import { IdentityFields, identitySchema } from '../../components/identity-fields';
import { SettingsFormScreen } from '../../components/settings-form-screen';
import { useFormSubmission } from '../../components/use-form-submission';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';

export function EditProfileScreen(): ReactNode {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(identitySchema),
    values: { displayName: user?.displayName ?? '', username: user?.username ?? '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, {
    onSubmit: async (identity) => {
      await updateProfile(queryClient, identity);
      leaveScreen();
    },
    fieldsByErrorCode: { username_taken: 'username' },
  });

  return (
    <SettingsFormScreen title="Name and username" submitLabel="Save" {...submission}>
      <FormProvider {...form}>
        <IdentityFields onSubmitEditing={submission.submitForm} />
      </FormProvider>
    </SettingsFormScreen>
  );
}
