import type { Schemas } from './api';

export type MessageSearchResult = Schemas['MessageSearchResult'];
export type TextRange = Schemas['TextRange'];
