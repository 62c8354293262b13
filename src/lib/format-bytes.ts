export const MEGABYTE = 1024 * 1024;

/** Formats a size in binary units, as the upload limit counts them: "48 KB", "2.4 MB". */
export function formatBytes(sizeBytes: number): string {
  if (sizeBytes < 1024) return `${sizeBytes} B`;
  const kilobytes = Math.round(sizeBytes / 1024);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${Number((sizeBytes / MEGABYTE).toFixed(1))} MB`;
}
