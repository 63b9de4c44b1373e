import { useState } from 'react';
import { useUserSession } from '@context/ServicesContext';
import { type Audience, isStaff } from '@models/accounts/Access';
import type { QueuedFile } from '@models/common/OutboxEntry';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { type DraftEditor, useDraftEditor } from './ComposerViewModel';
import type { MessageDraft } from './messageDraft';
import { useSending } from './SendingViewModel';
import type { QueuedMessage } from './threadRows';

interface Correction extends DraftEditor {
  kind: Audience | 'customer';
  /** A staff reply may become a note. A note never becomes a reply. */
  setIsNote: ((isNote: boolean) => void) | null;
  send(): void;
  cancel(): void;
  busy: boolean;
  error: string | undefined;
}

/** Edits a refused message. The outbox keeps the original until the new one takes its place. */
export function useCorrection(
  { payload, files }: QueuedMessage,
  onDone: () => void,
): Correction {
  const { unsent } = useUserSession();
  const isForStaff = isStaff(useMember());
  const wasNote = payload.audience === 'staff';
  const [isNote, setIsNote] = useState(wasNote);
  const audience = isNote ? 'staff' : 'everyone';
  const [draft, change] = useState<MessageDraft>({
    body: payload.body,
    citations: payload.citations ?? [],
    status: payload.status ?? null,
    files,
  });
  const editor = useDraftEditor(draft, change, files);
  const sending = useSending(payload);

  function finish(staying: QueuedFile[], others: QueuedFile[]): void {
    const leftOver = others.filter(file => !staying.includes(file));
    unsent.dropFiles(leftOver).catch(() => undefined);
    onDone();
  }

  return {
    ...editor,
    kind: isForStaff ? audience : 'customer',
    setIsNote: isForStaff && !wasNote ? setIsNote : null,
    async send() {
      if (await sending.queue(draft, audience)) {
        finish(draft.files, files);
      }
    },
    cancel: () => finish(files, draft.files),
    busy: sending.busy || editor.picker.busy,
    error: sending.error,
  };
}
