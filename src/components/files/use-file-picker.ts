import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';

import type { FileSource } from '../../services/file-picker';
import { useServices } from '../../services/services';
import { useIsOffline } from '../../store/connection-store';
import type { LocalFile } from '../../types/files';
import { showActionSheet, type SheetAction } from '../../ui/action-sheet';
import { showConfirmDialog } from '../../ui/confirm-dialog';
import { showToast } from '../../ui/toast';

export interface FilePickerOptions {
  title: string;
  /** Picks one square photo. */
  isAvatar?: boolean;
  /** Shown above the sources. */
  header?: ReactNode;
  /** Shown below the sources. */
  extraActions?: (SheetAction | false)[];
  /** Not called if the user cancels. */
  onPick: (files: [LocalFile, ...LocalFile[]]) => void;
}

const CAMERA_DENIED_DIALOG = {
  title: 'Camera access is off',
  message: 'Roomstead needs the camera to take a photo. Allow it in Settings, or choose a photo or file instead.',
  confirmLabel: 'Open Settings',
  cancelLabel: 'Not now',
};

/** Returns the function that offers the camera, the gallery and the document picker in a sheet. */
export function useFilePicker(): (options: FilePickerOptions) => void {
  const { filePicker, systemSettings } = useServices();
  const isOffline = useIsOffline();

  async function pickFiles(source: FileSource, { isAvatar = false, onPick }: FilePickerOptions): Promise<void> {
    if (source === 'camera' && !(await filePicker.requestCameraPermission())) {
      if (await showConfirmDialog(CAMERA_DENIED_DIALOG)) await systemSettings.openAppSettings();
      return;
    }
    const [firstFile, ...otherFiles] = await filePicker.pickFiles(source, { isAvatar });
    if (firstFile) onPick([firstFile, ...otherFiles]);
  }

  return (options) => {
    const { title, isAvatar, header, extraActions = [] } = options;
    if (isOffline) return showToast('Uploads need a connection');
    const pickFrom = (source: FileSource) => () =>
      void pickFiles(source, options).catch(() =>
        showToast(source === 'camera' ? "Couldn't open the camera" : "Couldn't read that file. Try another."),
      );

    void showActionSheet({
      title,
      renderHeader: () => header,
      groups: [
        [
          { label: 'Take a photo', icon: Camera, onPress: pickFrom('camera') },
          {
            label: isAvatar ? 'Choose a photo' : 'Choose photos or videos',
            icon: Images,
            onPress: pickFrom('gallery'),
          },
          !isAvatar && { label: 'Choose files', icon: FileUp, onPress: pickFrom('documents') },
        ],
        extraActions,
      ],
    });
  };
}
