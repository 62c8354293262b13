export interface PushNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
}

/** The system's notifications and the app icon's badge. No vendor is involved: the app itself shows each one. */
export interface PushService {
  /** Asks for permission if the system still allows asking, and schedules the background check. */
  register(): Promise<void>;
  /** Cancels the background check, and clears the notifications and the badge. */
  unregister(): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Calls `callback` for each tapped notification, including one that launched the app. Returns `unsubscribe`. */
  onNotification(callback: (notification: PushNotification) => void): () => void;
  showNotification(notification: PushNotification): Promise<void>;
  dismissNotification(id: string): Promise<void>;
  setBadgeCount(count: number): Promise<void>;
}
