import type { Schemas } from './api';

export type User = Schemas['User'];
export type Team = Schemas['Team'];
export type Workspace = Schemas['Workspace'];
