export { AgentScreen as default } from '../../../../features/admin/agents/agent-screen';
