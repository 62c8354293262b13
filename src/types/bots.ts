import type { Schemas } from './api';

export type Bot = Schemas['Bot'];
export type BotStatus = Schemas['BotStatus'];
export type BotTrigger = Schemas['BotTrigger'];
export type TriggerOfKind<Kind> = Extract<BotTrigger, { kind: Kind }>;
export type BotAction = Schemas['BotAction'];
export type ActionOfKind<Kind> = Extract<BotAction, { kind: Kind }>;
export type BotDefinition = Pick<Bot, 'trigger' | 'actions'>;
export type BotRun = Schemas['BotRun'];
export type BotTestRun = Schemas['BotTestRun'];
export type BotTriggerPreview = Schemas['BotTriggerPreview'];
/** A bot as the members of a room see it. */
export type RoomBot = Schemas['RoomBot'];
export type Approval = Schemas['Approval'];
