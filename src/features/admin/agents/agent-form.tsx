import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { deleteAgent, saveAgent } from '../../../api/agents/agent-requests';
import { runAction } from '../../../components/run-action';
import { SettingsFormScreen } from '../../../components/settings-form-screen';
import { useFormSubmission } from '../../../components/use-form-submission';
import type { Agent } from '../../../types/agents';
import { FormTextField } from '../../../ui/form-text-field';
import { showToast } from '../../../ui/toast';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { CapabilitiesField } from './capabilities-field';
import { agentFormSchema, type AgentFormValues } from './form-schemas';
import { ModelField } from './model-field';

const NEW_AGENT: AgentFormValues = {
  name: '',
  description: '',
  systemPrompt: '',
  model: '',
  capabilities: ['summarise', 'answer', 'generate', 'automate'],
};

/** Edits `agent`, or creates an agent when it is undefined. */
export function AgentForm({ agent }: { agent?: Agent }): ReactNode {
  const queryClient = useQueryClient();
  const form = useForm<AgentFormValues>({ resolver: zodResolver(agentFormSchema), defaultValues: agent ?? NEW_AGENT });
  const { leaveScreen } = useUnsavedChangesGuard(form.formState.isDirty);
  const submission = useFormSubmission(form, {
    onSubmit: async (values) => {
      await saveAgent(queryClient, values, agent?.id);
      if (!agent) showToast('Agent created. Add it to a room in Room settings.');
      leaveScreen();
    },
  });

  async function confirmAndDeleteAgent({ id, name }: Agent): Promise<void> {
    const confirmation = {
      title: `Delete “${name}”?`,
      message: 'It leaves every room. Its answers stay.',
      confirmLabel: 'Delete',
    };
    if (await runAction(() => deleteAgent(queryClient, id), { confirmation, successMessage: 'Agent deleted' }))
      leaveScreen();
  }

  return (
    <SettingsFormScreen
      title={agent ? 'Agent' : 'New agent'}
      actions={agent && [{ icon: Trash, label: 'Delete agent', onPress: () => confirmAndDeleteAgent(agent) }]}
      submitLabel={agent ? 'Save' : 'Create agent'}
      {...submission}
    >
      <FormTextField control={form.control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField
        control={form.control}
        name="description"
        label="Description"
        placeholder="What members can ask it (optional)"
      />
      <FormTextField
        control={form.control}
        name="systemPrompt"
        label="Instructions"
        placeholder="Write in plain British English. Keep it short."
        hint="Sent to the model with every request."
        multiline
      />
      <ModelField form={form} />
      <CapabilitiesField control={form.control} />
    </SettingsFormScreen>
  );
}
