import { DateTime } from 'luxon';
import { useEffect, useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import { useServices } from '@context/ServicesContext';
import {
  acceptInvite,
  createOrganization,
} from '@models/accounts/AccountOperations';
import { formatInviteCode, parseInviteLink } from '@models/accounts/Invite';
import type { InputOf } from '@models/common/Operation';
import { recoverAccount } from '@models/signIn/RecoveryOperations';
import { readOpeningLink } from '@services/accounts/openingLink';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOperation, useTask } from '@viewmodels/common/OperationViewModel';

export type WayIn = 'join' | 'create' | 'recover';

interface EntryForm<Values extends FieldValues> {
  control: Control<Values>;
  error: string | undefined;
  submit(): void;
}

interface Welcome {
  way: WayIn;
  choose(way: WayIn): void;
  busy: boolean;
  join: EntryForm<InputOf<typeof acceptInvite>>;
  create: EntryForm<InputOf<typeof createOrganization>>;
  recover: EntryForm<InputOf<typeof recoverAccount>>;
}

function useRecoveryForm(): Welcome['recover'] & { busy: boolean } {
  const { api, identity } = useServices();
  const { control, handleSubmit } = useSchemaForm(recoverAccount.payload, {
    code: '',
  });
  const { run, busy, error } = useTask(async (code: string) => {
    const { token } = await api.call(recoverAccount, { code });
    await identity.signIn(token);
  });
  return {
    control,
    busy,
    error,
    submit: handleSubmit(({ code }) => run(code)),
  };
}

export function useWelcome(): Welcome {
  const [way, setWay] = useState<WayIn>('join');
  // The screen stays until the user's own record arrives with the organisation in it.
  const [isAdmitted, setIsAdmitted] = useState(false);
  const join = useOperation(acceptInvite);
  const create = useOperation(createOrganization);
  const recover = useRecoveryForm();
  const joinForm = useSchemaForm(acceptInvite.payload, {
    displayName: '',
    code: '',
  });
  const createForm = useSchemaForm(createOrganization.payload, {
    displayName: '',
    name: '',
    timeZone: DateTime.local().zoneName,
  });

  const { setValue: setJoinValue } = joinForm;
  useEffect(() => {
    void readOpeningLink().then(link => {
      const code = parseInviteLink(link ?? '');
      if (code) {
        setJoinValue('code', formatInviteCode(code));
      }
    });
  }, [setJoinValue]);

  return {
    way,
    choose(chosen) {
      const displayName =
        way === 'join'
          ? joinForm.getValues('displayName')
          : createForm.getValues('displayName');
      joinForm.setValue('displayName', displayName);
      createForm.setValue('displayName', displayName);
      [joinForm, createForm].forEach(form => form.clearErrors());
      setWay(chosen);
    },
    busy: join.busy || create.busy || recover.busy || isAdmitted,
    recover,
    join: {
      control: joinForm.control,
      error: join.error,
      submit: joinForm.handleSubmit(async values =>
        setIsAdmitted((await join.run(values)).ok),
      ),
    },
    create: {
      control: createForm.control,
      error: create.error,
      submit: createForm.handleSubmit(async values =>
        setIsAdmitted((await create.run(values)).ok),
      ),
    },
  };
}
