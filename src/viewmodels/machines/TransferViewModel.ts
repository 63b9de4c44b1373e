import { useState } from 'react';
import { DateTime } from 'luxon';
import { type Control, useWatch } from 'react-hook-form';
import { useServices } from '@context/ServicesContext';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import { customers } from '@models/machines/Customer';
import {
  transferMachine,
  type TransferReason,
} from '@models/machines/TransferOperations';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useQueueCount } from '@viewmodels/tickets/TicketRowsViewModel';

type TransferInput = InputOf<typeof transferMachine>;

export interface TransferForm {
  control: Control<TransferInput, unknown, PayloadOf<typeof transferMachine>>;
  reason: TransferReason;
  today: string;
  openTicketCount: number;
  /** The name of the customer in `confirmation.pending`. */
  toCustomerName: string | undefined;
  confirmation: Confirmation<TransferInput>;
  submit(): void;
  openTickets(): void;
}

export function useTransferForm(
  machineId: string,
  fromCustomerId: string,
): TransferForm {
  const navigator = useNavigator();
  const { clock } = useServices();
  const [today] = useState(() =>
    DateTime.fromMillis(clock.now()).toFormat('yyyy-MM-dd'),
  );
  const { control, handleSubmit } = useSchemaForm(transferMachine.payload, {
    machineId,
    reason: 'resale',
    fromCustomerId,
    toCustomerId: null,
    transferDate: today,
  });
  const confirmation = useConfirmation(transferMachine, () =>
    navigator.popTo('Machine', { machineId, tab: 'history' }),
  );
  const toCustomer = useRecord(customers, confirmation.pending?.toCustomerId);
  return {
    control,
    reason: useWatch({ control, name: 'reason' }),
    today,
    openTicketCount: useQueueCount('open', { machineId }) ?? 0,
    toCustomerName: toCustomer.record?.name,
    confirmation,
    submit: handleSubmit(transfer => confirmation.request(transfer)),
    openTickets: () =>
      navigator.navigate('Tickets', { queue: 'open', machineId }),
  };
}
