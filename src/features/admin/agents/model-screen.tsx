import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getModelProviderQuery } from '../../../api/agents/agent-queries';
import { QueryState } from '../../../components/query-state';
import { Header } from '../../../ui/header';
import { ScrollScreen } from '../../../ui/screen';
import { ModelForm } from './model-form';

export function ModelScreen(): ReactNode {
  const providerQuery = useQuery(getModelProviderQuery());
  if (providerQuery.data) return <ModelForm provider={providerQuery.data} />;
  return (
    <ScrollScreen header={<Header leading="close" title="Model" />}>
      <QueryState query={providerQuery}>{() => null}</QueryState>
    </ScrollScreen>
  );
}
