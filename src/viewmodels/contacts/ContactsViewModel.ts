import { useState } from 'react';
import type { InputOf } from '@models/common/Operation';
import { startingWith } from '@models/common/Query';
import {
  type Contact,
  contacts,
  contactsByName,
} from '@models/contacts/Contact';
import { deleteContact } from '@models/contacts/ContactOperations';
import { nameKeyOf } from '@models/machines/Named';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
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
  deletion: Confirmation<InputOf<typeof deleteContact>>;
  goBack(): void;
}

export function useContacts(): Contacts {
  const [editedContact, setEditedContact] = useState<Partial<Contact> | null>(
    null,
  );
  return {
    search: useDirectorySearch(contactDirectory),
    editedContact,
    setEditedContact,
    deletion: useConfirmation(deleteContact),
    goBack: useNavigator().goBack,
  };
}
