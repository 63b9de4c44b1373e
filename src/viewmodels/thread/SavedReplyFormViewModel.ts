import { useRef, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import type { z } from 'zod';
import {
  type Placeholder,
  placeholderText,
  savedReplies,
  type SavedReply,
  savedReplyFieldsSchema,
} from '@models/tickets/SavedReply';
import {
  deleteSavedReply,
  storeSavedReply,
} from '@models/tickets/TicketOperations';
import type { ReplyStatus } from '@models/tickets/TicketStatus';
import { useNavigator, useParams } from '@navigation/hooks';
import { newId } from '@services/server/api';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  type Outcome,
  useOperation,
} from '@viewmodels/common/OperationViewModel';

interface EditedReply extends LiveRecord<SavedReply> {
  isNew: boolean;
  goBack(): void;
}

/** Keeps the reply as it was first seen, so that a colleague who deletes it takes no one's form away. */
export function useEditedReply(): EditedReply {
  const { replyId } = useParams<'SavedReplyForm'>();
  const live = useRecord(savedReplies, replyId);
  const [record, setRecord] = useState(live.record);
  if (live.record && !record) {
    setRecord(live.record);
  }
  return { ...live, record, isNew: !replyId, goBack: useNavigator().goBack };
}

type Schema = typeof savedReplyFieldsSchema;
type Selection = { start: number; end: number };

interface Step {
  run(): void;
  busy: boolean;
  error: string | undefined;
}

interface SavedReplyForm {
  control: Control<z.input<Schema>, unknown, z.output<Schema>>;
  select(selection: Selection): void;
  /** Puts it where the cursor last was. */
  insert(placeholder: Placeholder): void;
  status: ReplyStatus | null;
  setStatus(status: ReplyStatus | null): void;
  saving: Step;
  removal: Step & { isAsking: boolean; ask(isAsking: boolean): void };
  guard: LeaveGuard;
}

export function useSavedReplyForm(reply: SavedReply | null): SavedReplyForm {
  const navigator = useNavigator();
  const [replyId] = useState(() => reply?.id ?? newId());
  const { control, handleSubmit, formState, getValues, setValue } =
    useSchemaForm(savedReplyFieldsSchema, {
      name: reply?.name ?? '',
      body: reply?.body ?? '',
      status: reply?.status ?? null,
    });
  const { field: status } = useController({ control, name: 'status' });
  const guard = useLeaveGuard(formState.isDirty);
  const storing = useOperation(storeSavedReply);
  const deleting = useOperation(deleteSavedReply);
  const [isAsking, ask] = useState(false);
  const cursor = useRef<Selection | null>(null);

  function leaveIfDone({ ok }: Outcome<unknown>): void {
    if (ok) {
      ask(false);
      guard.leave(navigator.goBack);
    }
  }

  return {
    control,
    select(selection) {
      cursor.current = selection;
    },
    insert(placeholder) {
      const body = getValues('body');
      const { start = body.length, end = body.length } = cursor.current ?? {};
      const before = body.slice(0, start) + placeholderText(placeholder);
      setValue('body', before + body.slice(end), {
        shouldDirty: true,
        shouldValidate: true,
      });
      cursor.current = { start: before.length, end: before.length };
    },
    status: status.value ?? null,
    setStatus: status.onChange,
    saving: {
      ...storing,
      run: () =>
        handleSubmit(fields =>
          storing.run({ ...fields, replyId }).then(leaveIfDone),
        )(),
    },
    removal: {
      ...deleting,
      run: () => deleting.run({ replyId }).then(leaveIfDone),
      isAsking,
      ask,
    },
    guard,
  };
}
