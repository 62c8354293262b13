import type { Config } from '../../config.js';
import type { Mail } from '../../mail/mailer.js';
import { renderMail } from '../../mail/render-mail.js';
import { createMessageUrl } from '../workspace/link-urls.js';
import type { Workspace } from '../workspace/schemas.js';
import { ALERT_KINDS } from './alert-kinds.js';
import type { Alert } from './schemas.js';

const MAX_LISTED_COUNT = 10;

function listPreviewLines(alerts: Alert[]): string[] {
  const lines = alerts.slice(0, MAX_LISTED_COUNT).map(({ title, body }) => `${title}: ${body}`);
  return alerts.length > lines.length ? [...lines, `And ${alerts.length - lines.length} more.`] : lines;
}

function listPrivateLines(alerts: Alert[]): string[] {
  return [...new Set(alerts.map(({ kind }) => `${ALERT_KINDS[kind].privateBody}.`))];
}

/** `alerts` are newest first, and the button opens the newest one's message. */
export function renderUnreadMail(config: Config, workspace: Workspace, to: string, alerts: Alert[]): Mail {
  const messageId = alerts[0]?.messageId;
  if (!messageId) throw new Error('alerts[0].messageId is missing, expected every mailed kind to have a message');

  const heading = alerts.length === 1 ? 'You have an unread message' : 'You have unread messages';
  return renderMail({
    to,
    subject: `${heading} in ${workspace.name}`,
    workspaceName: workspace.name,
    heading,
    paragraphs: workspace.pushPreviews ? listPreviewLines(alerts) : listPrivateLines(alerts),
    button: { label: 'Open in Roomstead', url: createMessageUrl(config, messageId) },
    footer: 'You can turn these emails off in the app, under Profile.',
  });
}
