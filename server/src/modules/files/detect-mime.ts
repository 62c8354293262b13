import { fileTypeFromBuffer } from 'file-type';

/** Enough to reach the entries that tell an Office document from another ZIP archive. */
export const MIME_SAMPLE_BYTES = 64 * 1024;

// eslint-disable-next-line no-control-regex -- The "binary data bytes" of the WHATWG MIME Sniffing standard.
const BINARY_BYTE_PATTERN = /[\x00-\x08\x0B\x0E-\x1A\x1C-\x1F]/;
const UTF16_BOM_PATTERN = /^(\xFF\xFE|\xFE\xFF)/;

/** Detects the type from a file's first bytes. All text is `text/plain`, so HTML and SVG never run as pages. */
export async function detectMime(sample: Buffer): Promise<string> {
  const characters = sample.toString('latin1');
  if (characters.startsWith('%PDF-')) return 'application/pdf';
  // Text is tested first, because some signatures are ordinary letters: "BMW" would be a bitmap.
  if (UTF16_BOM_PATTERN.test(characters) || !BINARY_BYTE_PATTERN.test(characters)) return 'text/plain';
  // The parser throws on some corrupt archives, which are still valid uploads.
  const fileType = await fileTypeFromBuffer(sample).catch(() => undefined);
  return fileType?.mime ?? 'application/octet-stream';
}
