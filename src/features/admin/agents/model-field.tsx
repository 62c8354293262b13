import { useQuery } from '@tanstack/react-query';
import Cpu from 'lucide-react-native/icons/cpu';
import { useEffect, type ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';

import { getModelsQuery } from '../../../api/agents/agent-queries';
import { FormTextField } from '../../../ui/form-text-field';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import { showOptionSheet } from '../../../ui/option-sheet';
import { Spinner } from '../../../ui/spinner';
import { FieldMessage } from '../../../ui/text-field';
import type { AgentFormValues } from './form-schemas';

/** Picks one of the model server's models, or takes a typed name if the server lists none. */
export function ModelField({
  form: { control, getValues, resetField },
}: {
  form: UseFormReturn<AgentFormValues>;
}): ReactNode {
  const { data: models = [], isLoading } = useQuery(getModelsQuery());
  const { field, fieldState } = useController({ control, name: 'model' });
  const { value: selectedValue, onChange } = field;

  const [defaultValue] = models;
  useEffect(() => {
    if (defaultValue && getValues('model') === '') resetField('model', { defaultValue });
  }, [defaultValue, getValues, resetField]);

  async function pickModel(): Promise<void> {
    const options = models.map((model) => ({ value: model, label: model }));
    onChange((await showOptionSheet({ title: 'Model', options, selectedValue })) ?? selectedValue);
  }

  if (!isLoading && models.length === 0) {
    const hint = "The list of models isn't available, so type the name.";
    return (
      <FormTextField
        control={control}
        name="model"
        label="Model"
        hint={hint}
        autoCapitalize="none"
        autoCorrect={false}
      />
    );
  }
  const isMissing = !isLoading && selectedValue !== '' && !models.includes(selectedValue);
  return (
    <>
      <ListSection title="Model">
        <ListRow
          icon={Cpu}
          tone="agent"
          title={selectedValue || 'Looking for models…'}
          indicator={<Spinner />}
          chevron={!isLoading}
          onPress={isLoading ? undefined : pickModel}
        />
      </ListSection>
      <FieldMessage error={isMissing ? "The model server doesn't list this model" : fieldState.error?.message} />
    </>
  );
}
