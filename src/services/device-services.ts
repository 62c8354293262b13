import { deviceConnectivity } from './connectivity';
import { deviceDatePicker } from './date-picker';
import { DeviceDocumentViewer } from './document-viewer';
import { deviceFilePicker } from './file-picker';
import { deviceFileTransfer } from './file-transfer';
import { deviceSecureStorage } from './secure-storage';
import type { Services } from './services';
import { createDeviceSocket } from './socket';
import { deviceSystemSettings } from './system-settings';
import { DeviceVideoViewer } from './video-viewer';

/** Each entry point adds its own `pushService`. */
export const deviceServices: Omit<Services, 'pushService'> = {
  connectOptions: { defaultServerAddress: '', allowsPlainHttp: false },
  connectivity: deviceConnectivity,
  createSocket: createDeviceSocket,
  datePicker: deviceDatePicker,
  DocumentViewer: DeviceDocumentViewer,
  filePicker: deviceFilePicker,
  fileTransfer: deviceFileTransfer,
  secureStorage: deviceSecureStorage,
  systemSettings: deviceSystemSettings,
  VideoViewer: DeviceVideoViewer,
};
