import type { InputOf, Operation } from '@models/common/Operation';
import type { Ticket } from '@models/tickets/Ticket';
import type { TicketReference } from '@models/tickets/TicketOperations';
import { useOperation } from '@viewmodels/common/OperationViewModel';

export interface TicketCommand<O extends Operation> {
  /** True if the server applied it. */
  run(fields: Omit<InputOf<O>, keyof TicketReference>): Promise<boolean>;
  busy: boolean;
  error: string | undefined;
  clearError(): void;
}

/** An operation on this ticket, sent now. */
export function useTicketCommand<O extends Operation>(
  operation: O,
  { id: ticketId, machineId }: Pick<Ticket, 'id' | 'machineId'>,
  onDone?: () => void,
): TicketCommand<O> {
  const task = useOperation(operation);
  return {
    ...task,
    async run(fields) {
      const payload = { ...fields, ticketId, machineId } as InputOf<O>;
      const { ok } = await task.run(payload);
      if (ok) {
        onDone?.();
      }
      return ok;
    },
  };
}
