export { NewAgentScreen as default } from '../../../../features/admin/agents/agent-screen';
