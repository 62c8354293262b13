import { escapeMarkdown } from './escape-markdown.js';

// Each function takes a sender's plain text and returns Markdown that shows it literally. Empty text stays empty.

const LINK_PROTOCOL_PATTERN = /^(https?|mailto):/i;

export function formatInline(text: string): string {
  return escapeMarkdown(text.replace(/\s+/g, ' ').trim());
}

export function formatBold(text: string): string {
  return text && `**${formatInline(text)}**`;
}

/** Returns the label alone if `url` is not a permitted link. */
export function formatLink(label: string, url: string): string {
  if (!label || !LINK_PROTOCOL_PATTERN.test(url) || !URL.canParse(url)) return formatInline(label);
  // Not `escapeMarkdown`, which would turn a URL in the label into a nested link.
  const escapedLabel = label.replace(/\s+/g, ' ').replace(/[\\`*_~[\]<>|@]/g, '\\$&');
  return `[${escapedLabel}](<${new URL(url).href.replace(/[<>\\`]/g, encodeURIComponent)}>)`;
}

export function formatCodeBlock(code: string): string {
  // Markdown has no escapes inside code, so a fence in the text is replaced.
  return `\`\`\`\n${code.replaceAll('```', "'''")}\n\`\`\``;
}

export function joinLines(lines: (string | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

export function joinParagraphs(paragraphs: (string | false)[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

/** Lists the first `maxCount` items and counts the rest. `formatItem` returns Markdown. */
export function formatList<Item>(items: Item[], maxCount: number, formatItem: (item: Item) => string): string {
  const lines = items.slice(0, maxCount).map((item) => `- ${formatItem(item)}`);
  return joinLines([...lines, items.length > maxCount && `- and ${items.length - maxCount} more`]);
}
