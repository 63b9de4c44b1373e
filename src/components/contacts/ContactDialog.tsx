import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CustomerSelect from '@components/machines/CustomerSelect';
import EraseButton from '@components/privacy/EraseButton';
import { LANGUAGE_CHOICES } from '@models/common/Language';
import type { Contact } from '@models/contacts/Contact';
import { Dialog, FormChips, FormText } from '@ui';
import { useContactForm } from '@viewmodels/contacts/ContactFormViewModel';

interface Props {
  /** Without an id, the initial values of a new contact. */
  contact: Partial<Contact>;
  onSaved?(contactId: string): void;
  onClose(): void;
}

/** Render it only while it is open. */
export default function ContactDialog({
  contact,
  onSaved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { control, submit, busy, error } = useContactForm(contact, id => {
    onSaved?.(id);
    onClose();
  });
  const customer = useController({ control, name: 'customerId' });
  return (
    <Dialog
      visible
      title={t(contact.id ? 'edit' : 'new')}
      error={error}
      action={{ label: t('common:save'), busy, onPress: submit }}
      onClose={onClose}
    >
      {!contact.customerId && (
        <CustomerSelect
          required
          existingOnly
          value={customer.field.value}
          onChange={customer.field.onChange}
          error={customer.fieldState.error?.message}
        />
      )}
      <FormText
        required
        control={control}
        name="name"
        label={t('form.name')}
        autoCapitalize="words"
      />
      <FormText
        control={control}
        name="email"
        label={t('form.email')}
        hint={t('form.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormText
        control={control}
        name="phone"
        label={t('form.phone')}
        inputMode="tel"
      />
      <FormChips
        control={control}
        name="language"
        label={t('form.language')}
        options={LANGUAGE_CHOICES}
      />
      {!!contact.id && <EraseButton personId={contact.id} onOpen={onClose} />}
    </Dialog>
  );
}
