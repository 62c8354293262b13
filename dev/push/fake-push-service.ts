import { createStore, type StoreApi } from 'zustand';

import type { PushNotification, PushService } from '../../src/services/push-service';

interface FakePushState {
  isRegistered: boolean;
  hasPermission: boolean;
  badgeCount: number;
  /** The notification tray, oldest first. */
  notifications: PushNotification[];
}

export interface FakePushService extends PushService {
  store: StoreApi<FakePushState>;
  /** Shows a notification that no server caused. */
  emitTestNotification(fields?: Partial<PushNotification>): Promise<void>;
  tapNotification(notification: PushNotification): void;
}

/** Keeps in memory what the system would show. */
export function createFakePushService({ hasPermission = true }: { hasPermission?: boolean } = {}): FakePushService {
  const store = createStore<FakePushState>(() => ({
    isRegistered: false,
    hasPermission,
    badgeCount: 0,
    notifications: [],
  }));
  const callbacks = new Set<(notification: PushNotification) => void>();

  async function showNotification(notification: PushNotification) {
    if (store.getState().hasPermission)
      store.setState(({ notifications }) => ({ notifications: [...notifications, notification] }));
  }

  async function dismissNotification(id: string) {
    store.setState(({ notifications }) => ({ notifications: notifications.filter((shown) => shown.id !== id) }));
  }

  return {
    store,
    showNotification,
    dismissNotification,
    register: async () => store.setState({ isRegistered: true }),
    unregister: async () => store.setState({ isRegistered: false, badgeCount: 0, notifications: [] }),
    hasPermission: async () => store.getState().hasPermission,
    setBadgeCount: async (badgeCount) => store.setState({ badgeCount }),
    onNotification(callback) {
      callbacks.add(callback);
      return () => void callbacks.delete(callback);
    },
    emitTestNotification: (fields) =>
      showNotification({
        id: `test-${Date.now()}`,
        title: 'Test notification',
        body: 'Tap to open Activity',
        route: '/activity',
        ...fields,
      }),
    tapNotification(notification) {
      void dismissNotification(notification.id);
      for (const callback of callbacks) callback(notification);
    },
  };
}
