import { formatRelativeTime } from '../../lib/format-date';

export function maskSecret(suffix: string): string {
  return `••••${suffix}`;
}

/** "used 4 minutes ago", "never used" */
export function formatLastUse(lastUsedAt: string | null): string {
  return lastUsedAt ? `used ${formatRelativeTime(lastUsedAt)}` : 'never used';
}
