import type { Services } from '../../src/services/services';
import { previewDatePicker } from './date-picker';
import { previewFilePicker } from './file-picker';
import { previewFileTransfer } from './file-transfer';
import { PreviewDocumentViewer, PreviewVideoViewer } from './file-viewers';
import { previewSecureStorage } from './secure-storage';
import { createPreviewSocket } from './socket';
import { previewSystemSettings } from './system-settings';

/** Fakes for the device services that do not work in a browser. */
export const previewServices = {
  createSocket: createPreviewSocket,
  datePicker: previewDatePicker,
  DocumentViewer: PreviewDocumentViewer,
  filePicker: previewFilePicker,
  fileTransfer: previewFileTransfer,
  secureStorage: previewSecureStorage,
  systemSettings: previewSystemSettings,
  VideoViewer: PreviewVideoViewer,
} satisfies Partial<Services>;
