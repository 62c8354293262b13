import { useQueryClient } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { deleteAvatar, uploadAvatar } from '../../api/files/transfer-requests';
import { useFilePicker } from '../../components/files/use-file-picker';
import { runAction } from '../../components/run-action';
import { UserAvatar } from '../../components/user-avatar';
import { useServices } from '../../services/services';
import { createStyles } from '../../theme/create-styles';
import { floatingShadow, radii, spacing } from '../../theme/metrics';
import type { User } from '../../types/users';
import { Icon } from '../../ui/icon';
import { Pressable } from '../../ui/pressable';
import { Spinner } from '../../ui/spinner';

const BADGE_SIZE = 32;

export function AvatarButton({ user }: { user: User }): ReactNode {
  const styles = useStyles();
  const queryClient = useQueryClient();
  const { fileTransfer } = useServices();
  const openFilePicker = useFilePicker();
  const [isSaving, setIsSaving] = useState(false);

  async function saveAvatar(request: () => Promise<void>, successMessage: string): Promise<void> {
    setIsSaving(true);
    await runAction(request, { successMessage });
    setIsSaving(false);
  }

  function changePhoto(): void {
    const removePhoto = () => saveAvatar(() => deleteAvatar(queryClient), 'Photo removed');
    openFilePicker({
      title: 'Profile photo',
      isAvatar: true,
      extraActions: [
        user.avatarFileId !== null && { label: 'Remove photo', icon: Trash, destructive: true, onPress: removePhoto },
      ],
      onPick: ([photo]) => saveAvatar(() => uploadAvatar(queryClient, fileTransfer, photo), 'Photo updated'),
    });
  }

  return (
    <Pressable aria-label="Change profile photo" disabled={isSaving} onPress={changePhoto}>
      <UserAvatar userId={user.id} size={88} />
      <View style={styles.badge}>{isSaving ? <Spinner /> : <Icon icon={Camera} size={17} />}</View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xxs,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
  },
}));
