const MAX_PREVIEW_BYTES = 512 * 1024;
const RANGE_NOT_SATISFIABLE = 416;

function decodeText(bytes) {
  // `stream` tolerates a character that the byte limit cuts in two.
  const decode = (encoding, options) => new TextDecoder(encoding, options).decode(bytes, { stream: true });
  if (bytes[0] === 0xff && bytes[1] === 0xfe) return decode('utf-16le');
  if (bytes[0] === 0xfe && bytes[1] === 0xff) return decode('utf-16be');
  try {
    return decode('utf-8', { fatal: true });
  } catch {
    // The encoding in which spreadsheets commonly export CSV.
    return decode('windows-1252');
  }
}

/** Shows the start of a text file. Resolves with a note for the reader, which may be empty. */
export async function renderDocument(container, url, headers) {
  const response = await fetch(url, { headers: { ...headers, Range: `bytes=0-${MAX_PREVIEW_BYTES}` } });
  if (response.status === RANGE_NOT_SATISFIABLE) return 'This file is empty';
  if (!response.ok) throw new Error(`Download failed with status ${response.status}`);

  const bytes = new Uint8Array(await response.arrayBuffer());
  const textElement = document.createElement('pre');
  textElement.dir = 'auto';
  textElement.textContent = decodeText(bytes);
  container.append(textElement);
  return bytes.length > MAX_PREVIEW_BYTES ? 'Download the file to read the rest' : '';
}
