import { formatCodeBlock, formatLink } from './format-markdown.js';

interface SlackTextOptions {
  /** Returns Markdown for a `target` such as `@U024BE7LH` or `#C024BE7LR`, or undefined for the default. */
  formatReference?: (target: string, label: string) => string | undefined;
}

const ENTITIES: Record<string, string> = { '&amp;': '&', '&lt;': '<', '&gt;': '>' };

const ROOM_MENTION_PATTERN = /^!(channel|here|everyone)$/;

// The first alternative that matches wins, so nothing inside code or a URL is read as formatting.
const TOKEN_PATTERN = new RegExp(
  [
    /```(?<codeBlock>[^]+?)```/,
    /`[^`\n]+`/,
    /<(?<target>(?:https?:|mailto:|[!@#])[^<>|\n]+)(?:\|(?<label>[^<>]*))?>/,
    /https?:\/\/\S+/,
    /(?<![\p{L}\p{N}*~\\])(?<marker>[*~])(?<styledText>[^\s*~](?:[^*~\n]*[^\s*~])?)[*~](?![\p{L}\p{N}*~])/u,
    /&(?:amp|lt|gt);/,
  ]
    .map((pattern) => pattern.source)
    .join('|'),
  'gu',
);

function decodeEntities(text: string): string {
  return text.replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity);
}

/** Converts `<url|label>`, `<!channel>`, `<@name>` and `<#id|name>`. */
function convertReference(target: string, label: string, { formatReference }: SlackTextOptions): string {
  const customMarkdown = formatReference?.(target, label);
  if (customMarkdown !== undefined) return customMarkdown;
  if (ROOM_MENTION_PATTERN.test(target)) return '@all';
  if (target.startsWith('!')) return label || target;
  if (/^[@#]/.test(target)) return label ? target.charAt(0) + label : target;
  return formatLink(label || target, target);
}

function convertToken({ 0: token, groups = {} }: RegExpExecArray, options: SlackTextOptions): string {
  const { codeBlock, target, label = '', marker, styledText } = groups;
  if (codeBlock) return `\n${formatCodeBlock(decodeEntities(codeBlock.replace(/^\n|\n$/g, '')))}\n`;
  if (target) return convertReference(decodeEntities(target), decodeEntities(label), options);
  if (!marker || !styledText || !token.endsWith(marker)) return decodeEntities(token);
  // Slack's single `*` and `~` are doubled in Markdown.
  return marker.repeat(2) + convertSlackText(styledText, options) + marker.repeat(2);
}

/** Converts Slack's "mrkdwn" to Markdown. What the two share, and Markdown's own syntax, passes through. */
export function convertSlackText(text: string, options: SlackTextOptions = {}): string {
  let markdown = '';
  let offset = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    markdown += text.slice(offset, match.index) + convertToken(match, options);
    offset = match.index + match[0].length;
  }
  return (markdown + text.slice(offset)).trim();
}
