import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import {
  type ConnectionFailure,
  type Mailbox,
  type Protocol,
  PROTOCOLS,
} from '@models/mail/Mailbox';
import { Notice } from '@ui';

interface ResultProps {
  protocol: Protocol;
  failure: ConnectionFailure | null;
}

export function ConnectionResult({
  protocol,
  failure,
}: ResultProps): ReactElement {
  const { t } = useTranslation('mail');
  return (
    <Notice
      tone={failure ? 'danger' : 'success'}
      title={t(`${protocol}.title`)}
      message={t(failure ? `failure.${failure}` : 'test.passed')}
    />
  );
}

export default function MailboxStatus({
  mailbox,
}: {
  mailbox: Mailbox | null;
}): ReactElement {
  const { t } = useTranslation('mail');
  const { dateTime } = useFormats();
  if (!mailbox) {
    return <Notice message={t('status.none')} />;
  }
  const { failures, imap, lastPolledAt } = mailbox;
  return (
    <>
      {PROTOCOLS.filter(protocol => failures[protocol]).map(protocol => (
        <ConnectionResult
          key={protocol}
          protocol={protocol}
          failure={failures[protocol]}
        />
      ))}
      {imap && !failures.imap && (
        <Notice
          tone={lastPolledAt ? 'success' : 'info'}
          message={
            lastPolledAt
              ? t('status.polled', { time: dateTime(lastPolledAt) })
              : t('status.notPolled')
          }
        />
      )}
    </>
  );
}
