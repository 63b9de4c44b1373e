import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import type { Audience } from '@models/accounts/Access';
import type { QueuedFile } from '@models/common/OutboxEntry';
import { SECOND } from '@models/common/Time';
import type { Presence } from '@models/tickets/Presence';
import { sideOf, type Ticket } from '@models/tickets/Ticket';
import type { MessageCitation } from '@models/tickets/TicketMessage';
import type { Side } from '@models/tickets/TicketMoves';
import { isFinished, type ReplyStatus } from '@models/tickets/TicketStatus';
import { useDraft } from '@viewmodels/common/KeptViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import {
  type AttachmentPicker,
  useAttachmentPicker,
} from '@viewmodels/media/AttachmentPickerViewModel';
import { usePresence } from './AttentionViewModel';
import {
  BLANK_DRAFT,
  hasContent,
  type Insertion,
  type MessageDraft,
  orNothing,
  remainderOf,
  withInsertion,
  withoutCitation,
} from './messageDraft';
import { type Outlook, outlookOf } from './replyOutlook';
import { useSending } from './SendingViewModel';

type Change = (change: (current: MessageDraft) => MessageDraft) => void;

export interface DraftEditor {
  draft: MessageDraft;
  picker: AttachmentPicker;
  setBody(body: string): void;
  removeCitation(citation: MessageCitation): void;
}

export function useDraftEditor(
  draft: MessageDraft,
  change: Change,
  borrowed?: readonly QueuedFile[],
): DraftEditor {
  return {
    draft,
    picker: useAttachmentPicker(
      draft.files,
      update =>
        change(current => ({ ...current, files: update(current.files) })),
      borrowed,
    ),
    setBody: body => change(current => ({ ...current, body })),
    removeCitation: citation =>
      change(current => withoutCitation(current, citation)),
  };
}

export interface Composing extends DraftEditor {
  side: Side;
  /** `staff` writes an internal note. */
  audience: Audience;
  setAudience(audience: Audience): void;
  hasDraft(audience: Audience): boolean;
  insert(insertion: Insertion): void;
  /** Whether this message may also set the ticket's status. */
  takesStatus: boolean;
  setStatus(status: ReplyStatus | null): void;
  outlook: Outlook | null;
  others: Presence[];
  isWritten: boolean;
  canSend: boolean;
  send(): void;
  error: string | undefined;
}

const TYPING_LAPSES_MS = 5 * SECOND;

function useTyping(): [isTyping: boolean, noteKey: () => void] {
  const [isTyping, setIsTyping] = useState(false);
  const lapse = useDebouncedCallback(setIsTyping, TYPING_LAPSES_MS);
  return [
    isTyping,
    () => {
      setIsTyping(true);
      lapse(false);
    },
  ];
}

/** A reply and a note are two drafts, and nothing but the user's tap changes which one is open. */
export function useComposer(
  ticketId: string,
  ticket: Ticket | null,
): Composing {
  const side = sideOf(useMember());
  const drafts = {
    everyone: useDraft('reply', ticketId),
    staff: useDraft('note', ticketId),
  };
  const hasDraft = (kind: Audience): boolean => drafts[kind][0] !== null;
  const startsWithNote =
    hasDraft('staff') || (ticket?.status === 'closed' && !hasDraft('everyone'));
  const [audience, setAudience] = useState<Audience>(
    side === 'staff' && startsWithNote ? 'staff' : 'everyone',
  );

  const [kept, keep] = drafts[audience];
  const takesStatus =
    side === 'staff' &&
    audience === 'everyone' &&
    !isFinished(ticket?.status ?? 'open');
  const draft = {
    ...(kept ?? BLANK_DRAFT),
    ...(!takesStatus && { status: null }),
  };
  const sending = useSending({ ticketId, machineId: ticket?.machineId });
  const change: Change = update => {
    sending.clearError();
    keep(current => orNothing(update(current ?? BLANK_DRAFT)));
  };
  const editor = useDraftEditor(draft, change);

  const [isTyping, noteKey] = useTyping();
  const isWritten = hasContent(draft);
  const outlook = ticket && outlookOf(ticket, side, audience);
  const canSend =
    isWritten && !editor.picker.busy && outlook?.kind !== 'closed';

  return {
    ...editor,
    side,
    audience,
    setAudience(next) {
      sending.clearError();
      setAudience(next);
    },
    hasDraft,
    setBody(body) {
      noteKey();
      editor.setBody(body);
    },
    insert: insertion => change(current => withInsertion(current, insertion)),
    takesStatus,
    setStatus: status => change(current => ({ ...current, status })),
    outlook: outlook?.kind === 'reopens' && !isWritten ? null : outlook,
    others: usePresence(ticket?.id ?? null, isTyping && isWritten),
    isWritten,
    canSend,
    async send() {
      if (canSend && (await sending.queue(draft, audience))) {
        change(current => remainderOf(current, draft));
      }
    },
    error: sending.error,
  };
}
