import type { Schemas } from './api';

export type RetentionRun = Schemas['RetentionRun'];
export type RetentionStatus = Schemas['RetentionStatus'];
export type RetentionPreview = Schemas['RetentionPreview'];

/** Null keeps messages forever. */
export type RetentionDays = number | null;
