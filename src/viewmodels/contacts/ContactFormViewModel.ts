import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { supportedLanguage } from '@models/common/Language';
import { type Contact, contactFieldsSchema } from '@models/contacts/Contact';
import { saveContact } from '@models/contacts/ContactOperations';
import { newId } from '@services/server/api';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

const formSchema = contactFieldsSchema.extend({ customerId: idSchema });
type FormSchema = typeof formSchema;

interface ContactForm {
  control: Control<z.input<FormSchema>, unknown, z.output<FormSchema>>;
  submit(): void;
  busy: boolean;
  error: string | undefined;
}

/** Edits `initial` if it has an id, and otherwise creates a contact from its values. */
export function useContactForm(
  initial: Partial<Contact>,
  onSaved: (contactId: string) => void,
): ContactForm {
  const { i18n } = useTranslation();
  const [contactId] = useState(() => initial.id ?? newId());
  const { run, busy, error } = useOperation(saveContact);
  const { control, handleSubmit } = useSchemaForm(formSchema, {
    customerId: initial.customerId ?? '',
    name: initial.name ?? '',
    email: initial.email ?? '',
    phone: initial.phone ?? '',
    language: initial.language ?? supportedLanguage(i18n.language),
  });

  async function saveFields(fields: z.output<FormSchema>): Promise<void> {
    const { ok } = await run({ ...fields, contactId });
    if (ok) {
      onSaved(contactId);
    }
  }

  return { control, submit: () => handleSubmit(saveFields)(), busy, error };
}
