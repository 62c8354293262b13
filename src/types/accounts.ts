import type { Schemas } from './api';

export type Health = Schemas['Health'];
export type SignInResult = Schemas['SignInResult'];
export type DeviceSession = Schemas['Session'];
export type Invitation = Schemas['Invitation'];
export type InvitationPreview = Schemas['InvitationPreview'];
/** An invitation with its code and link, which the server returns only once. */
export type IssuedInvitation = Schemas['IssuedInvitation'];
export type AuditEvent = Schemas['AuditEvent'];
