import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquareQuote from 'lucide-react-native/icons/message-square-quote';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { Agent, AgentCapability } from '../types/agents';

interface CapabilityOption {
  value: AgentCapability;
  label: string;
  description: string;
  icon: LucideIcon;
}

export const AGENT_CAPABILITIES: CapabilityOption[] = [
  { value: 'summarise', label: 'Summarises', description: 'Sums up a thread or a room', icon: ScrollText },
  { value: 'answer', label: 'Answers', description: 'Finds answers, with their sources', icon: MessageSquareQuote },
  { value: 'generate', label: 'Writes', description: 'Drafts and rewrites text', icon: PenLine },
  { value: 'automate', label: 'Suggests tasks', description: 'People choose what to apply', icon: ListChecks },
];

export function listCapabilities({ capabilities }: Pick<Agent, 'capabilities'>): CapabilityOption[] {
  return AGENT_CAPABILITIES.filter(({ value }) => capabilities.includes(value));
}

/** An agent with a single capability has that capability's icon. */
export function getAgentIcon(agent: Pick<Agent, 'capabilities'>): LucideIcon {
  const [capability, secondCapability] = listCapabilities(agent);
  return capability && !secondCapability ? capability.icon : Sparkles;
}

export function describeAgent(agent: Pick<Agent, 'description' | 'capabilities'>): string {
  const labels = listCapabilities(agent).map(({ label }) => label);
  return agent.description || labels.join(' · ');
}
