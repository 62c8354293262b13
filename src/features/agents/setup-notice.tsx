import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import type { SetupStep } from './agent-setup';

export function SetupNotice({ step, onAccept }: { step: SetupStep; onAccept: () => void }): ReactNode {
  const label = step.agentToAdd ? `Add ${step.agentToAdd.name}` : step.link?.label;
  return (
    <EmptyState
      icon={Sparkles}
      tone="agent"
      sideIcons={[MessageSquareQuote, ListChecks]}
      title={step.title}
      description={step.description}
      action={label ? { label, onPress: onAccept } : undefined}
    />
  );
}
