import { adminRoutes } from './admin/routes.js';
import { modelProviderRoutes } from './agents/model/routes.js';
import { agentRoutes } from './agents/routes.js';
import { agentRunRoutes } from './agents/runs/routes.js';
import { auditRoutes } from './audit/routes.js';
import { apiTokenRoutes } from './auth/api-token-routes.js';
import { invitationRoutes } from './auth/invitation-routes.js';
import { sessionRoutes } from './auth/session-routes.js';
import { signInRoutes } from './auth/sign-in-routes.js';
import { approvalRoutes } from './bots/approvals/routes.js';
import { roomBotRoutes } from './bots/room-routes.js';
import { botRoutes } from './bots/routes.js';
import type { RoutePlugin } from './context.js';
import { avatarRoutes } from './files/avatar-routes.js';
import { fileContentRoutes } from './files/content-routes.js';
import { folderRoutes } from './files/folder-routes.js';
import { fileRoutes } from './files/routes.js';
import { viewerRoutes } from './files/viewer-routes.js';
import { incomingPayloadRoutes } from './integrations/incoming/routes.js';
import { mcpRoutes } from './integrations/mcp/routes.js';
import { webhookDeliveryRoutes } from './integrations/outgoing/routes.js';
import { roomIntegrationRoutes } from './integrations/room-routes.js';
import { serviceAccountRoutes } from './integrations/service-accounts/routes.js';
import { webhookRoutes } from './integrations/webhooks/routes.js';
import { membershipRoutes } from './membership/routes.js';
import { messageAnnotationRoutes } from './messages/annotation-routes.js';
import { messageRoutes } from './messages/routes.js';
import { notificationRoutes } from './notifications/routes.js';
import { retentionRoutes } from './retention/routes.js';
import { roomRoutes } from './rooms/routes.js';
import { searchRoutes } from './search/routes.js';
import { taskListRoutes } from './tasks/list-routes.js';
import { taskRoutes } from './tasks/routes.js';
import { teamRoutes } from './teams/routes.js';
import { userRoutes } from './users/routes.js';
import { linkRoutes } from './workspace/link-routes.js';
import { readinessRoutes } from './workspace/readiness-routes.js';
import { workspaceRoutes } from './workspace/routes.js';

export const routePlugins: RoutePlugin[] = [
  // In module order.
  auditRoutes,
  workspaceRoutes,
  readinessRoutes,
  linkRoutes,
  userRoutes,
  signInRoutes,
  sessionRoutes,
  apiTokenRoutes,
  invitationRoutes,
  teamRoutes,
  roomRoutes,
  notificationRoutes,
  fileRoutes,
  fileContentRoutes,
  folderRoutes,
  avatarRoutes,
  viewerRoutes,
  messageRoutes,
  messageAnnotationRoutes,
  taskListRoutes,
  taskRoutes,
  membershipRoutes,
  searchRoutes,
  modelProviderRoutes,
  agentRoutes,
  agentRunRoutes,
  botRoutes,
  roomBotRoutes,
  approvalRoutes,
  webhookRoutes,
  webhookDeliveryRoutes,
  incomingPayloadRoutes,
  serviceAccountRoutes,
  roomIntegrationRoutes,
  mcpRoutes,
  retentionRoutes,
  adminRoutes,
];
