import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { AGENT_CAPABILITIES } from '../../../components/agent-appearance';
import { toggleItem } from '../../../lib/toggle-item';
import { ListSection } from '../../../ui/list-section';
import { SwitchRow } from '../../../ui/switch';
import { FieldMessage } from '../../../ui/text-field';
import type { AgentFormValues } from './form-schemas';

export function CapabilitiesField({ control }: { control: Control<AgentFormValues> }): ReactNode {
  const { field, fieldState } = useController({ control, name: 'capabilities' });
  const { value: capabilities, onChange } = field;
  return (
    <>
      <ListSection title="What it does">
        {AGENT_CAPABILITIES.map(({ value, label, description, icon }) => (
          <SwitchRow
            key={value}
            icon={icon}
            tone="agent"
            title={label}
            subtitle={description}
            value={capabilities.includes(value)}
            onValueChange={() => onChange(toggleItem(capabilities, value))}
          />
        ))}
      </ListSection>
      <FieldMessage error={fieldState.error?.message} />
    </>
  );
}
