import type { Schemas } from './api';

export type MessageBody = Schemas['MessageBody'];
export type RichTextBlock = Schemas['RichTextBlock'];
export type RichTextInline = Schemas['RichTextInline'];
