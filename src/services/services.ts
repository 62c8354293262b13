import { createContext, use } from 'react';

import type { Connectivity } from './connectivity';
import type { DatePicker } from './date-picker';
import type { PushService } from './push-service';
import type { SecureStorage } from './secure-storage';
import type { SocketFactory } from './socket';
import type { SystemSettings } from './system-settings';

export interface ConnectOptions {
  /** The initial value of Server Connect's address field. */
  defaultServerAddress: string;
  allowsPlainHttp: boolean;
}

/** Everything that differs between a device, the browser preview and a test. An entry point passes it to `createApp`. */
export interface Services {
  connectOptions: ConnectOptions;
  connectivity: Connectivity;
  createSocket: SocketFactory;
  datePicker: DatePicker;
  pushService: PushService;
  secureStorage: SecureStorage;
  systemSettings: SystemSettings;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
