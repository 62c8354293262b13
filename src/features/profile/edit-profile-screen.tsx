import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { updateProfile } from '../../api/profile/profile-requests';
import { useCurrentUser } from '../../api/users/user-queries';
import { IdentityFields, identitySchema } from '../../components/identity-fields';
import { SettingsHeader } from '../../components/settings-header';
import { useFormSubmission } from '../../components/use-form-submission';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/screen';
import { useUnsavedChangesGuard } from '../../ui/use-unsaved-changes-guard';

export function EditProfileScreen(): ReactNode {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(identitySchema),
    values: { displayName: user?.displayName ?? '', username: user?.username ?? '' },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const { submitForm, isSubmitting, errorMessage } = useFormSubmission(form, {
    onSubmit: async (identity) => {
      await updateProfile(queryClient, identity);
      leaveScreen();
    },
    fieldsByErrorCode: { username_taken: 'username' },
  });

  return (
    <FormScreen
      header={<SettingsHeader leading="close" title="Name and username" />}
      footer={<Button label="Save" loading={isSubmitting} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <IdentityFields onSubmitEditing={submitForm} />
      </FormProvider>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
    </FormScreen>
  );
}
