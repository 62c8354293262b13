import { useEffect, useState } from 'react';

import { downloadFile } from '../../../api/files/transfer-requests';
import { showErrorToast } from '../../../components/show-error-toast';
import type { DownloadedFile } from '../../../services/file-transfer';
import { useServices } from '../../../services/services';
import { showToast } from '../../../ui/toast';

interface FileDownload {
  /** Between 0 and 1; undefined while nothing is downloading. */
  progress: number | undefined;
  saveFile: () => void;
  shareFile: () => void;
  cancelDownload: () => void;
}

/** Downloads one version at a time and hands it to the system. Leaving the screen cancels the download. */
export function useFileDownload(fileId: string, version: number): FileDownload {
  const { fileTransfer } = useServices();
  const [abortController, setAbortController] = useState<AbortController>();
  const [progress, setProgress] = useState(0);
  useEffect(() => () => abortController?.abort(), [abortController]);

  async function runDownload(deliverFile: (file: DownloadedFile) => Promise<void>): Promise<void> {
    if (abortController) return;
    const controller = new AbortController();
    setAbortController(controller);
    setProgress(0);
    const options = { signal: controller.signal, onProgress: setProgress };
    const file = await downloadFile(fileTransfer, { fileId, version }, options).catch((error) => {
      if (!controller.signal.aborted) showErrorToast(error);
    });
    setAbortController(undefined);
    if (file) await deliverFile(file);
  }

  async function saveDownloadedFile(file: DownloadedFile): Promise<void> {
    try {
      if (await fileTransfer.saveFile(file)) showToast(`Saved ${file.name}`);
    } catch {
      showToast("Couldn't save it there. That folder may already have a file with this name.");
    }
  }

  return {
    progress: abortController && progress,
    saveFile: () => void runDownload(saveDownloadedFile),
    shareFile: () => void runDownload((file) => fileTransfer.shareFile(file).catch(showErrorToast)),
    cancelDownload: () => abortController?.abort(),
  };
}
