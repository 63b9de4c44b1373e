import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import OnCallStatusCards from '@components/onCall/OnCallStatusCards';
import type { Ticket } from '@models/tickets/Ticket';
import { Dialog, IconButton } from '@ui';
import {
  useCallRequestForm,
  useCanRequestCall,
} from '@viewmodels/calls/CallRequestViewModel';
import { useOnCallStatus } from '@viewmodels/onCall/OnCallStatusViewModel';
import { CALL_ICONS } from './callIcons';
import FormPhone from './FormPhone';

/** For the header of a customer's ticket. */
export default function RequestCallButton({
  ticket,
}: {
  ticket: Ticket;
}): ReactElement | null {
  const { t } = useTranslation('calls');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (!useCanRequestCall(ticket)) {
    return null;
  }
  return (
    <>
      <IconButton
        variant="onHeader"
        icon={CALL_ICONS.dial}
        label={t('request.open')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <RequestCallDialog
          ticket={ticket}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}

interface DialogProps {
  ticket: Ticket;
  onClose(): void;
}

function RequestCallDialog({ ticket, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation('calls');
  const status = useOnCallStatus(ticket.machineId);
  const form = useCallRequestForm(ticket, onClose);
  const primaryShifts = status.activeShifts.slice(0, 1);
  const submitAction = {
    label: t(ticket.callRequest ? 'request.update' : 'request.submit'),
    busy: form.busy,
    onPress: form.submitForm,
  };
  return (
    <Dialog
      visible
      title={t('request.title')}
      error={form.error}
      action={status.refusal ? undefined : submitAction}
      onClose={onClose}
    >
      {(status.refusal || primaryShifts.length > 0) && (
        <OnCallStatusCards {...status} activeShifts={primaryShifts} />
      )}
      {!status.refusal && (
        <FormPhone
          control={form.control}
          name="phone"
          label={t('request.phone')}
          onSubmitEditing={form.submitForm}
        />
      )}
    </Dialog>
  );
}
