import { useState } from 'react';
import isEqual from 'fast-deep-equal';
import { type Control, useWatch } from 'react-hook-form';
import type { InputOf, ResultOf } from '@models/common/Operation';
import {
  DEFAULT_PORTS,
  type Mailbox,
  type MailboxFields,
  mailboxFieldsSchema,
  type MailServer,
  type Protocol,
} from '@models/mail/Mailbox';
import {
  deleteMailbox,
  saveMailbox,
  testMailbox,
} from '@models/mail/MailOperations';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

type FormValues = InputOf<typeof saveMailbox>;
type TestResult = ResultOf<typeof testMailbox>;

interface FormAction {
  run(): void;
  busy: boolean;
  error: string | undefined;
}

export interface MailboxForm {
  control: Control<FormValues, unknown, MailboxFields>;
  usesImap: boolean;
  setUsesImap(usesImap: boolean): void;
  /** Also changes the port, unless the admin entered a non-standard one. */
  setSecurity(protocol: Protocol, security: MailServer['security']): void;
  saving: FormAction;
  /** `result` is null once a field has changed since the test. */
  testing: FormAction & { result: TestResult | null };
  deletion: Confirmation<InputOf<typeof deleteMailbox>>;
  showsSaved: boolean;
  hideSaved(): void;
  guard: LeaveGuard;
}

const createServer = (
  protocol: Protocol,
  security: MailServer['security'],
): MailServer => ({
  host: '',
  port: DEFAULT_PORTS[protocol][security],
  security,
});

const getInitialValues = (mailbox: Mailbox | null): FormValues => ({
  address: mailbox?.address ?? '',
  username: mailbox?.username ?? '',
  password: '',
  imap: mailbox ? mailbox.imap : createServer('imap', 'tls'),
  smtp: mailbox?.smtp ?? createServer('smtp', 'starttls'),
});

export function useMailboxForm(mailbox: Mailbox | null): MailboxForm {
  const navigator = useNavigator();
  const { control, formState, getValues, handleSubmit, reset, setValue } =
    useSchemaForm(mailboxFieldsSchema, getInitialValues(mailbox));
  const values = useWatch({ control });
  const guard = useLeaveGuard(formState.isDirty);
  const saving = useOperation(saveMailbox);
  const testing = useOperation(testMailbox);
  const [lastTest, setLastTest] = useState<{
    fields: MailboxFields;
    result: TestResult;
  } | null>(null);
  const [showsSaved, setShowsSaved] = useState(false);

  async function saveFields(fields: MailboxFields): Promise<void> {
    const { ok } = await saving.run(fields);
    if (ok) {
      reset({ ...fields, password: '' });
      setShowsSaved(true);
    }
  }

  async function testFields(fields: MailboxFields): Promise<void> {
    setLastTest(null);
    const outcome = await testing.run(fields);
    if (outcome.ok) {
      setLastTest({ fields, result: outcome.result });
    }
  }

  const isTestCurrent = isEqual(
    lastTest?.fields,
    mailboxFieldsSchema.safeParse(values).data,
  );
  return {
    control,
    usesImap: Boolean(values.imap),
    setUsesImap(usesImap) {
      const imap = mailbox?.imap ?? createServer('imap', 'tls');
      setValue('imap', usesImap ? imap : null, { shouldDirty: true });
    },
    setSecurity(protocol, security) {
      const standardPorts: number[] = Object.values(DEFAULT_PORTS[protocol]);
      if (standardPorts.includes(Number(getValues(`${protocol}.port`)))) {
        setValue(`${protocol}.port`, DEFAULT_PORTS[protocol][security]);
      }
      setValue(`${protocol}.security`, security, { shouldDirty: true });
    },
    saving: { ...saving, run: () => handleSubmit(saveFields)() },
    testing: {
      ...testing,
      run: () => handleSubmit(testFields)(),
      result: lastTest && isTestCurrent ? lastTest.result : null,
    },
    deletion: useConfirmation(deleteMailbox, () =>
      guard.leave(navigator.goBack),
    ),
    showsSaved,
    hideSaved: () => setShowsSaved(false),
    guard,
  };
}
