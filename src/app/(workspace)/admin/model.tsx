export { ModelScreen as default } from '../../../features/admin/agents/model-screen';
