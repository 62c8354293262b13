import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { TextButton } from '../../../ui/button';
import { FormTextField } from '../../../ui/form-text-field';
import { ListRow } from '../../../ui/list-row';
import { ListSection } from '../../../ui/list-section';
import type { ModelFormInput, ModelFormOutput } from './form-schemas';

/** The server never returns a saved key, so it shows as a mask until the admin replaces it. */
export function ApiKeyField({ control }: { control: Control<ModelFormInput, unknown, ModelFormOutput> }): ReactNode {
  const { value, onChange } = useController({ control, name: 'apiKey' }).field;
  if (value === undefined) {
    return (
      <ListSection title="API key" footer="Saved and encrypted. A new host needs the key again.">
        <ListRow
          icon={KeyRound}
          title="••••••••••••"
          control={<TextButton label="Replace" onPress={() => onChange('')} />}
        />
      </ListSection>
    );
  }
  return (
    <FormTextField
      control={control}
      name="apiKey"
      label="API key"
      icon={KeyRound}
      placeholder="Leave empty for none"
      autoComplete="off"
      secureTextEntry
    />
  );
}
