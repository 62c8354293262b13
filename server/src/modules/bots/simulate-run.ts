import { ValidationError } from '../../lib/errors.js';
import type { Actor, ServerContext } from '../context.js';
import { parseContentWithMentions } from '../messages/message-content.js';
import { getUser } from '../users/read-users.js';
import { createMessageUrl } from '../workspace/link-urls.js';
import { findRecentMatches } from './find-recent-matches.js';
import type { BotTrigger, TestRun, TestRunInput } from './schemas.js';
import { getActionTemplate, renderTemplate, type TemplateValues } from './templates.js';
import { createScheduleEvent, matchTriggerEvent, type TriggerEvent } from './trigger-events.js';
import { validateDefinition } from './validate-bot.js';

/** Shown in place of the values that only a real event has. */
const PLACEHOLDER_VALUES: TemplateValues = {
  'room.name': '(the room)',
  'approver.name': '(the approver)',
  'webhook.name': '(the webhook)',
  'task.previousStage': '(the previous stage)',
};

function parseSamplePayload(sampleText: string): unknown {
  try {
    return sampleText.startsWith('{') ? JSON.parse(sampleText) : { text: sampleText };
  } catch {
    throw new ValidationError('sampleText', 'invalid_sample_payload', 'sampleText starts with "{" but is not JSON');
  }
}

async function createSampleEvent(
  context: ServerContext,
  trigger: BotTrigger,
  sampleText: string,
): Promise<TriggerEvent> {
  const createMessageEvent = (text: string) => ({
    subject: text,
    values: { 'message.text': text, 'message.link': createMessageUrl(context.config, '…') },
  });
  switch (trigger.kind) {
    case 'messageMatched':
      return createMessageEvent((await parseContentWithMentions(context.database, sampleText)).plainText);
    case 'taskStageChanged': {
      const stage = trigger.stage ?? '(the new stage)';
      return { subject: stage, values: { 'task.title': sampleText, 'task.stage': stage } };
    }
    case 'fileUploaded':
      return { subject: sampleText, values: { 'file.name': sampleText } };
    case 'webhookReceived': {
      const payload = parseSamplePayload(sampleText);
      const hasText = payload instanceof Object && 'text' in payload && typeof payload.text === 'string';
      return { ...createMessageEvent(hasText ? String(payload.text) : sampleText), payload };
    }
    case 'schedule':
      return createScheduleEvent(context.clock.getCurrentTime(), trigger.timeZone);
  }
}

/** Reports what a bot would do if `actor` caused the sample event. It writes nothing. */
export async function simulateBotRun(
  context: ServerContext,
  actor: Actor,
  { sampleText, ...definition }: TestRunInput,
): Promise<TestRun> {
  const { trigger, actions } = definition;
  await validateDefinition(context, actor, definition);
  const { displayName } = await getUser(context.database, actor.id);
  const eventValues = matchTriggerEvent(definition, await createSampleEvent(context, trigger, sampleText));
  const values = { ...PLACEHOLDER_VALUES, 'user.name': displayName, ...eventValues };
  return {
    isTriggered: eventValues !== null,
    actionTexts: actions.map((action) => renderTemplate(getActionTemplate(action)?.template ?? '', values)),
    recentMatches: trigger.kind === 'messageMatched' ? await findRecentMatches(context, actor, trigger.pattern) : null,
  };
}
