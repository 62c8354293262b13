import { useQuery } from '@tanstack/react-query';

import { getWorkspaceQuery } from '../../api/workspace/workspace-queries';
import { useFilePicker, type FilePickerOptions } from '../../components/files/use-file-picker';
import { formatBytes } from '../../lib/format-bytes';
import { useServices } from '../../services/services';
import type { LocalFile } from '../../types/files';
import { showConfirmDialog } from '../../ui/confirm-dialog';
import type { DialogOptions } from '../../ui/dialog';
import { showToast } from '../../ui/toast';

const MAX_LISTED_NAME_COUNT = 3;

interface UploadPickerOptions extends Pick<FilePickerOptions, 'title' | 'header'> {
  /** A selection of more than `maxCount` files is refused whole, with `message`. */
  countLimit?: { maxCount: number; message: string };
  /** Receives the picked files that are within the limit, which may be none. */
  onPick: (files: LocalFile[]) => void;
}

function createOversizeDialog(files: LocalFile[], maxUploadBytes: number): DialogOptions {
  const lines = files.slice(0, MAX_LISTED_NAME_COUNT).map((file) => `${file.name} is ${formatBytes(file.sizeBytes)}.`);
  return {
    title: files.length === 1 ? 'This file is too large' : `${files.length} files are too large`,
    message: [...lines, `The limit is ${formatBytes(maxUploadBytes)} per file.`].join('\n'),
    confirmLabel: 'Choose again',
    cancelLabel: 'Close',
  };
}

/** `useFilePicker`, with files over the workspace's limit refused before they upload. */
export function useUploadPicker(): (options: UploadPickerOptions) => void {
  const openFilePicker = useFilePicker();
  const { fileTransfer } = useServices();
  // Until the limit has loaded, the server alone enforces it.
  const maxUploadBytes = useQuery(getWorkspaceQuery()).data?.maxUploadBytes ?? Infinity;

  const releaseFiles = (files: LocalFile[]) => files.forEach((file) => fileTransfer.releaseFile(file.uri));

  function openUploadPicker(options: UploadPickerOptions): void {
    const { countLimit, onPick } = options;

    async function checkFiles(files: LocalFile[]): Promise<void> {
      if (countLimit && files.length > countLimit.maxCount) {
        releaseFiles(files);
        return showToast(countLimit.message);
      }
      const oversizedFiles = files.filter((file) => file.sizeBytes > maxUploadBytes);
      onPick(files.filter((file) => !oversizedFiles.includes(file)));
      if (oversizedFiles.length === 0) return;
      releaseFiles(oversizedFiles);
      if (await showConfirmDialog(createOversizeDialog(oversizedFiles, maxUploadBytes))) openUploadPicker(options);
    }
    openFilePicker({ ...options, onPick: checkFiles });
  }

  return openUploadPicker;
}
