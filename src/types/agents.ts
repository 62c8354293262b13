import type { Schemas } from './api';

export type Agent = Schemas['Agent'];
export type AgentCapability = Agent['capabilities'][number];
export type RoomAgent = Schemas['RoomAgent'];
export type RoomAgents = Schemas['RoomAgents'];
export type AgentRun = Schemas['AgentRun'];
export type AgentFailureReason = Schemas['AgentFailureReason'];
export type AgentAnswer = Schemas['AgentAnswer'];
export type Proposal = Schemas['Proposal'];
export type ProposedChange = Schemas['ProposedChange'];
export type ModelProvider = Schemas['ModelProvider'];
export type ModelConnectionTest = Schemas['ModelConnectionTest'];
