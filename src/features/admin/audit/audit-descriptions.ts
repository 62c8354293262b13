import type { LucideIcon } from 'lucide-react-native';
import Bot from 'lucide-react-native/icons/bot';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogIn from 'lucide-react-native/icons/log-in';
import Mail from 'lucide-react-native/icons/mail';
import Plug from 'lucide-react-native/icons/plug';
import Settings2 from 'lucide-react-native/icons/settings-2';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Users from 'lucide-react-native/icons/users';

import type { Tone } from '../../../theme/tones';
import type { AuditEvent } from '../../../types/accounts';

interface Category {
  icon: LucideIcon;
  tone: Tone;
}

interface SentenceParts {
  actor: string;
  target: string;
  details: AuditEvent['details'];
}

type Description = [category: Category, formatSentence: (parts: SentenceParts) => string];

const SIGN_IN: Category = { icon: LogIn, tone: 'primary' };
const ALERT: Category = { icon: ShieldAlert, tone: 'danger' };
const ACCESS: Category = { icon: KeyRound, tone: 'warning' };
const INVITATION: Category = { icon: Mail, tone: 'pink' };
const TEAM: Category = { icon: Users, tone: 'info' };
const AGENT: Category = { icon: Sparkles, tone: 'agent' };
const BOT: Category = { icon: Bot, tone: 'info' };
const INTEGRATION: Category = { icon: Plug, tone: 'pink' };
const SETTINGS: Category = { icon: Settings2, tone: 'neutral' };

const DESCRIPTIONS: Record<AuditEvent['action'], Description> = {
  'user.signedIn': [SIGN_IN, ({ actor }) => `${actor} signed in`],
  'user.signInFailed': [ALERT, ({ target }) => `Failed sign-in as ${target}`],
  'user.joined': [INVITATION, ({ actor }) => `${actor} joined`],
  'user.passwordChanged': [ACCESS, ({ actor }) => `${actor} changed their password`],
  'user.roleChanged': [ACCESS, ({ actor, target, details }) => `${actor} changed ${target}'s role to ${details.role}`],
  'user.deactivated': [ALERT, ({ actor, target }) => `${actor} deactivated ${target}`],
  'user.reactivated': [ACCESS, ({ actor, target }) => `${actor} reactivated ${target}`],
  'user.sessionsRevoked': [ACCESS, ({ actor, target }) => `${actor} signed ${target} out everywhere`],
  'admin.created': [ACCESS, ({ actor, target }) => `${actor} made ${target} an admin`],
  'admin.passwordReset': [ACCESS, ({ actor, target }) => `${actor} reset ${target}'s password`],
  'invitation.created': [INVITATION, ({ actor, target, details }) => `${actor} invited ${target} as ${details.role}`],
  'invitation.resent': [INVITATION, ({ actor, target }) => `${actor} invited ${target} again`],
  'invitation.revoked': [INVITATION, ({ actor, target }) => `${actor} revoked the invitation for ${target}`],
  'team.created': [TEAM, ({ actor, target }) => `${actor} created the team ${target}`],
  'team.updated': [TEAM, ({ actor, target }) => `${actor} changed the team ${target}`],
  'team.deleted': [TEAM, ({ actor, target }) => `${actor} deleted the team ${target}`],
  'room.memberRoleChanged': [ACCESS, ({ actor, target }) => `${actor} changed the owners of ${formatRoomName(target)}`],
  'room.retentionChanged': [
    SETTINGS,
    ({ actor, target }) => `${actor} changed how long ${formatRoomName(target)} keeps messages`,
  ],
  'room.deleted': [ALERT, ({ actor, target }) => `${actor} deleted ${formatRoomName(target)}`],
  'modelProvider.updated': [AGENT, ({ actor, target }) => `${actor} connected the model at ${target}`],
  'modelProvider.deleted': [AGENT, ({ actor, target }) => `${actor} disconnected the model at ${target}`],
  'agent.created': [AGENT, ({ actor, target }) => `${actor} created the agent ${target}`],
  'agent.updated': [AGENT, ({ actor, target }) => `${actor} changed the agent ${target}`],
  'agent.deleted': [AGENT, ({ actor, target }) => `${actor} deleted the agent ${target}`],
  'bot.created': [BOT, ({ actor, target }) => `${actor} created the bot ${target}`],
  'bot.updated': [BOT, ({ actor, target }) => `${actor} changed the bot ${target}`],
  'bot.deleted': [BOT, ({ actor, target }) => `${actor} deleted the bot ${target}`],
  'webhook.created': [INTEGRATION, ({ actor, target }) => `${actor} created the webhook ${target}`],
  'webhook.updated': [INTEGRATION, ({ actor, target }) => `${actor} changed the webhook ${target}`],
  'webhook.secretRotated': [ACCESS, ({ actor, target }) => `${actor} replaced the secret of the webhook ${target}`],
  'webhook.deleted': [INTEGRATION, ({ actor, target }) => `${actor} deleted the webhook ${target}`],
  'serviceAccount.created': [INTEGRATION, ({ actor, target }) => `${actor} created the app ${target}`],
  'serviceAccount.renamed': [INTEGRATION, ({ actor, target }) => `${actor} renamed an app to ${target}`],
  'serviceAccount.tokenIssued': [ACCESS, ({ actor, target }) => `${actor} created a new token for the app ${target}`],
  'serviceAccount.tokenRevoked': [ACCESS, ({ actor, target }) => `${actor} revoked the token of the app ${target}`],
  'serviceAccount.deleted': [INTEGRATION, ({ actor, target }) => `${actor} deleted the app ${target}`],
  'apiToken.created': [ACCESS, ({ actor }) => `${actor} created a personal token`],
  'apiToken.revoked': [ACCESS, ({ actor }) => `${actor} revoked a personal token`],
  'retention.runRequested': [ALERT, ({ actor }) => `${actor} started a cleanup of old messages`],
  'workspace.slackImported': [SETTINGS, ({ actor }) => `${actor} ran a Slack import`],
  'workspace.updated': [SETTINGS, ({ actor, details }) => `${actor} changed ${formatSettingNames(details)}`],
  'workspace.sessionsRevoked': [ALERT, ({ actor }) => `${actor} signed everyone out`],
};

// A server that is newer than the app can record actions that the app does not know.
const UNKNOWN_ACTION: Description = [SETTINGS, ({ actor }) => `${actor} made a change`];

const SETTING_NAMES: Record<string, string> = {
  name: 'the workspace name',
  retentionDefaults: 'how long messages are kept',
  pushPreviews: 'previews in notifications',
  maxUploadBytes: 'the largest file size',
};

/** The log names only channels. */
function formatRoomName(channelName: string): string {
  return channelName ? `#${channelName}` : 'a private room';
}

/** The keys of `details` are setting paths, such as `retentionDefaults.channel`. */
function formatSettingNames(details: AuditEvent['details']): string {
  const names = Object.keys(details).map((path) => SETTING_NAMES[path.replace(/\..*/, '')] ?? 'a setting');
  return [...new Set(names)].join(' and ');
}

export function describeAuditEvent(
  { action, targetName, details }: AuditEvent,
  actorName: string,
): Category & { sentence: string } {
  const [category, formatSentence] = DESCRIPTIONS[action] ?? UNKNOWN_ACTION;
  return { ...category, sentence: formatSentence({ actor: actorName, target: targetName ?? '', details }) };
}
