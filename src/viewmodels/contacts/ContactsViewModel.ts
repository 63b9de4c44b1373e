import { useState } from 'react';
import { startingWith } from '@models/common/Query';
import {
  type Contact,
  contacts,
  contactsByName,
} from '@models/contacts/Contact';
import { deleteContact } from '@models/contacts/ContactOperations';
import { nameKeyOf } from '@models/machines/Named';
import { useNavigator } from '@navigation/hooks';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import {
  type Directory,
  type DirectorySearch,
  useDirectorySearch,
} from '@viewmodels/machines/PickerViewModel';

const contactDirectory: Directory<Contact> = {
  collection: contacts,
  labelOf: contact => `${contact.name} ${contact.email ?? ''}`,
  keyOf: nameKeyOf,
  query: ({ orgId }, prefix) => contactsByName({ orgId }, startingWith(prefix)),
};

interface Contacts {
  search: DirectorySearch<Contact>;
  /** The contact in the open form; it has no id if it is new. */
  editedContact: Partial<Contact> | null;
  setEditedContact(contact: Partial<Contact> | null): void;
  deletion: {
    contact: Contact | null;
    setContact(contact: Contact | null): void;
    confirm(): void;
    busy: boolean;
    error: string | undefined;
  };
  goBack(): void;
}

export function useContacts(): Contacts {
  const [editedContact, setEditedContact] = useState<Partial<Contact> | null>(
    null,
  );
  const [contactToDelete, setContactToDelete] = useState<Contact | null>(null);
  const { run, busy, error, clearError } = useOperation(deleteContact);

  async function confirmDeletion(): Promise<void> {
    if (contactToDelete && (await run({ contactId: contactToDelete.id })).ok) {
      setContactToDelete(null);
    }
  }

  return {
    search: useDirectorySearch(contactDirectory),
    editedContact,
    setEditedContact,
    deletion: {
      contact: contactToDelete,
      setContact(contact) {
        clearError();
        setContactToDelete(contact);
      },
      confirm: confirmDeletion,
      busy,
      error,
    },
    goBack: useNavigator().goBack,
  };
}
