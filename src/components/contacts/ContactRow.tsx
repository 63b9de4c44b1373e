import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Contact } from '@models/contacts/Contact';
import { customers } from '@models/machines/Customer';
import { Avatar, glyphs, IconButton, RowCard } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';

interface Props {
  contact: Contact;
  onEdit(): void;
  onDelete(): void;
}

export default function ContactRow({
  contact: { name, email, phone, customerId },
  onEdit,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation('contacts');
  const customer = useRecord(customers, customerId).record;
  return (
    <RowCard
      testID="contact-row"
      leading={<Avatar name={name} />}
      title={name}
      subtitle={customer?.name}
      body={[email ?? t('noAddress'), phone].filter(Boolean).join('\n')}
      onPress={onEdit}
      trailing={
        <IconButton
          icon={glyphs.remove}
          label={t('deletion.label', { name })}
          onPress={onDelete}
        />
      }
    />
  );
}
