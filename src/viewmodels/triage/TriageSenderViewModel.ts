import { useTranslation } from 'react-i18next';
import { formatAddress } from '@models/contacts/Contact';
import { customers } from '@models/machines/Customer';
import type { TriageItem } from '@models/triage/TriageItem';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePersonName } from '@viewmodels/common/SessionViewModel';

/** The sender with their address and customer. The address is always shown, since anyone can choose a display name. */
export function useSenderLabel({
  mail,
  senderId,
  customerId,
}: TriageItem): string {
  const { t } = useTranslation('triage');
  const personName = usePersonName(senderId);
  const customerName = useRecord(customers, customerId).record?.name;
  const sender = mail?.from
    ? formatAddress(mail.from)
    : personName || t('noSender');
  return customerName ? `${sender} · ${customerName}` : sender;
}

/** Tells staff that filing the item creates a contact of `customerId`. */
export function useNewContactHint(
  { mail }: TriageItem,
  customerId: string | null,
): string {
  const { t } = useTranslation('triage');
  const customer = useRecord(customers, customerId).record?.name ?? '…';
  return t('becomesContact', { address: mail?.from?.address, customer });
}
