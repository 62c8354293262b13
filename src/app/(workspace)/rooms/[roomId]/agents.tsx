export { AgentPanelScreen as default } from '../../../../features/agents/panel/agent-panel-screen';
