import { useState } from 'react';
import type { z } from 'zod';
import { useUserSession } from '@context/ServicesContext';
import type { Draft } from '@models/common/Drafts';
import type { QueuedFile } from '@models/common/OutboxEntry';
import type { ticketFieldsSchema } from '@models/tickets/TicketOperations';
import { useDraft } from '@viewmodels/common/KeptViewModel';
import {
  type AttachmentPicker,
  useAttachmentPicker,
} from '@viewmodels/media/AttachmentPickerViewModel';
import type { QueuedTicket } from './TicketRowsViewModel';

export type TicketInput = z.input<typeof ticketFieldsSchema>;

export interface TicketDraft {
  fields: TicketInput | undefined;
  setFields(fields: TicketInput): void;
  picker: AttachmentPicker;
  hasContent: boolean;
  /** Leaving now would lose changes. */
  isAtRisk: boolean;
  /** Deletes the files that only the draft holds. */
  discard(): void;
  /** Ends the draft once the outbox holds its files. */
  handOver(): void;
}

/** A new ticket's draft is kept on the device. Changes to a refused one last only until they are sent or given up. */
export function useTicketDraft(
  key: string,
  refused: QueuedTicket | undefined,
): TicketDraft {
  const { unsent } = useUserSession();
  const lasting = useDraft('newTicket', key);
  const passing = useState<Draft<'newTicket'> | null>(null);
  const [draft, keep] = refused ? passing : lasting;
  const borrowed = refused?.files ?? [];
  const files = draft?.files ?? borrowed;

  function end(staying: readonly QueuedFile[]): void {
    const others = [...files, ...borrowed].filter(
      file => !staying.includes(file),
    );
    unsent.dropFiles(others).catch(() => undefined);
    keep(null);
  }

  return {
    fields: draft?.fields,
    setFields: fields =>
      keep(current => ({ ...current, fields: { ...fields } })),
    picker: useAttachmentPicker(
      files,
      change =>
        keep(current => ({
          ...current,
          files: change(current?.files ?? borrowed),
        })),
      borrowed,
    ),
    hasContent: Boolean(
      draft?.fields?.title ||
        draft?.fields?.description ||
        draft?.files?.length,
    ),
    isAtRisk: Boolean(refused && draft),
    discard: () => end(borrowed),
    handOver: () => end(files),
  };
}
