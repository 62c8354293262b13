import { getErrorCode } from './api-error';

const DEFAULT_MESSAGE = 'Something went wrong. Try again.';

/** What users read for each error code. The server's `detail` is never shown. */
const ERROR_MESSAGES: Record<string, string> = {
  // Any request
  offline: "You're offline. Connect and try again.",
  network_error: "Can't reach server",
  timeout: 'The server took too long to answer. Try again.',
  unexpected_response: "Can't reach server",
  internal_error: 'The server had a problem. Try again in a moment.',
  database_unavailable: "The server can't reach its database. Try again in a moment.",
  unauthorized: 'Your session has ended. Sign in again.',
  forbidden: "You don't have access",
  not_found: 'This no longer exists',
  invalid_input: "The server couldn't accept that. Check what you entered.",
  rate_limited: 'Too many attempts. Wait a moment and try again.',
  outbox_full: 'Too much is waiting to be sent. Connect, or delete some unsent messages.',

  // Accounts
  invalid_credentials: 'That email or password is wrong',
  invalid_code: 'That code is wrong, used or expired. Check it, or send a new one.',
  account_deactivated: 'This account is deactivated. Ask your admin to reactivate it.',
  invalid_invitation: 'That invitation is wrong, used or expired. Check it, or ask for a new one.',
  email_taken: 'This email already has an account',
  username_taken: 'Someone already has that username',
  incorrect_password: "That isn't your current password",
  last_admin: 'A workspace needs an admin. Make someone else an admin first.',
  team_name_taken: 'A team already has that name',
  mail_not_configured: "This server doesn't send email. Sign in with your password.",

  // Rooms and messages
  channel_name_taken: 'A channel already has that name',
  search_too_broad: 'That search took too long. Add a word or a filter.',
  room_archived: 'This room is archived',
  last_owner: 'A room needs an owner. Make someone else an owner first.',
  unknown_user: 'One of those people is no longer in the workspace',
  unknown_member: 'That person is no longer in this room',
  unknown_team: 'One of those teams no longer exists',
  edit_window_expired: 'Messages can only be edited for 24 hours',
  message_deleted: 'That message was deleted',
  invalid_thread_parent: 'That thread no longer exists',
  too_many_reactions: "That message can't take any more reactions",

  // Files
  transfer_failed: 'The transfer was interrupted. Try again.',
  file_too_large: 'This file is larger than the server allows',
  upload_expired: 'The upload took too long. Try again.',
  storage_full: 'The server has run out of space. Tell your admin.',
  file_name_taken: 'That folder already has a file with this name',
  file_access_mismatch: 'A file with this name is already here, with different access',
  allowed_user_not_member: 'One of those people is no longer in this room',
  folder_name_taken: 'A folder with this name is already there',
  folder_not_empty: "Move or delete this folder's contents first",
  folder_cycle: "A folder can't move into itself",
  unknown_folder: 'That folder no longer exists',
  too_many_folders: "This room can't take any more folders",
  invalid_attachment: 'An attached file is no longer available',
  invalid_image: "That photo can't be used. Try a JPEG or PNG.",

  // Tasks
  stage_not_empty: "Move this stage's tasks first",
  stage_name_taken: 'Another stage has that name',
  stages_changed: 'Someone else changed these stages. Their changes now show with yours. Check them and save again.',
  unknown_stage: 'That stage was renamed or deleted',
  unknown_assignee: 'An assignee is no longer in this room',
  invalid_source_message: 'The linked message no longer exists',
  task_deleted: 'That task was deleted',
  task_list_full: 'This list is full. Delete some tasks, or start another list.',
  task_list_not_empty: "Delete this list's tasks first",
  last_task_list: 'A room keeps at least one list',
  too_many_task_lists: "This room can't take any more lists",

  // Agents
  agent_needs_connection: 'Agents need a connection',
  agent_run_in_progress: 'An agent is still answering you in this room. Wait, or cancel that first.',
  agent_not_in_room: 'That agent is no longer in this room',
  unsupported_capability: "That agent can't do this any more",
  model_not_configured: 'No model is connected. A workspace admin can connect one.',
  proposal_already_applied: 'These changes were already applied',
  change_outdated: 'One change is no longer possible. Untick it to apply the rest.',

  // Bots and approvals
  invalid_pattern: "That pattern isn't valid. Check its brackets; look-arounds and back-references don't work.",
  pattern_too_complex: 'That pattern is too complex. Shorten it, or use smaller repeat counts.',
  invalid_schedule: 'Enter five fields, such as 30 9 * * 1-5',
  schedule_never_runs: 'That date never comes. Check the day and the month.',
  unknown_template_value: "One of the inserted values isn't available at this step",
  unknown_room: "That room was deleted, or you're not in it",
  unknown_agent: 'That agent was deleted. Choose another.',
  nothing_to_route: 'A schedule has nothing to route. Post a message instead.',
  invalid_sample_payload: "That sample isn't valid JSON",
  approval_decided: 'Someone has already decided this',
  approval_expired: 'This request has expired or was withdrawn',

  // Integrations
  invalid_target: 'Enter a full address, like https://example.com/hook',
  target_has_credentials: 'Leave out the user name and password. Requests are signed instead.',
  private_target:
    'That address is on a private network. Whoever runs your server can allow it in WEBHOOK_ALLOWED_HOSTS.',
  content_erased: "Its content was deleted, so it can't be sent again",
  too_many_api_tokens: "You have 20 tokens, which is the most. Revoke one you don't use.",
};

export function getMessageForErrorCode(code: string): string {
  return ERROR_MESSAGES[code] ?? DEFAULT_MESSAGE;
}

export function getErrorMessage(error: unknown): string {
  return getMessageForErrorCode(getErrorCode(error));
}
