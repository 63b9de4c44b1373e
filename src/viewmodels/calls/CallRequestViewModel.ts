import type { Control } from 'react-hook-form';
import { isStaff } from '@models/accounts/Access';
import { cancelCallRequest, requestCall } from '@models/calls/CallOperations';
import type { CallRequest } from '@models/calls/CallRequest';
import { mayRun } from '@models/common/Operation';
import {
  formatPhoneNumber,
  type PhoneFields,
  phoneFieldsSchema,
} from '@models/common/PhoneNumber';
import type { Ticket } from '@models/tickets/Ticket';
import { isFinished } from '@models/tickets/TicketStatus';
import { useNavigator } from '@navigation/hooks';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOfflineCopy } from '@viewmodels/common/KeptViewModel';
import {
  useMember,
  useOrganization,
  usePersonName,
} from '@viewmodels/common/SessionViewModel';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';
import { useDialer } from './DialerViewModel';

/** Ignores the service plan, so that the dialog can explain what the plan lacks. */
export function useCanRequestCall({ status }: Ticket): boolean {
  const member = useMember();
  const isEnabled = useOrganization()?.enabledModules.includes('onCall');
  return !!isEnabled && mayRun(member, requestCall) && !isFinished(status);
}

interface CallRequestForm {
  control: Control<PhoneFields>;
  busy: boolean;
  error: string | undefined;
  submitForm(): void;
}

export function useCallRequestForm(
  ticket: Ticket,
  onRequested: () => void,
): CallRequestForm {
  const user = useOwnUser().record;
  const ownPhone = user?.phoneDialable ? user.phone : null;
  const [lastPhone, setLastPhone] = useOfflineCopy<string>('calls/ownPhone');
  const { control, handleSubmit } = useSchemaForm(phoneFieldsSchema, {
    phone: formatPhoneNumber(
      ticket.callRequest?.phone ?? lastPhone ?? ownPhone ?? '',
    ),
  });
  const { run, busy, error } = useTicketCommand(
    requestCall,
    ticket,
    onRequested,
  );
  const submitPhone = handleSubmit(({ phone }) => {
    setLastPhone(phone);
    return run({ phone });
  });
  return { control, busy, error, submitForm: () => submitPhone() };
}

interface PendingCallRequest {
  requesterName: string;
  isCancelling: boolean;
  error: string | undefined;
  /** Dials the requester, then opens the form to log the call. Null for customers. */
  callBack: (() => void) | null;
  cancelRequest(): void;
}

export function usePendingCallRequest(
  ticket: Ticket,
  { requesterId, phone }: CallRequest,
): PendingCallRequest {
  const navigator = useNavigator();
  const dialer = useDialer();
  const cancelTask = useTicketCommand(cancelCallRequest, ticket);

  async function callBack(): Promise<void> {
    if (await dialer.dialNumber(phone)) {
      navigator.navigate('LogCall', { ticketId: ticket.id });
    }
  }

  return {
    requesterName: usePersonName(requesterId),
    isCancelling: cancelTask.busy,
    error: cancelTask.error ?? dialer.error,
    callBack: isStaff(useMember()) ? callBack : null,
    cancelRequest: () => cancelTask.run({}),
  };
}
