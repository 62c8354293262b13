import type { ApiTokenScope } from '../db/schema/api-tokens.js';

const API_TOKEN_KINDS = ['personal', 'serviceAccount'] as const;

type ApiTokenKind = (typeof API_TOKEN_KINDS)[number];

export interface ApiTokenGrant {
  kind: ApiTokenKind;
  scope: ApiTokenScope;
}

/** It is a POST for reads too, and applies the token's scope to each tool. */
const MCP_OPERATION = 'handleMcpRequest';

const SHARED_OPERATIONS = [
  ['listUsers', 'listJoinedRooms', 'getRoom', 'listRoomMembers'],
  ['listMessages', 'listReplies', 'listPinnedMessages', 'getMessage', 'sendMessage', 'editMessage', 'deleteMessage'],
  ['addReaction', 'removeReaction'],
  ['listTaskLists', 'createTaskList', 'updateTaskList', 'deleteTaskList'],
  ['listTasks', 'getTask', 'createTask', 'updateTask', 'moveTask', 'deleteTask'],
  ['listFiles', 'listFileVersions', 'getFile', 'downloadFile', 'getFileThumbnail'],
  ['uploadFile', 'updateFile', 'deleteFile', 'listFolders', 'createFolder', 'updateFolder', 'deleteFolder'],
  ['searchMessages', 'searchTasks', 'searchFiles', 'listApprovals', 'getApproval', MCP_OPERATION],
].flat();

const PERSONAL_OPERATIONS = [
  ['getWorkspace', 'getCurrentUser', 'getAvatar', 'listTeams', 'listChannels', 'getRoomListEntry', 'createRoom'],
  ['pinMessage', 'unpinMessage', 'listSavedMessages', 'saveMessage', 'unsaveMessage', 'advanceReadMarker'],
  ['listAssignedTasks', 'listNotifications', 'countUnreadNotifications'],
].flat();

/** By operationId. Any other route needs a session, so a token cannot create credentials or change who is in a room. */
export const OPERATIONS_BY_TOKEN_KIND: Record<ApiTokenKind, Set<string>> = {
  personal: new Set([...SHARED_OPERATIONS, ...PERSONAL_OPERATIONS]),
  serviceAccount: new Set([...SHARED_OPERATIONS, 'postExternalEvent']),
};

export function listAcceptedTokenKinds(operationId = ''): ApiTokenKind[] {
  return API_TOKEN_KINDS.filter((kind) => OPERATIONS_BY_TOKEN_KIND[kind].has(operationId));
}

export function isOperationGranted({ kind, scope }: ApiTokenGrant, method: string, operationId = ''): boolean {
  if (!OPERATIONS_BY_TOKEN_KIND[kind].has(operationId)) return false;
  return scope === 'write' || method === 'GET' || method === 'HEAD' || operationId === MCP_OPERATION;
}
