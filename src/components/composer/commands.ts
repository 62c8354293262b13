import type { LucideIcon } from 'lucide-react-native';

import type { Tone } from '../../theme/tones';

/** What `/name` does at the start of a message. */
export interface ComposerCommand {
  /** In lower case, without the slash. */
  name: string;
  description: string;
  icon: LucideIcon;
  tone?: Tone;
  /** Without text after the name, the command stays in the composer with a hint. */
  requiresArgument?: boolean;
  /**
   * Receives the text after the name. The text stays in the composer if it resolves with `cancelled`, or if it rejects,
   * which also shows the error. A command without it is sent as an ordinary message, for the server to act on.
   */
  runCommand?: (argumentText: string) => Promise<void | 'cancelled'>;
}

/** Returns undefined for text that is not a command, such as the path `/usr/bin`. */
export function parseCommand(text: string): { name: string; argumentText: string } | undefined {
  const [, name, argumentText = ''] = /^\/([^\s/]+)(?:\s+([\s\S]*))?$/.exec(text.trim()) ?? [];
  return name === undefined ? undefined : { name: name.toLowerCase(), argumentText };
}
