import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { updateProfile } from '../../api/profile/profile-requests';
import { useUserQuery } from '../../api/users/user-queries';
import { FormLoader } from '../../components/form-loader';
import { IdentityFields, identitySchema } from '../../components/identity-fields';
import { SettingsFormScreen } from '../../components/settings-form-screen';
import { useFormSubmission } from '../../components/use-form-submission';
import { useCurrentUserId } from '../../store/session-store';
import type { User } from '../../types/users';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';

const TITLE = 'Name and username';

export function EditProfileScreen(): ReactNode {
  return (
    <FormLoader title={TITLE} query={useUserQuery(useCurrentUserId())}>
      {(user) => <ProfileForm user={user} />}
    </FormLoader>
  );
}

function ProfileForm({ user }: { user: User }): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(identitySchema),
    values: { displayName: user.displayName, username: user.username },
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
    <SettingsFormScreen title={TITLE} submitLabel="Save" {...submission}>
      <FormProvider {...form}>
        <IdentityFields onSubmitEditing={submission.submitForm} />
      </FormProvider>
    </SettingsFormScreen>
  );
}
