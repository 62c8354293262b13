import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cpu from 'lucide-react-native/icons/cpu';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import { useEffect, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { testModelProvider } from '../../../api/agents/agent-requests';
import { getErrorMessage } from '../../../api/error-messages';
import type { AgentFailureReason, ModelConnectionTest } from '../../../types/agents';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Footnote } from '../../../ui/footnote';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { modelFormSchema, type ModelFormInput, type ModelFormOutput } from './form-schemas';

const DEFAULT_FAILURE_MESSAGE = "The model didn't answer. Check the model server's log.";
const FAILURE_MESSAGES: Partial<Record<AgentFailureReason, string>> = {
  unreachable:
    "Your Roomstead server can't reach that address. Check the host and port, and that the model is running.",
  unauthorized: 'The model server refused the API key.',
  notFound: 'No model was found at that address. It usually ends in /v1.',
  emptyAnswer: 'That server has no models yet. Add one there, then test again.',
  timeout: 'The model took too long to load. Try a smaller one.',
};

/** Tests the form's current values, whether or not they are saved. */
export function ConnectionTest({ form }: { form: UseFormReturn<ModelFormInput, unknown, ModelFormOutput> }): ReactNode {
  const { mutate, reset, data: result, error, isPending } = useMutation({ mutationFn: testModelProvider });
  const [baseUrl, apiKey] = useWatch({ control: form.control, name: ['baseUrl', 'apiKey'] });
  useEffect(() => reset(), [baseUrl, apiKey, reset]);

  async function startTest(): Promise<void> {
    if (!(await form.trigger())) return;
    Keyboard.dismiss();
    mutate(modelFormSchema.parse(form.getValues()));
  }

  return (
    <>
      <Button label="Test connection" icon={PlugZap} variant="tonal" loading={isPending} onPress={startTest} />
      {isPending && <Footnote text="Loading a model can take a few minutes." />}
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {result && <TestResult result={result} />}
    </>
  );
}

function TestResult({
  result: { models, respondingModel, failureReason },
}: {
  result: ModelConnectionTest;
}): ReactNode {
  return (
    <>
      {failureReason ? (
        <Banner tone="danger" message={FAILURE_MESSAGES[failureReason] ?? DEFAULT_FAILURE_MESSAGE} />
      ) : (
        <Banner tone="success" icon={CircleCheck} message={`It works: ${respondingModel} answered.`} />
      )}
      {models.length > 0 && (
        <ListSection title="Models on this server">
          {models.map((model) => (
            <ListRow key={model} icon={Cpu} tone="agent" title={model} />
          ))}
        </ListSection>
      )}
    </>
  );
}
