import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import {
  type CallFields,
  callFieldsSchema,
  countsAsReply,
  logCall,
} from '@models/calls/CallOperations';
import { machines } from '@models/machines/Machine';
import type { Ticket } from '@models/tickets/Ticket';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import { UNFINISHED_STATUSES } from '@models/tickets/TicketStatus';
import { useNavigator } from '@navigation/hooks';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import {
  type LiveList,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

const MAX_TICKET_CHOICES = 100;

export interface LogCallForm {
  control: Control<z.input<typeof callFieldsSchema>, unknown, CallFields>;
  machineId: string;
  hasMachineError: boolean;
  customerId: string | null;
  /** Null logs the call as a new ticket. */
  ticketId: string | null;
  openTickets: LiveList<Ticket>;
  isReply: boolean;
  /** Where the summary is stored. */
  summaryTarget: 'description' | 'shared' | 'internal';
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
  selectMachine(machineId: string): void;
  selectTicket(ticketId: string | null): void;
  submitForm(): void;
}

/** `ticket` is the ticket from whose screen the form was opened, if any. */
export function useLogCallForm(ticket: Ticket | null): LogCallForm {
  const navigator = useNavigator();
  const { orgId } = useMember();
  const { control, handleSubmit, setValue, formState } = useSchemaForm(
    callFieldsSchema,
    {
      machineId: ticket?.machineId ?? '',
      ticketId: ticket?.id ?? null,
      title: '',
      priority: 'normal',
      requesterId: null,
      helpGiven: false,
      callType: ticket?.callRequest ? 'outbound' : 'inbound',
      durationMinutes: '',
      summary: '',
      shareSummary: false,
    },
  );
  const {
    machineId = '',
    ticketId = null,
    callType = 'inbound',
    helpGiven = false,
    shareSummary,
  } = useWatch({ control });
  const guard = useLeaveGuard(formState.isDirty);
  const { run, busy, error } = useOperation(logCall);
  const machine = useRecord(machines, machineId).record;
  const openTickets = useList(
    machineId && !ticket
      ? {
          ...ticketsByUrgency({
            orgId,
            machineId,
            status: UNFINISHED_STATUSES,
          }),
          pageSize: MAX_TICKET_CHOICES,
        }
      : null,
  );

  async function saveCall(fields: CallFields): Promise<void> {
    const outcome = await run(fields);
    if (outcome.ok) {
      guard.leave(
        ticket
          ? navigator.goBack
          : () => navigator.replace('Ticket', outcome.result),
      );
    }
  }

  const isReply = countsAsReply({ ticketId, callType, helpGiven });
  const messageTarget = isReply && shareSummary ? 'shared' : 'internal';
  return {
    control,
    machineId,
    hasMachineError: Boolean(formState.errors.machineId),
    customerId: machine?.customerId ?? null,
    ticketId,
    openTickets,
    isReply,
    summaryTarget: ticketId ? messageTarget : 'description',
    busy,
    error,
    guard,
    selectMachine(id) {
      setValue('machineId', id, { shouldValidate: true });
      setValue('ticketId', null);
      setValue('requesterId', null);
    },
    selectTicket: id => setValue('ticketId', id),
    submitForm: () => handleSubmit(saveCall)(),
  };
}
