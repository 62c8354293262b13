import type { Schemas } from './api';

export type Alert = Schemas['Alert'];
export type Notification = Schemas['Notification'];
export type NotificationKind = Schemas['NotificationKind'];
export type NotificationPreferences = Schemas['NotificationPreferences'];
export type QuietHours = Schemas['QuietHours'];
