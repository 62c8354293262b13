import { hash, verify } from '@node-rs/argon2';

// Keyboards encode the same accented letter in different ways.
function normalizePassword(password: string): string {
  return password.normalize('NFKC');
}

/** Uses the library's defaults: Argon2id with 19 MiB of memory and 2 iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalizePassword(password));
}

/** Costs the same without a `passwordHash`, so that the response time does not reveal whether an account exists. */
export async function verifyPassword(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
