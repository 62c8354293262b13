/** Removes Markdown syntax and citation numbers from an unfinished answer. The server parses the finished one. */
export function formatStreamedText(markdown: string): string {
  return markdown
    .replace(/ ?\[\^?[\d,;– -]{0,12}(\]|$)/g, '')
    .replace(/^( *)[-*] /gm, '$1• ')
    .replace(/^#+ |\*\*|`/gm, '')
    .replace(/\n{2,}/g, '\n')
    .trim();
}
