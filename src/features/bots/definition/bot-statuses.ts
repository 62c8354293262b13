import type { Tone } from '../../../theme/tones';
import type { BotStatus } from '../../../types/bots';

/** A bot is a draft until it is first saved. */
export const STATUS_BADGES: Record<BotStatus | 'draft', { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'neutral' },
  active: { label: 'Active', tone: 'success' },
  paused: { label: 'Paused', tone: 'neutral' },
  error: { label: 'Error', tone: 'danger' },
};
