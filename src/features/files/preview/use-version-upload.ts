import { useUploads, type Upload, type UploadTarget } from '../../../store/uploads-store';
import { useUploader } from '../../../sync/files/uploader';
import type { RoomFile } from '../../../types/files';
import { useUploadPicker } from '../use-upload-picker';

/** Uploads a picked file under the name of `file`, which makes it the next version whatever its own name is. */
export function useVersionUpload({ roomId, folderId, name }: RoomFile): {
  uploads: Upload[];
  uploadVersion: () => void;
} {
  const target: UploadTarget = { roomId, purpose: 'document', folderId: folderId ?? undefined };
  const uploads = useUploads(target).filter((upload) => upload.localFile.name === name);
  const openUploadPicker = useUploadPicker();
  const { startUpload } = useUploader();

  const uploadVersion = () =>
    openUploadPicker({
      title: 'Add a version',
      countLimit: { maxCount: 1, message: 'Choose one file for a new version' },
      onPick: (localFiles) => localFiles.forEach((localFile) => startUpload({ ...localFile, name }, target)),
    });
  return { uploads, uploadVersion };
}
