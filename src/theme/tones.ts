import type { ColorName } from './colors';

/** A tone is a foreground color and the container color that it is readable on. */
export const tones = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  agent: { foreground: 'agent', background: 'agentContainer' },
  pink: { foreground: 'pink', background: 'pinkContainer' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

// The agent tone is reserved for agents.
const IDENTITY_TONES: Tone[] = ['primary', 'info', 'warning', 'pink', 'success', 'danger'];

/** Maps `id` to the same tone on every device. */
export function getToneForId(id: string): Tone {
  const checksum = [...id].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return IDENTITY_TONES[checksum % IDENTITY_TONES.length] ?? 'primary';
}
