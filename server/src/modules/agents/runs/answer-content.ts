import { sanitizeText, truncateText } from '../../../lib/text.js';
import type { RichTextInline } from '../../messages/markdown/body-schema.js';
import { parseContentWithoutMentions, type MessageContent } from '../../messages/message-content.js';
import { MAX_MESSAGE_LENGTH } from '../../messages/schemas.js';

// Some chat templates write the opening <think> into the prompt, so the output has only the closing tag.
const LEADING_REASONING_PATTERN = /^.*<\/think>/s;
const CODE_PATTERN = /```.*?```|`[^`\n]*`/s;
/** Matches [3], [^3], [3, 5] and [3-5], but not [0], [2027] or a link's label. */
const CITATION_GROUP_PATTERN = / ?\[\^?([1-9]\d{0,2}(?: ?[,;–-] ?[1-9]\d{0,2})*)\](?!\()/;
const CODE_OR_CITATION_PATTERN = new RegExp(`${CODE_PATTERN.source}|${CITATION_GROUP_PATTERN.source}`, 'gs');

/** Numbers the citations from 1 in order of appearance, and drops those that name none of `sourceIds`. */
function renumberCitations(text: string, sourceIds: string[]): { text: string; citedIds: string[] } {
  const citedIds: string[] = [];

  function formatCitation(sourceNumber: string): string {
    const messageId = sourceIds[Number(sourceNumber) - 1];
    if (!messageId) return '';
    if (!citedIds.includes(messageId)) citedIds.push(messageId);
    return ` [${citedIds.indexOf(messageId) + 1}]`;
  }

  const renumberedText = text.replace(CODE_OR_CITATION_PATTERN, (match, sourceNumbers?: string) =>
    sourceNumbers ? sourceNumbers.split(/\D+/).map(formatCitation).join('') : match,
  );
  return { text: renumberedText.trim(), citedIds };
}

function splitCitations(inline: RichTextInline, citedIds: string[]): RichTextInline[] {
  if (inline.type !== 'text' || inline.marks?.includes('code')) return [inline];
  return inline.text
    .split(/(\[\d+\])/)
    .filter((text) => text !== '')
    .map((text) => {
      const citedIndex = citedIds.findIndex((_id, index) => text === `[${index + 1}]`);
      const messageId = citedIds[citedIndex];
      return messageId ? { type: 'citation', text: String(citedIndex + 1), messageId } : { ...inline, text };
    });
}

/** Converts a model's output, in which [n] cites `sourceIds[n - 1]`. Its `text` is empty if nothing is left. */
export function createAnswerContent(output: string, sourceIds: string[]): MessageContent {
  const { text, citedIds } = renumberCitations(sanitizeText(output).replace(LEADING_REASONING_PATTERN, ''), sourceIds);
  const content = parseContentWithoutMentions(truncateText(text, MAX_MESSAGE_LENGTH));
  const blocks = content.body.blocks.map((block) =>
    block.type === 'code'
      ? block
      : { ...block, inlines: block.inlines.flatMap((inline) => splitCitations(inline, citedIds)) },
  );
  return { ...content, body: { blocks } };
}
