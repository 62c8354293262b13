import { deviceFilePicker, type FilePicker } from '../../src/services/file-picker';

/** The pickers open a file input. Blocking the camera in the browser's site settings acts as a denied permission. */
export const previewFilePicker: FilePicker = {
  ...deviceFilePicker,
  requestCameraPermission: async () => (await navigator.permissions.query({ name: 'camera' })).state !== 'denied',
};
