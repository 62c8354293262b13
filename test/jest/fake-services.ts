import { createFakePushService } from '../../dev/push/fake-push-service';
import type { SecureStorage } from '../../src/services/secure-storage';
import type { Services } from '../../src/services/services';
import { createFakeFileServices } from './fake-file-services';
import type { FakeNetwork } from './fake-network';

function createFakeSecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

export function createFakeServices(network: FakeNetwork): Services {
  return {
    ...createFakeFileServices(),
    connectOptions: { defaultServerAddress: '', allowsPlainHttp: true },
    connectivity: network.connectivity,
    createSocket: network.createSocket,
    datePicker: { kind: 'dialog', openDialog: async (initialDate) => initialDate },
    pushService: createFakePushService(),
    secureStorage: createFakeSecureStorage(),
    systemSettings: { openAppSettings: jest.fn() },
  };
}
