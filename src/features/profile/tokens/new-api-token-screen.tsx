import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { createApiToken } from '../../../api/api-tokens/api-token-requests';
import { revealSecrets } from '../../../components/secrets/revealed-secrets';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import { nameSchema } from '../../../lib/account-schemas';
import { FormTextField } from '../../../ui/form-text-field';
import { ListSection } from '../../../ui/list-section';
import { SelectableRow } from '../../../ui/selectable-row';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { TOKEN_SCOPES, TOKENS_ROUTE } from './token-scopes';

const tokenFormSchema = z.object({ name: nameSchema, scope: z.enum(['read', 'write']) });

export function NewApiTokenScreen(): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm<z.infer<typeof tokenFormSchema>>({
    resolver: zodResolver(tokenFormSchema),
    defaultValues: { name: '', scope: 'read' },
  });
  const { field: scopeField } = useController({ control: form.control, name: 'scope' });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, {
    onSubmit: async (values) => {
      const { token } = await createApiToken(queryClient, values);
      revealSecrets(TOKENS_ROUTE, [{ label: 'Token', value: token }]);
      leaveScreen(() => router.dismissTo(TOKENS_ROUTE));
    },
  });

  return (
    <SettingsFormScreen title="New token" submitLabel="Create token" {...submission}>
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        hint="What will use it, like “Editor on my laptop”"
        returnKeyType="done"
      />
      <ListSection title="Access" footer="No token can change your account or the workspace's settings.">
        {tokenFormSchema.shape.scope.options.map((scope) => (
          <SelectableRow
            key={scope}
            {...TOKEN_SCOPES[scope]}
            selected={scopeField.value === scope}
            onPress={() => scopeField.onChange(scope)}
          />
        ))}
      </ListSection>
    </SettingsFormScreen>
  );
}
