import { createContext, use, type ComponentType } from 'react';

import type { Connectivity } from './connectivity';
import type { DatePicker } from './date-picker';
import type { DocumentViewerProps } from './document-viewer';
import type { FilePicker } from './file-picker';
import type { FileTransfer } from './file-transfer';
import type { PushService } from './push-service';
import type { SecureStorage } from './secure-storage';
import type { SocketFactory } from './socket';
import type { SystemSettings } from './system-settings';
import type { VideoViewerProps } from './video-viewer';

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
  DocumentViewer: ComponentType<DocumentViewerProps>;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
  pushService: PushService;
  secureStorage: SecureStorage;
  systemSettings: SystemSettings;
  VideoViewer: ComponentType<VideoViewerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
