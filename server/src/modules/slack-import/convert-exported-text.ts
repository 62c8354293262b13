import { escapeMarkdown } from '../messages/markdown/escape-markdown.js';
import { decodeSlackEntities } from '../messages/markdown/slack-entities.js';

interface ExportedTextOptions {
  /** Returns the Markdown for a reference such as `@U123`, `#C123` or `!here`. By default its label is shown as text. */
  formatReference?(target: string): string | undefined;
  /** Applied to the text outside code and links. */
  transformText?(text: string): string;
}

const CODE_BLOCK_PATTERN = /```\n?([^]+?)```/;
const REFERENCE_PATTERN = /<(?<target>[^<>|\s]+)(?:\|(?<label>[^<>]*))?>/g;
// A delimiter inside a reference, or inside a word as in snake_case, does not end the span.
const SPAN_CONTENT = String.raw`(?:<[^<>]+>|(?!\k<delimiter>)[^<]|(?<=[\p{L}\p{N}])\k<delimiter>(?=[\p{L}\p{N}]))+`;
const SPAN = String.raw`(?<![\p{L}\p{N}\\])(?<delimiter>[*_~])(?!\s)(?<content>${SPAN_CONTENT})\k<delimiter>(?![\p{L}\p{N}])`;
const INLINE_PATTERN = new RegExp(`\`(?<code>[^\`]+)\`|${REFERENCE_PATTERN.source}|${SPAN}`, 'gu');
const LINE_PREFIX_PATTERN = /^(?<quote>(?:&gt;|>) ?)?(?<listMarker> *(?:[•◦▪]\uFE0E?|\d+\.) )?/u;
// `@username` is a mention only if no word touches it.
const MENTION_BOUNDARY_PATTERN = /(?<=[\p{L}\p{N}>])(?=<[@!])|(?<=<[@!][^<>]*>)(?=[._-]?[\p{L}\p{N}])/gu;
const LINK_TARGET_PATTERN = /^(?:https?:\/\/|mailto:)/i;

const MARKDOWN_DELIMITERS: Record<string, string> = { '*': '**', _: '_', '~': '~~' };

/** Slack also turns the URLs inside code into references. */
function decodeCode(code: string): string {
  return decodeSlackEntities(code.replace(REFERENCE_PATTERN, (_match, target, label) => label ?? target));
}

function convertReference(target: string, label: string | undefined, options: ExportedTextOptions): string {
  if (LINK_TARGET_PATTERN.test(target)) return label ? `[${escapeMarkdown(label)}](<${target}>)` : `<${target}>`;
  if (!/^[@#!]/.test(target)) return escapeMarkdown(label ?? `<${target}>`);

  const sigil = target.startsWith('#') ? '#' : '@';
  const name = (label || target).replace(/^[@#!]/, '');
  return options.formatReference?.(target) ?? escapeMarkdown(target.startsWith('!date^') ? name : sigil + name);
}

function convertToken(groups: Partial<Record<string, string>>, options: ExportedTextOptions): string {
  const { code, target, label, delimiter = '', content = '' } = groups;
  if (code) return `\`${decodeCode(code)}\``;
  if (target) {
    const distinctLabel = label && label !== target ? decodeSlackEntities(label) : undefined;
    return convertReference(decodeSlackEntities(target), distinctLabel, options);
  }

  // Slack allows a space before the closing delimiter, and Markdown does not.
  const trimmedContent = content.trimEnd();
  const marker = MARKDOWN_DELIMITERS[delimiter];
  return `${marker}${convertInlines(trimmedContent, options)}${marker}${content.slice(trimmedContent.length)}`;
}

function convertInlines(text: string, options: ExportedTextOptions): string {
  const convertPlainText = (part: string) => escapeMarkdown(decodeSlackEntities(options.transformText?.(part) ?? part));
  let markdown = '';
  let offset = 0;
  for (const match of text.matchAll(INLINE_PATTERN)) {
    markdown += convertPlainText(text.slice(offset, match.index)) + convertToken(match.groups ?? {}, options);
    offset = match.index + match[0].length;
  }
  return markdown + convertPlainText(text.slice(offset));
}

function convertLine(line: string, options: ExportedTextOptions): string {
  const { quote, listMarker = '' } = LINE_PREFIX_PATTERN.exec(line)?.groups ?? {};
  const text = line.replace(LINE_PREFIX_PATTERN, '').replace(MENTION_BOUNDARY_PATTERN, ' ');
  return (quote ? '> ' : '') + listMarker.replace(/[^ \d.]+/, '-') + convertInlines(text, options);
}

/**
 * Converts exported `mrkdwn` to Markdown that looks as the message did in Slack, so all other syntax is escaped.
 * `convertSlackText` differs: it lets Markdown through, because webhook senders mix the two.
 */
export function convertExportedText(text: string, options: ExportedTextOptions = {}): string {
  // split() puts the captured code at the odd indexes.
  const segments = text.split(CODE_BLOCK_PATTERN).map((segment, index) => {
    if (index % 2 === 1) return `\`\`\`\n${decodeCode(segment).trimEnd()}\n\`\`\``;
    const lines = segment.trim().split('\n');
    return lines.map((line) => convertLine(line, options)).join('\n');
  });
  return segments.filter(Boolean).join('\n');
}
