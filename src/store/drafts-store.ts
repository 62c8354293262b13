import { createAccountStore } from './account-store';

/** A room's composer, or with `threadParentId` a thread's. */
export interface DraftTarget {
  roomId: string;
  threadParentId?: string;
  /** The room's Agent Panel instead. */
  isAgentPrompt?: boolean;
}

export const useDraftsStore = createAccountStore<{ drafts: Record<string, string> }>({
  name: 'drafts',
  version: 1,
  initialState: { drafts: {} },
});

function getDraftKey({ roomId, threadParentId, isAgentPrompt }: DraftTarget): string {
  if (isAgentPrompt) return `${roomId}/agents`;
  return threadParentId ? `${roomId}/${threadParentId}` : roomId;
}

export function useDraft(target: DraftTarget): string {
  return useDraftsStore((state) => state.drafts[getDraftKey(target)] ?? '');
}

/** Stores `text` as the draft of `target`; an empty `text` removes the draft. */
export function saveDraft(target: DraftTarget, text: string): void {
  const key = getDraftKey(target);
  const drafts = { ...useDraftsStore.getState().drafts, [key]: text };
  if (text === '') delete drafts[key];
  useDraftsStore.setState({ drafts });
}

/** Removes `submittedText` from the draft of `target`, and keeps what the user typed during its request. */
export function removeFromDraft(target: DraftTarget, submittedText: string): void {
  const draft = useDraftsStore.getState().drafts[getDraftKey(target)];
  if (draft?.startsWith(submittedText)) saveDraft(target, draft.slice(submittedText.length).trimStart());
}
