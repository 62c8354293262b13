import type { Schemas } from './api';

export type AutomationKind = Schemas['AutomationKind'];
