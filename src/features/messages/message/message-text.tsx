import type { ReactNode } from 'react';

import { RichText } from '../../../components/rich-text/rich-text';
import type { MessageBody } from '../../../types/rich-text';

const FEW_EMOJI_PATTERN = /^(?:\p{Extended_Pictographic}[\p{Emoji_Modifier}\uFE0F\u200D ]*){1,4}$/u;

interface MessageTextProps {
  text: string;
  /** Undefined until the server has parsed `text`, which is shown as typed meanwhile. */
  body?: MessageBody;
  onLongPress: () => void;
}

/** A message's text. One that consists of a few emoji is enlarged. */
export function MessageText({ text, body, onLongPress }: MessageTextProps): ReactNode {
  return (
    <RichText
      body={body ?? { blocks: [{ type: 'paragraph', inlines: [{ type: 'text', text }] }] }}
      paragraphVariant={FEW_EMOJI_PATTERN.test(text) ? 'display' : 'body'}
      onLongPress={onLongPress}
    />
  );
}
