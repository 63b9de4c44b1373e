import { useState } from 'react';
import type { Control, FieldValues } from 'react-hook-form';
import {
  acceptInvite,
  createOrganization,
} from '@models/accounts/AccountOperations';
import type { InputOf } from '@models/common/Operation';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

export type WayIn = 'join' | 'create';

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
}

export function useWelcome(): Welcome {
  const [way, setWay] = useState<WayIn>('join');
  // The screen stays until the user's own record arrives with the organisation in it.
  const [isAdmitted, setIsAdmitted] = useState(false);
  const join = useOperation(acceptInvite);
  const create = useOperation(createOrganization);
  const joinForm = useSchemaForm(acceptInvite.payload, {
    displayName: '',
    code: '',
  });
  const createForm = useSchemaForm(createOrganization.payload, {
    displayName: '',
    name: '',
  });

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
    busy: join.busy || create.busy || isAdmitted,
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
