import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type Choice, glyphs, SelectField } from '@ui';
import { useCustomerPeople } from '@viewmodels/contacts/CustomerPeopleViewModel';
import ContactDialog from './ContactDialog';

interface Props {
  customerId: string;
  value: string | null;
  onChange(value: string): void;
  /** Listed first, for a value that is not one of the customer's people. */
  defaultOption?: Choice;
  hint?: string;
  error?: string;
  disabled?: boolean;
}

/** For staff: selects one of the customer's users or contacts, or creates a contact. */
export default function RequesterSelect({
  customerId,
  defaultOption,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation(['contacts', 'tickets']);
  const people = useCustomerPeople(customerId);
  const [newName, setNewName] = useState<string | null>(null);
  const showsDefault =
    defaultOption && people.every(({ value }) => value !== defaultOption.value);
  return (
    <>
      <SelectField
        hint={t('tickets:form.requesterHint')}
        {...field}
        label={t('tickets:form.requester')}
        icon={glyphs.person}
        options={showsDefault ? [defaultOption, ...people] : people}
        emptyMessage={t('noPeople')}
        add={{ label: t('new'), onPress: setNewName }}
      />
      {newName !== null && (
        <ContactDialog
          contact={{ customerId, name: newName }}
          onSaved={field.onChange}
          onClose={() => setNewName(null)}
        />
      )}
    </>
  );
}
