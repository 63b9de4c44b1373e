import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { createInvite, sendInvites } from '@models/accounts/AccountOperations';
import { inviteFormSchema } from '@models/accounts/Invite';
import type { Role } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { supportedLanguage } from '@models/common/Language';
import { useParams } from '@navigation/hooks';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import type { InviteTerms } from './InviteViewModel';

type InviteFields = z.output<typeof inviteFormSchema>;

interface MailResult {
  sentCount: number;
  /** The addresses that were skipped because they belong to members. */
  memberAddresses: string[];
}

export interface InviteForm extends MailResult {
  control: Control<z.input<typeof inviteFormSchema>, unknown, InviteFields>;
  role: Role;
  /** Without addresses, `submit` creates one code to pass on. */
  hasAddresses: boolean;
  busy: boolean;
  error: string | undefined;
  submit(): void;
}

const NO_MAIL: MailResult = { sentCount: 0, memberAddresses: [] };

export function useInviteForm(
  onCodeCreated: (invite: InviteTerms) => void,
): InviteForm {
  const { i18n } = useTranslation();
  const params = useParams<'Invites'>();
  const { control, handleSubmit, resetField } = useSchemaForm(
    inviteFormSchema,
    {
      role: params.role === 'agent' ? 'agent' : 'customer',
      customerId: idSchema.safeParse(params.customerId).data ?? null,
      addresses: '',
      language: supportedLanguage(i18n.language),
    },
  );
  const [mailResult, setMailResult] = useState(NO_MAIL);
  const creating = useOperation(createInvite);
  const sending = useOperation(sendInvites);

  async function createCode({ role, customerId }: InviteFields): Promise<void> {
    const outcome = await creating.run({ role, customerId });
    if (outcome.ok) {
      const { code, expiresAt } = outcome.result;
      onCodeCreated({ id: code, role, customerId, expiresAt });
    }
  }

  async function sendMail(fields: InviteFields): Promise<void> {
    const outcome = await sending.run(fields);
    if (outcome.ok) {
      const { addresses } = fields;
      const memberAddresses = addresses.filter(
        (_, index) => outcome.result.areMembers[index],
      );
      setMailResult({
        sentCount: addresses.length - memberAddresses.length,
        memberAddresses,
      });
      resetField('addresses');
    }
  }

  return {
    ...mailResult,
    control,
    role: useWatch({ control, name: 'role' }),
    hasAddresses: useWatch({ control, name: 'addresses' }).trim() !== '',
    busy: creating.busy || sending.busy,
    error: creating.error ?? sending.error,
    submit: handleSubmit(fields => {
      setMailResult(NO_MAIL);
      [creating, sending].forEach(task => task.clearError());
      return fields.addresses.length > 0
        ? sendMail(fields)
        : createCode(fields);
    }),
  };
}
