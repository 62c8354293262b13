import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import Server from 'lucide-react-native/icons/server';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { deleteModelProvider, saveModelProvider } from '../../../api/agents/agent-requests';
import { runAction } from '../../../components/run-action';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import type { ModelProvider } from '../../../types/agents';
import { FormTextField } from '../../../ui/form-text-field';
import { showToast } from '../../../ui/toast';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { ApiKeyField } from './api-key-field';
import { ConnectionTest } from './connection-test';
import { modelFormSchema } from './form-schemas';

const DISCONNECT_OPTIONS = {
  confirmation: {
    title: 'Disconnect this model?',
    message: "Its address and key are removed. Agents can't answer until you connect one again.",
    confirmLabel: 'Disconnect',
  },
  successMessage: 'Model disconnected',
};

export function ModelForm({ provider }: { provider: ModelProvider }): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm({
    resolver: zodResolver(modelFormSchema),
    defaultValues: {
      baseUrl: provider.baseUrl ?? '',
      apiKey: provider.hasApiKey ? undefined : '',
      maxContextTokens: String(provider.maxContextTokens),
    },
  });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, {
    onSubmit: async (values) => {
      await saveModelProvider(queryClient, values);
      showToast('Model saved');
      leaveScreen();
    },
  });

  async function confirmAndDisconnectModel(): Promise<void> {
    if (await runAction(() => deleteModelProvider(queryClient), DISCONNECT_OPTIONS)) leaveScreen();
  }

  const actions = provider.baseUrl
    ? [{ icon: Unplug, label: 'Disconnect model', onPress: confirmAndDisconnectModel }]
    : [];
  return (
    <SettingsFormScreen
      title="Model"
      subtitle="Ollama, llama.cpp or vLLM"
      actions={actions}
      submitLabel="Save"
      {...submission}
    >
      <FormTextField
        control={form.control}
        name="baseUrl"
        label="Address"
        icon={Server}
        placeholder="http://localhost:11434/v1"
        hint="Your Roomstead server sends messages here when someone asks an agent. Members can see this host."
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <ApiKeyField control={form.control} />
      <FormTextField
        control={form.control}
        name="maxContextTokens"
        label="Context size"
        hint="In tokens, as set on the model server. Older messages that don't fit are left out."
        keyboardType="number-pad"
      />
      <ConnectionTest form={form} />
    </SettingsFormScreen>
  );
}
