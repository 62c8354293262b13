import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';

import type { UploadTarget } from '../../../store/uploads-store';
import { useUploader } from '../../../sync/files/uploader';
import { ListSection } from '../../../ui/list-section';
import { SwitchRow } from '../../../ui/switch';
import { useUploadPicker } from '../use-upload-picker';

function RestrictAccessSwitch({ onChange }: { onChange: (isRestricted: boolean) => void }): ReactNode {
  const [isRestricted, setIsRestricted] = useState(false);

  function changeValue(value: boolean): void {
    setIsRestricted(value);
    onChange(value);
  }

  return (
    <ListSection>
      <SwitchRow
        icon={Lock}
        title="Restrict access"
        subtitle="Only you, until you add others"
        value={isRestricted}
        onValueChange={changeValue}
      />
    </ListSection>
  );
}

/** Returns the function that picks files and uploads them to a folder. */
export function useDocumentUpload(target: UploadTarget): () => void {
  const openUploadPicker = useUploadPicker();
  const { startUpload } = useUploader();

  return () => {
    let isRestricted = false;
    openUploadPicker({
      title: 'Upload',
      header: <RestrictAccessSwitch onChange={(value) => (isRestricted = value)} />,
      onPick: (files) => files.forEach((file) => startUpload(file, target, isRestricted ? 'members' : undefined)),
    });
  };
}
