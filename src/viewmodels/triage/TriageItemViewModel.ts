import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import type { InputOf } from '@models/common/Operation';
import { machines } from '@models/machines/Machine';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { type TriageItem, triageItems } from '@models/triage/TriageItem';
import {
  conversionFieldsSchema,
  convertTriageItem,
  dismissTriageItem,
  joinTriageItem,
} from '@models/triage/TriageOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

interface TriageItemPage extends LiveRecord<TriageItem> {
  openTicket(ticketId: string): void;
  goBack(): void;
}

export function useTriageItem(): TriageItemPage {
  const navigator = useNavigator();
  return {
    ...useRecord(triageItems, useParams<'TriageItem'>().itemId),
    openTicket: ticketId => navigator.replace('Ticket', { ticketId }),
    goBack: navigator.goBack,
  };
}

/** What the item's sender is, or would become, to the customer `customerId`. */
export type SenderStatus = 'known' | 'newContact' | 'unrelated';

function getSenderStatus(
  item: TriageItem,
  customerId: string | null,
): SenderStatus {
  if (!customerId) {
    return 'unrelated';
  }
  if (item.senderId) {
    return item.customerId === customerId ? 'known' : 'unrelated';
  }
  return item.mail?.from ? 'newContact' : 'unrelated';
}

type ConversionSchema = typeof conversionFieldsSchema;

export interface Conversion {
  control: Control<
    z.input<ConversionSchema>,
    unknown,
    z.output<ConversionSchema>
  >;
  /** The selected machine's customer. */
  customerId: string | null;
  senderStatus: SenderStatus;
  selectMachine(machineId: string): void;
  submit(): void;
  busy: boolean;
  error: string | undefined;
  guard: LeaveGuard;
}

export function useConversion(
  item: TriageItem,
  openTicket: (ticketId: string) => void,
): Conversion {
  const { run, busy, error } = useOperation(convertTriageItem);
  const { control, formState, handleSubmit, setValue } = useSchemaForm(
    conversionFieldsSchema,
    {
      machineId: '',
      title: item.title,
      priority: item.priority,
      requesterId: null,
    },
  );
  const guard = useLeaveGuard(Boolean(formState.dirtyFields.title));
  const machineId = useWatch({ control, name: 'machineId' });
  const customerId = useRecord(machines, machineId).record?.customerId ?? null;

  async function convertItem(
    fields: z.output<ConversionSchema>,
  ): Promise<void> {
    const outcome = await run({ ...fields, itemId: item.id });
    if (outcome.ok) {
      guard.leave(() => openTicket(outcome.result.ticketId));
    }
  }

  return {
    control,
    customerId,
    senderStatus: getSenderStatus(item, customerId),
    selectMachine(id) {
      setValue('machineId', id, { shouldValidate: true });
      setValue('requesterId', null);
    },
    submit: () => handleSubmit(convertItem)(),
    busy,
    error,
    guard,
  };
}

export interface Joining extends Confirmation<InputOf<typeof joinTriageItem>> {
  /** The ticket that the item replies to. */
  suggestedTicket: Ticket | null;
  isPicking: boolean;
  setIsPicking(isPicking: boolean): void;
  selectTicket(ticket: Ticket): void;
  selectedTicket: Ticket | null;
  senderStatus: SenderStatus;
}

export function useJoining(
  item: TriageItem,
  openTicket: (ticketId: string) => void,
): Joining {
  const [isPicking, setIsPicking] = useState(false);
  const [selectedTicket, setSelectedTicket] = useState<Ticket | null>(null);
  const confirmation = useConfirmation(joinTriageItem, ({ ticketId }) =>
    openTicket(ticketId),
  );
  return {
    ...confirmation,
    suggestedTicket: useRecord(tickets, item.ticketId).record,
    isPicking,
    setIsPicking,
    selectTicket(ticket) {
      setIsPicking(false);
      setSelectedTicket(ticket);
      confirmation.request({
        itemId: item.id,
        ticketId: ticket.id,
        asNote: getSenderStatus(item, ticket.customerId) === 'unrelated',
      });
    },
    selectedTicket,
    senderStatus: getSenderStatus(item, selectedTicket?.customerId ?? null),
  };
}

interface Dismissal {
  setDismissed(dismissed: boolean): void;
  busy: boolean;
  error: string | undefined;
}

export function useDismissal(
  item: TriageItem,
  onDismissed: () => void,
): Dismissal {
  const { run, busy, error } = useOperation(dismissTriageItem);
  async function setDismissed(dismissed: boolean): Promise<void> {
    const { ok } = await run({ itemId: item.id, dismissed });
    if (ok && dismissed) {
      onDismissed();
    }
  }
  return { setDismissed, busy, error };
}
