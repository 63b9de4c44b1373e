import type { Audience } from '@models/accounts/Access';
import type { Draft } from '@models/common/Drafts';
import type { InputOf } from '@models/common/Operation';
import type { MessageCitation } from '@models/tickets/TicketMessage';
import type { sendMessage } from '@models/tickets/TicketOperations';
import type { ReplyStatus } from '@models/tickets/TicketStatus';

export type MessageDraft = Draft<'reply'>;

export const BLANK_DRAFT: MessageDraft = {
  body: '',
  files: [],
  citations: [],
  status: null,
};

export const hasContent = ({ body, files }: MessageDraft): boolean =>
  body.trim() !== '' || files.length > 0;

/** An emptied draft is forgotten, so that its status cannot ride on the next message unseen. */
export const orNothing = (draft: MessageDraft): MessageDraft | null =>
  draft.body || draft.files.length > 0 || draft.citations.length > 0
    ? draft
    : null;

/** A saved reply, or a passage of a manual. */
export interface Insertion {
  text: string;
  status?: ReplyStatus | null;
  citation?: MessageCitation;
}

export const citationKey = ({ sourceId, page }: MessageCitation): string =>
  `${sourceId}/${page}`;

export const withoutCitation = (
  draft: MessageDraft,
  citation: MessageCitation,
): MessageDraft => ({
  ...draft,
  citations: draft.citations.filter(
    other => citationKey(other) !== citationKey(citation),
  ),
});

export const withInsertion = (
  draft: MessageDraft,
  { text, status, citation }: Insertion,
): MessageDraft => ({
  ...draft,
  body: [draft.body.trimEnd(), text].filter(Boolean).join('\n\n'),
  status: status ?? draft.status,
  citations: citation
    ? [...withoutCitation(draft, citation).citations, citation]
    : draft.citations,
});

/** What was typed while `sent` was being written to disk. */
export const remainderOf = (
  { body }: MessageDraft,
  sent: MessageDraft,
): MessageDraft => ({
  ...BLANK_DRAFT,
  body: body.startsWith(sent.body) ? body.slice(sent.body.length) : body,
});

export type MessagePayload = InputOf<typeof sendMessage>;

export const contentOf = (
  { body, files, citations, status }: MessageDraft,
  audience: Audience,
): Omit<MessagePayload, 'ticketId' | 'messageId'> => ({
  body,
  audience,
  citations,
  attachmentKeys: files.map(({ key }) => key),
  status: audience === 'staff' ? null : status,
});
