import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import HeaderBanner from '@components/common/HeaderBanner';
import type { CallRequest } from '@models/calls/CallRequest';
import { formatPhoneNumber } from '@models/common/PhoneNumber';
import type { Ticket } from '@models/tickets/Ticket';
import { ConfirmDialog, glyphs, IconButton } from '@ui';
import { usePendingCallRequest } from '@viewmodels/calls/CallRequestViewModel';
import { CALL_ICONS } from './callIcons';

interface Props {
  ticket: Ticket;
  callRequest: CallRequest;
}

export default function CallRequestBanner({
  ticket,
  callRequest,
}: Props): ReactElement {
  const { t } = useTranslation('calls');
  const { requesterName, callBack, ...request } = usePendingCallRequest(
    ticket,
    callRequest,
  );
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const callBackLabel = t('request.callBack', { name: requesterName });
  return (
    <HeaderBanner
      testID="call-request-banner"
      tone="info"
      title={callBack ? callBackLabel : t('request.pending')}
      detail={request.error ?? formatPhoneNumber(callRequest.phone)}
    >
      {callBack && (
        <IconButton
          icon={CALL_ICONS.dial}
          label={callBackLabel}
          onPress={callBack}
        />
      )}
      <IconButton
        icon={glyphs.close}
        label={t('request.cancel')}
        onPress={() => setIsConfirmOpen(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirmOpen}
        title={t('request.cancelTitle')}
        confirmLabel={t('request.cancel')}
        cancelLabel={t('request.keep')}
        busy={request.isCancelling}
        error={request.error}
        onConfirm={request.cancelRequest}
        onClose={() => setIsConfirmOpen(false)}
      />
    </HeaderBanner>
  );
}
