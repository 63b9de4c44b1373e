import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import ContactDialog from '@components/contacts/ContactDialog';
import ContactRow from '@components/contacts/ContactRow';
import { NAME_LENGTH } from '@models/common/Fields';
import {
  BarFrame,
  ConfirmDialog,
  glyphs,
  IconButton,
  PagedList,
  SearchField,
} from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useContacts } from '@viewmodels/contacts/ContactsViewModel';

export default function ContactsScreen(): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { search, editedContact, setEditedContact, deletion, goBack } =
    useContacts();
  const nameToDelete = usePersonName(deletion.pending?.contactId);
  const createAction = {
    icon: glyphs.add,
    label: t('new'),
    onPress: () => setEditedContact({}),
  };
  const emptyState = search.text.trim() ? 'noMatch' : 'empty';
  return (
    <BarFrame
      body="list"
      title={t('title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      actions={<IconButton {...createAction} variant="onHeader" />}
    >
      <PagedList
        list={search.matches}
        keyOf={contact => contact.id}
        header={
          <SearchField
            label={t('search')}
            maxLength={NAME_LENGTH}
            value={search.text}
            onChangeText={search.setText}
          />
        }
        renderItem={contact => (
          <ContactRow
            contact={contact}
            onEdit={() => setEditedContact(contact)}
            onDelete={() => deletion.request({ contactId: contact.id })}
          />
        )}
        empty={{
          icon: glyphs.person,
          title: t(`${emptyState}.title`),
          message: t(`${emptyState}.message`),
          action: createAction,
        }}
      />
      {editedContact && (
        <ContactDialog
          contact={editedContact}
          onClose={() => setEditedContact(null)}
        />
      )}
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('deletion.title', { name: nameToDelete })}
        message={t('deletion.message')}
        confirmLabel={t('common:delete')}
      />
    </BarFrame>
  );
}
