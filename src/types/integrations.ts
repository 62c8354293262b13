import type { Schemas } from './api';

export type Webhook = Schemas['Webhook'];
export type WebhookDirection = Webhook['direction'];
export type WebhookEventType = Schemas['WebhookEventType'];
export type IssuedWebhook = Schemas['IssuedWebhook'];
/** A webhook as the members of its room see it. */
export type RoomWebhook = Schemas['RoomWebhook'];
export type WebhookDelivery = Schemas['WebhookDelivery'];
export type ServiceAccount = Schemas['ServiceAccount'];
export type IssuedServiceAccount = Schemas['IssuedServiceAccount'];
export type RoomServiceAccount = Schemas['RoomServiceAccount'];
export type ApiToken = Schemas['ApiToken'];
export type IssuedApiToken = Schemas['IssuedApiToken'];
