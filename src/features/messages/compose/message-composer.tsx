import { useEffect, useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { Composer } from '../../../components/composer/composer';
import { useRoomName } from '../../../components/use-room-name';
import { useUnsavedChangesGuard } from '../../../ui/use-unsaved-changes-guard';
import { AttachmentTray } from '../../files/attachments/attachment-tray';
import { COMPOSER_NATIVE_ID } from '../keyboard-layout';
import { EditingBar } from './editing-bar';
import { useMentionSuggestions } from './use-mention-suggestions';
import { useMessageComposer, type MessageComposerOptions } from './use-message-composer';

const MAX_MESSAGE_LENGTH = 10_000;
// The placeholder of a multiline input wraps instead of truncating.
const MAX_PLACEHOLDER_NAME_LENGTH = 16;

function formatPlaceholder({ room, threadParentId }: MessageComposerOptions, roomName: string): string {
  if (threadParentId) return 'Reply in thread';
  if (roomName.length > MAX_PLACEHOLDER_NAME_LENGTH) return 'Write a message';
  return room.type === 'channel' ? `Message #${roomName}` : `Message ${roomName}`;
}

export function MessageComposer(options: MessageComposerOptions): ReactNode {
  const { room, editTarget, onStopEditing } = options;
  const { text, attachments, canSubmit, commandSuggestions, changeText, submitText } = useMessageComposer(options);
  const getMentionSuggestions = useMentionSuggestions(room);
  const roomName = useRoomName(room);
  const inputRef = useRef<TextInput>(null);
  const isEditing = editTarget !== undefined;

  // Unlike a draft, an edit is not stored.
  useUnsavedChangesGuard(isEditing);
  useEffect(() => {
    if (isEditing) inputRef.current?.focus();
  }, [isEditing]);

  return (
    <Composer
      value={text}
      placeholder={isEditing ? 'Edit message' : formatPlaceholder(options, roomName)}
      maxLength={MAX_MESSAGE_LENGTH}
      canSubmit={canSubmit}
      isEditing={isEditing}
      inputRef={inputRef}
      inputNativeId={COMPOSER_NATIVE_ID}
      getSuggestions={(word) => [...commandSuggestions, ...getMentionSuggestions(word)]}
      onChangeText={changeText}
      onSubmit={submitText}
      onAttach={isEditing ? undefined : attachments.pickAttachments}
    >
      {isEditing && <EditingBar onCancel={onStopEditing} />}
      {!isEditing && <AttachmentTray attachments={attachments} />}
    </Composer>
  );
}
