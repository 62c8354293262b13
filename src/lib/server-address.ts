import { z } from 'zod';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:\/\//i;
// People paste an invitation or message link, or the health URL, in place of the base URL.
const PAGE_PATH_PATTERN = /\/(links\/.*|health\/?)$/;

/** Returns the schema that turns a typed address into a base URL with its port and sub-path, and no trailing slash. */
export function createServerAddressSchema(allowsPlainHttp: boolean): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, "Enter your server's address")
    .transform((address) => (SCHEME_PATTERN.test(address) ? address : `https://${address}`))
    .refine(isHttpUrl, { error: 'Enter an address like work.example.com', abort: true })
    .transform(extractBaseUrl)
    .refine((url) => allowsPlainHttp || isSecureUrl(url), 'Roomstead needs a secure address, starting with https://');
}

export function isSecureUrl(serverUrl: string): boolean {
  return serverUrl.startsWith('https://');
}

/** Omits the default scheme: "work.example.com/Crew". */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}

function isHttpUrl(address: string): boolean {
  if (/\s/.test(address) || !URL.canParse(address)) return false;
  const { protocol, username, hostname } = new URL(address);
  // An email address parses as a URL with a username, and a mistyped scheme ("https//work.test") as the host "https".
  return /^https?:$/.test(protocol) && username === '' && !/^https?$/.test(hostname);
}

function extractBaseUrl(address: string): string {
  const { origin, pathname } = new URL(address);
  return origin.toLowerCase() + pathname.replace(PAGE_PATH_PATTERN, '').replace(/\/+$/, '');
}
