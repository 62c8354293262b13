import { useRef, useState } from 'react';

import type { Suggestion } from '../../../components/composer/suggestion-list';
import { runAction } from '../../../components/run-action';
import { removeFromDraft, saveDraft, useDraft } from '../../../store/drafts-store';
import { sendMessage } from '../../../sync/messages/message-writes';
import type { Room } from '../../../types/rooms';
import { playImpactHaptic } from '../../../ui/haptics';
import { useComposerAttachments, type ComposerAttachments } from '../../files/attachments/use-composer-attachments';
import type { EditTarget } from '../conversation-context';
import { runCommandText } from './run-command-text';
import { getCommandSuggestions, useCommands } from './use-commands';
import { useTypingAnnouncer } from './use-typing-announcer';

export interface MessageComposerOptions {
  room: Room;
  threadParentId?: string;
  editTarget: EditTarget | undefined;
  onStopEditing: () => void;
  /** Called once a new message is in the outbox. */
  onSend: () => void;
}

interface MessageComposerState {
  text: string;
  attachments: ComposerAttachments;
  canSubmit: boolean;
  commandSuggestions: Suggestion[];
  changeText: (text: string) => void;
  submitText: () => Promise<void>;
}

/** Holds the composer's text: the conversation's draft, or `editTarget`, which leaves the draft untouched. */
export function useMessageComposer({
  room,
  threadParentId,
  editTarget,
  onStopEditing,
  onSend,
}: MessageComposerOptions): MessageComposerState {
  const draftTarget = { roomId: room.id, threadParentId };
  const draft = useDraft(draftTarget);
  const attachments = useComposerAttachments(draftTarget);
  const commands = useCommands(draftTarget);
  const reportTyping = useTypingAnnouncer(draftTarget);
  // The text stays until the outbox has stored it, and a second tap meanwhile must not send it again.
  const isSubmittingRef = useRef(false);
  // Held here rather than in `editTarget`, so that a keystroke does not re-render the conversation.
  const [edit, setEdit] = useState<{ target: EditTarget; text: string }>();
  const text = edit && edit.target === editTarget ? edit.text : (editTarget?.text ?? draft);

  function changeText(nextText: string): void {
    if (editTarget) return setEdit({ target: editTarget, text: nextText });
    saveDraft(draftTarget, nextText);
    if (nextText !== '') reportTyping();
  }

  async function sendDraft(): Promise<void> {
    const outcome = await runCommandText(commands, draft);
    if (outcome === 'completed') removeFromDraft(draftTarget, draft);
    if (outcome !== 'message') return;
    await sendMessage({ ...draftTarget, text: draft.trim(), attachmentIds: attachments.attachmentIds });
    attachments.clearAttachments();
    saveDraft(draftTarget, '');
    onSend();
  }

  async function saveEdit(target: EditTarget): Promise<void> {
    await target.saveText(text.trim());
    onStopEditing();
  }

  async function submitText(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    playImpactHaptic();
    await runAction(() => (editTarget ? saveEdit(editTarget) : sendDraft()));
    isSubmittingRef.current = false;
  }

  const commandSuggestions = editTarget ? [] : getCommandSuggestions(commands, draft);
  const hasText = text.trim() !== '';
  const canSubmit = editTarget ? hasText : attachments.isReady && (hasText || attachments.uploads.length > 0);
  return { text, attachments, canSubmit, commandSuggestions, changeText, submitText };
}
