const JSON_STRING = String.raw`("(?:[^"\\]|\\.)*")`;
const MESSAGE_PATTERN = new RegExp(String.raw`^\[(\d+)\] \S+ ${JSON_STRING}[^:]*: ${JSON_STRING}$`, 'gm');
const MEMBER_PATTERN = new RegExp(String.raw`^@(\S+) ${JSON_STRING}$`, 'gm');
const TASK_PATTERN = new RegExp(String.raw`^(T\d+) ${JSON_STRING} in ${JSON_STRING} of (\[.*\])`, 'gm');

export interface PromptMessage {
  number: number;
  senderName: string;
  text: string;
}

export interface ParsedPrompt {
  messages: PromptMessage[];
  members: { username: string; displayName: string }[];
  tasks: { reference: string; title: string; stages: string[] }[];
  request: string;
}

/** Reads back what `buildPrompt` wrote. */
export function parsePrompt(prompt: string): ParsedPrompt {
  return {
    messages: [...prompt.matchAll(MESSAGE_PATTERN)].map(([, number, senderName = '', text = '']) => ({
      number: Number(number),
      senderName: JSON.parse(senderName),
      text: JSON.parse(text),
    })),
    members: [...prompt.matchAll(MEMBER_PATTERN)].map(([, username = '', displayName = '']) => ({
      username,
      displayName: JSON.parse(displayName),
    })),
    tasks: [...prompt.matchAll(TASK_PATTERN)].map(([, reference = '', title = '', , stages = '']) => ({
      reference,
      title: JSON.parse(title),
      stages: JSON.parse(stages),
    })),
    request: prompt.split(/^Request from .*:\n/m).at(-1) ?? '',
  };
}
