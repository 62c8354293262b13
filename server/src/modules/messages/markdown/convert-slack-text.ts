import { formatCodeBlock, formatLink } from './format-markdown.js';
import { decodeSlackEntities } from './slack-entities.js';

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

/** Converts `<url|label>`, `<!channel>`, `<@name>` and `<#id|name>`. */
function convertReference(target: string, label: string): string {
  if (ROOM_MENTION_PATTERN.test(target)) return '@all';
  if (target.startsWith('!')) return label || target;
  if (/^[@#]/.test(target)) return label ? target.charAt(0) + label : target;
  return formatLink(label || target, target);
}

function convertToken({ 0: token, groups = {} }: RegExpExecArray): string {
  const { codeBlock, target, label = '', marker, styledText } = groups;
  if (codeBlock) return `\n${formatCodeBlock(decodeSlackEntities(codeBlock.replace(/^\n|\n$/g, '')))}\n`;
  if (target) return convertReference(decodeSlackEntities(target), decodeSlackEntities(label));
  if (!marker || !styledText || !token.endsWith(marker)) return decodeSlackEntities(token);
  // Slack's single `*` and `~` are doubled in Markdown.
  return marker.repeat(2) + convertSlackText(styledText) + marker.repeat(2);
}

/** Converts Slack's "mrkdwn" to Markdown. What the two share, and Markdown's own syntax, passes through. */
export function convertSlackText(text: string): string {
  let markdown = '';
  let offset = 0;
  for (const match of text.matchAll(TOKEN_PATTERN)) {
    markdown += text.slice(offset, match.index) + convertToken(match);
    offset = match.index + match[0].length;
  }
  return (markdown + text.slice(offset)).trim();
}
