import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useServices, useUserSession } from '@context/ServicesContext';
import { isStaff } from '@models/accounts/Access';
import { type Machine, machines } from '@models/machines/Machine';
import {
  openTicket,
  ticketFieldsSchema,
} from '@models/tickets/TicketOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import { newId } from '@services/server/api';
import { useCarriedQuestion } from '@viewmodels/chat/CarriedQuestionViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { useIsOnline, useMember } from '@viewmodels/common/SessionViewModel';
import { useRunTicketFields } from '@viewmodels/decisionMaps/MapRunViewModel';
import type { AttachmentPicker } from '@viewmodels/media/AttachmentPickerViewModel';
import { useQueued } from '@viewmodels/outbox/QueuedViewModel';
import { type TicketInput, useTicketDraft } from './TicketDraftViewModel';
import type { QueuedTicket } from './TicketRowsViewModel';

type TicketFields = z.output<typeof ticketFieldsSchema>;

export interface NewTicket {
  ticketId: string;
  /** A link named a machine or an unsent ticket that is not there. */
  isMissing: boolean;
  /** The refused ticket that is being corrected. */
  refused: QueuedTicket | undefined;
  machine: Machine | null;
  /** Null where the machine was given, and is not for choosing. */
  chooseMachine: ((machineId: string) => void) | null;
  isForStaff: boolean;
  control: Control<TicketInput, unknown, TicketFields>;
  picker: AttachmentPicker;
  /** Set while the form shows a draft from an earlier visit. */
  discardDraft: (() => void) | null;
  sendsLater: boolean;
  send(): void;
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
  goBack(): void;
}

const blankFields = (machineId = ''): TicketFields => ({
  machineId,
  title: '',
  description: '',
  priority: 'normal',
  channel: 'app',
  requesterId: null,
});

export function useNewTicket(): NewTicket {
  const navigator = useNavigator();
  const params = useParams<'NewTicket'>();
  const { clock } = useServices();
  const { outbox } = useUserSession();
  const queued = useQueued(openTicket);
  const [refused] = useState(() =>
    queued.find(({ id, refusal }) => refusal && id === params.ticketId),
  );
  // One id for as long as the form is open, so that a double tap opens one ticket.
  const [ticketId] = useState(() => refused?.id ?? newId());

  const draft = useTicketDraft(
    params.chatTurnId ?? params.mapRunId ?? params.machineId ?? 'any',
    refused,
  );
  const [isRestored, setIsRestored] = useState(draft.hasContent);
  const guard = useLeaveGuard(draft.isAtRisk);
  const chatPrefill = useCarriedQuestion(params.chatTurnId);
  const titlePrefill = params.title ? { title: params.title } : null;
  const prefill =
    useRunTicketFields(params.mapRunId) ?? chatPrefill ?? titlePrefill;
  const blank = { ...blankFields(params.machineId), ...prefill };
  const { control, handleSubmit, reset, setValue, subscribe } = useSchemaForm(
    ticketFieldsSchema,
    { ...blank, ...refused?.payload, ...(draft.hasContent && draft.fields) },
  );
  const keepFields = useEffectEvent(draft.setFields);
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => keepFields(values),
      }),
    [subscribe],
  );
  // The chat turn or map run may load after the form has mounted.
  const applyPrefill = useEffectEvent(() => draft.hasContent || reset(blank));
  const hasPrefill = prefill !== null;
  useEffect(() => {
    if (hasPrefill) {
      applyPrefill();
    }
  }, [hasPrefill]);
  const machine = useRecord(machines, useWatch({ control, name: 'machineId' }));

  const sending = useTask(async (fields: TicketFields) => {
    const files = [...draft.picker.files];
    const payload = {
      ...fields,
      ticketId,
      attachmentKeys: files.map(({ key }) => key),
      writtenAt: refused?.payload.writtenAt ?? Math.round(clock.now()),
      chatTurnId: refused?.payload.chatTurnId ?? params.chatTurnId ?? null,
      mapRunId: refused?.payload.mapRunId ?? params.mapRunId,
    };
    await outbox.add(openTicket, {
      id: ticketId,
      lane: ticketId,
      payload,
      files,
    });
    draft.handOver();
    guard.leave(
      refused
        ? navigator.goBack
        : () => navigator.replace('Ticket', { ticketId }),
    );
  });

  function chooseMachine(machineId: string): void {
    setValue('machineId', machineId, { shouldValidate: true });
    setValue('requesterId', null);
  }

  function discardDraft(): void {
    reset(blank);
    draft.discard();
    setIsRestored(false);
  }

  return {
    ticketId,
    isMissing: params.ticketId
      ? !refused
      : Boolean(params.machineId) && machine.phase === 'missing',
    refused,
    machine: machine.record,
    chooseMachine: params.machineId ? null : chooseMachine,
    isForStaff: isStaff(useMember()),
    control,
    picker: draft.picker,
    discardDraft: isRestored ? discardDraft : null,
    sendsLater: !useIsOnline(),
    send: () => handleSubmit(fields => sending.run(fields))(),
    busy: sending.busy || draft.picker.busy,
    error: sending.error,
    guard: {
      ...guard,
      discard() {
        draft.discard();
        guard.discard();
      },
    },
    goBack: navigator.goBack,
  };
}
