import { useEffect } from 'react';
import type { Control } from 'react-hook-form';
import { isStaff } from '@models/accounts/Access';
import type { ArSession } from '@models/remote/ArSession';
import {
  attachRecording,
  editCallSummary,
  redactCall,
  type SummaryFields,
  summaryFieldsSchema,
} from '@models/remote/RemoteOperations';
import { ticketMessages } from '@models/tickets/TicketMessage';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import type { Attachment } from '@viewmodels/media/AttachmentViewModel';
import { type Queued, useQueued } from '@viewmodels/outbox/QueuedViewModel';

export const useCanEditSummary = ({ redactedAt }: ArSession): boolean =>
  isStaff(useMember()) && redactedAt === null;

/** Empty until the frame's message has arrived, and after it is redacted. */
export const useFrameFiles = (messageId: string): Attachment[] =>
  useRecord(ticketMessages, messageId).record?.files ?? [];

export const useUnsentRecordings = (sessionId: string): Queued[] =>
  useQueued(attachRecording).filter(
    ({ payload, sent }) => payload.sessionId === sessionId && !sent,
  );

interface SummaryForm {
  control: Control<SummaryFields>;
  guard: LeaveGuard;
  redaction: Confirmation<{ sessionId: string }>;
  busy: boolean;
  error: string | undefined;
  submitForm(): void;
}

export function useSummaryForm(
  { id: sessionId, summary, transcript }: ArSession,
  onSaved: () => void,
): SummaryForm {
  const form = useSchemaForm(summaryFieldsSchema, { summary, transcript });
  const guard = useLeaveGuard(form.formState.isDirty);
  const { run, busy, error } = useOperation(editCallSummary);
  const { dirtyFields } = form.formState;

  // The form may have opened on a cached record, or a colleague may have saved meanwhile.
  const { reset } = form;
  useEffect(
    () => reset({ summary, transcript }, { keepDirtyValues: true }),
    [reset, summary, transcript],
  );

  const saveFields = form.handleSubmit(async fields => {
    const hasChanges = Object.keys(dirtyFields).length > 0;
    if (!hasChanges || (await run({ sessionId, ...fields })).ok) {
      guard.leave(onSaved);
    }
  });
  return {
    control: form.control,
    guard,
    redaction: useConfirmation(redactCall),
    busy,
    error,
    submitForm: () => saveFields(),
  };
}
