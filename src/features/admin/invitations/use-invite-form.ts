import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { createInvitations, type InvitationResults } from '../../../api/invitations/invitation-requests';
import { useFormSubmission } from '../../../components/use-form-submission';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { emailListSchema } from './email-list-schema';

const inviteSchema = z.object({ emails: emailListSchema, role: z.enum(['member', 'admin']) });

interface InviteForm extends InvitationResults {
  control: Control<z.input<typeof inviteSchema>, unknown, z.output<typeof inviteSchema>>;
  submitForm: () => Promise<void>;
  isSubmitting: boolean;
  /** Whether every address that was entered has been invited. */
  isComplete: boolean;
}

/** After a submission only the addresses that failed stay in the field, so that it can be submitted again. */
export function useInviteForm(): InviteForm {
  const queryClient = useQueryClient();
  const [results, setResults] = useState<InvitationResults>({ invitations: [], failures: [] });
  const form = useForm({ resolver: zodResolver(inviteSchema), defaultValues: { emails: '', role: 'member' as const } });
  const hasEmails = useWatch({ control: form.control, name: 'emails' }).trim() !== '';
  useUnsavedChangesGuard(hasEmails);

  const { submitForm, isSubmitting } = useFormSubmission(form, {
    onSubmit: async ({ emails, role }) => {
      Keyboard.dismiss();
      const { invitations, failures } = await createInvitations(queryClient, emails, role);
      const earlierInvitations = results.invitations.filter(({ email }) => !emails.includes(email));
      setResults({ invitations: [...invitations, ...earlierInvitations], failures });
      form.reset({ emails: failures.map(({ email }) => email).join('\n'), role });
    },
  });

  return {
    ...results,
    control: form.control,
    submitForm,
    isSubmitting,
    isComplete: results.invitations.length > 0 && !hasEmails,
  };
}
