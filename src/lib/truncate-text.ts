/** Cuts `text` after `maxLength` code points and marks the cut with an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = [...text];
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join('')}…` : text;
}
