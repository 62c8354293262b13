import { format } from 'date-fns/format';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile } from '../types/files';

export type FileSource = 'camera' | 'gallery' | 'documents';

export interface FilePicker {
  /** Asks if the system still allows asking. The gallery and document pickers need no permission. */
  requestCameraPermission(): Promise<boolean>;
  /** Resolves with no files if the user cancels. `isAvatar` picks one photo and crops it to a square. */
  pickFiles(source: FileSource, options: { isAvatar: boolean }): Promise<LocalFile[]>;
}

const UNKNOWN_MIME = 'application/octet-stream';
const CAMERA_QUALITY = 0.85;

const AVATAR_OPTIONS: ImagePicker.ImagePickerOptions = { allowsEditing: true, aspect: [1, 1], quality: CAMERA_QUALITY };

const GALLERY_OPTIONS: ImagePicker.ImagePickerOptions = {
  mediaTypes: ['images', 'videos'],
  allowsMultipleSelection: true,
  orderedSelection: true,
  // Without these, iOS returns HEIC, which the server cannot make a thumbnail of, and fails on a video in iCloud.
  preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
  shouldDownloadFromNetwork: true,
};

function createLocalFile(uri: string, name: string, mime?: string, sizeBytes?: number): LocalFile {
  return { uri, name, mime: mime ?? UNKNOWN_MIME, sizeBytes: sizeBytes ?? new File(uri).size };
}

/** The index keeps the files of one selection from becoming versions of each other. */
function createDatedName({ type, uri }: ImagePicker.ImagePickerAsset, index: number): string {
  const stem = `${type === 'video' ? 'Video' : 'Photo'} ${format(new Date(), 'yyyy-MM-dd HH.mm.ss')}`;
  return `${stem}${index > 0 ? ` (${index + 1})` : ''}${Paths.extname(uri)}`;
}

async function takePhoto(isAvatar: boolean): Promise<LocalFile[]> {
  const { assets } = await ImagePicker.launchCameraAsync(isAvatar ? AVATAR_OPTIONS : { quality: CAMERA_QUALITY });
  // The camera's own file name is null on iOS and a random id on Android.
  return (assets ?? []).map((asset, index) =>
    createLocalFile(asset.uri, createDatedName(asset, index), asset.mimeType, asset.fileSize),
  );
}

async function pickFromGallery(isAvatar: boolean): Promise<LocalFile[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync(isAvatar ? AVATAR_OPTIONS : GALLERY_OPTIONS);
  return (assets ?? []).map((asset, index) =>
    createLocalFile(asset.uri, asset.fileName ?? createDatedName(asset, index), asset.mimeType, asset.fileSize),
  );
}

async function pickDocuments(): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true });
  return (assets ?? []).map((asset) => createLocalFile(asset.uri, asset.name, asset.mimeType, asset.size));
}

const PICKERS_BY_SOURCE = { camera: takePhoto, gallery: pickFromGallery, documents: pickDocuments };

export const deviceFilePicker: FilePicker = {
  requestCameraPermission: async () => (await ImagePicker.requestCameraPermissionsAsync()).granted,
  pickFiles: (source, { isAvatar }) => PICKERS_BY_SOURCE[source](isAvatar),
};
