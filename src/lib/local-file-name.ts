const MAX_NAME_BYTES = 255;
const EXTENSION_PATTERN = /\.\w{1,10}$/;

/** Returns `name` as one path segment that a phone's file system accepts, with its extension intact. */
export function createLocalFileName(name: string): string {
  const safeName = name.replace(/[/\\]|^\.+$/g, '_');
  const extension = safeName.match(EXTENSION_PATTERN)?.[0] ?? '';
  const stemCharacters = [...safeName.replace(EXTENSION_PATTERN, '')];
  const joinName = () => stemCharacters.join('') + extension;
  while (new TextEncoder().encode(joinName()).length > MAX_NAME_BYTES) stemCharacters.pop();
  return joinName();
}
