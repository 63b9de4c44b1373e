import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices, useUserSession } from '@context/ServicesContext';
import { validationText } from '@i18n/messages';
import type { Audience } from '@models/accounts/Access';
import { sendMessage } from '@models/tickets/TicketOperations';
import { newId } from '@services/server/api';
import { useTask } from '@viewmodels/common/OperationViewModel';
import {
  contentOf,
  type MessageDraft,
  type MessagePayload,
} from './messageDraft';

/** With a refused message's id and time, that message is replaced in its place. */
type Address = Pick<MessagePayload, 'ticketId'> &
  Partial<Pick<MessagePayload, 'machineId' | 'messageId' | 'writtenAt'>>;

export interface Sending {
  /** True once the outbox has it on disk. */
  queue(draft: MessageDraft, audience: Audience): Promise<boolean>;
  busy: boolean;
  error: string | undefined;
  clearError(): void;
}

export function useSending(address: Address): Sending {
  const { i18n } = useTranslation();
  const { clock } = useServices();
  const { outbox } = useUserSession();
  const [objection, setObjection] = useState<string>();
  // A second tap can come before the render that disables the button.
  const isSaving = useRef(false);
  const saving = useTask((payload: MessagePayload, { files }: MessageDraft) =>
    outbox.add(sendMessage, {
      id: payload.messageId,
      lane: payload.ticketId,
      payload,
      files,
    }),
  );

  return {
    async queue(draft, audience) {
      const { data, error } = sendMessage.payload.safeParse({
        messageId: newId(),
        writtenAt: Math.round(clock.now()),
        ...address,
        ...contentOf(draft, audience),
      });
      const issue = error?.issues[0];
      setObjection(issue && validationText(i18n, issue));
      if (!data || isSaving.current) {
        return false;
      }
      isSaving.current = true;
      const { ok } = await saving.run(data, draft);
      isSaving.current = false;
      return ok;
    },
    busy: saving.busy,
    error: objection ?? saving.error,
    clearError() {
      setObjection(undefined);
      saving.clearError();
    },
  };
}
