import type { Schemas } from './api';

export type MessageSearchResult = Schemas['MessageSearchResult'];
export type TaskSearchResult = Schemas['TaskSearchResult'];
export type TextRange = Schemas['TextRange'];
