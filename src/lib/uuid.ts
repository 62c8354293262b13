import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function createUuid(): string {
  // Hermes has no global `crypto` for uuid to read from.
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
