import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMessageForErrorCode } from '../../api/error-messages';
import { getFileAppearance } from '../../components/files/file-appearance';
import type { Upload } from '../../store/uploads-store';
import { useUploader } from '../../sync/files/uploader';
import { spacing } from '../../theme/metrics';
import { IconButton } from '../../ui/icon-button';
import { IconTile } from '../../ui/icon-tile';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { formatProgress } from './format-progress';

export function UploadRow({ upload }: { upload: Upload }): ReactNode {
  const { retryUpload, discardUpload } = useUploader();
  const { localFile, progress, errorCode } = upload;
  const failureText = errorCode && (
    <Text variant="subhead" color="danger">
      {getMessageForErrorCode(errorCode)}
    </Text>
  );

  return (
    <ListRow
      title={localFile.name}
      subtitle={failureText ?? formatProgress('Uploading', progress)}
      numberOfLines={errorCode ? 4 : 1}
      leading={<IconTile {...getFileAppearance(localFile)} />}
      isControlFixed={!errorCode}
      control={
        <View style={styles.controls}>
          {errorCode && (
            <IconButton
              icon={RotateCw}
              color="primary"
              label={`Retry ${localFile.name}`}
              onPress={() => retryUpload(upload)}
            />
          )}
          <IconButton
            icon={CircleX}
            color="textTertiary"
            label={`Cancel ${localFile.name}`}
            onPress={() => discardUpload(upload)}
          />
        </View>
      }
    >
      {!errorCode && <ProgressBar progress={progress} label={`Uploading ${localFile.name}`} />}
    </ListRow>
  );
}

const styles = StyleSheet.create({ controls: { flexDirection: 'row', marginRight: -spacing.md } });
