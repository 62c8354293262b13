import { routedMessages } from '../../../db/schema/bots.js';
import { ConflictError } from '../../../lib/errors.js';
import { truncateText } from '../../../lib/text.js';
import { isAutomationAttached } from '../../automations/read-room-automations.js';
import { escapeMarkdown } from '../../messages/markdown/escape-markdown.js';
import { parseContentWithoutMentions } from '../../messages/message-content.js';
import { MAX_MESSAGE_LENGTH } from '../../messages/schemas.js';
import type { TemplateValues } from '../templates.js';
import type { ActionContext } from './action-context.js';
import { postBotMessage } from './post-bot-message.js';

/** The value that holds the Markdown to route. It is taken when the run starts, so a later edit is not what is routed. */
export const ROUTED_TEXT_VALUE = 'routedText';

function formatRoutedText(values: TemplateValues): string {
  const senderName = escapeMarkdown(values['webhook.name'] ?? values['user.name'] ?? '');
  const roomName = escapeMarkdown(values['room.name'] ?? '');
  const origin = values['message.link'] ? `[${roomName}](<${values['message.link']}>)` : roomName;
  const quote = values[ROUTED_TEXT_VALUE]?.replace(/^/gm, '> ');
  return truncateText(`**${senderName}** in ${origin}\n${quote}`, MAX_MESSAGE_LENGTH);
}

/** Posts an attributed copy of what triggered the run into the locked room. The copy mentions no one. */
export async function routeToRoom(actionContext: ActionContext): Promise<void> {
  const { transaction, run, sourceMessage } = actionContext;
  const { database, room } = transaction;
  // The bot is in its destination too, and can be triggered there.
  if (room.id === run.roomId) return;
  if (!(await isAutomationAttached(database, run.botId, room.id))) {
    throw new ConflictError('bot_not_in_destination', `Bot "${run.botId}" is not attached to room "${room.id}"`);
  }

  const content = parseContentWithoutMentions(formatRoutedText(run.templateValues));
  const copy = await postBotMessage(actionContext, { content });
  if (sourceMessage)
    await database.insert(routedMessages).values({ messageId: copy.id, sourceMessageId: sourceMessage.id });
}
