import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getModelProviderQuery } from '../../../api/agents/agent-queries';
import { FormLoader } from '../../../components/form-loader';
import { ModelForm } from './model-form';

export function ModelScreen(): ReactNode {
  const providerQuery = useQuery(getModelProviderQuery());
  return (
    <FormLoader title="Model" query={providerQuery}>
      {(provider) => <ModelForm provider={provider} />}
    </FormLoader>
  );
}
