import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import HttpIntakeCard from '@components/mail/HttpIntakeCard';
import MailboxStatus, {
  ConnectionResult,
} from '@components/mail/MailboxStatus';
import ServerFields from '@components/mail/ServerFields';
import type { Mailbox } from '@models/mail/Mailbox';
import {
  Button,
  ConfirmDialog,
  DetailFrame,
  FormCard,
  FormFrame,
  FormText,
  type FrameProps,
  glyphs,
  IconButton,
  Notice,
  SuccessDialog,
  SwitchRow,
} from '@ui';
import { useMailboxForm } from '@viewmodels/mail/MailboxFormViewModel';
import { useMailbox } from '@viewmodels/mail/MailboxViewModel';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } as const;

export default function MailboxScreen(): ReactElement {
  const { t } = useTranslation('mail');
  const { record, phase, retry, goBack } = useMailbox();
  const frame = {
    title: t('title'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  return record || phase === 'missing' ? (
    <MailboxForm frame={frame} mailbox={record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord phase={phase} retry={retry} />
    </DetailFrame>
  );
}

function MailboxForm({
  frame,
  mailbox,
}: {
  frame: FrameProps;
  mailbox: Mailbox | null;
}): ReactElement {
  const { t } = useTranslation(['mail', 'common']);
  const form = useMailboxForm(mailbox);
  const { control, usesImap, saving, testing, deletion } = form;
  return (
    <FormFrame
      {...frame}
      actions={
        mailbox && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('disconnect.label')}
            onPress={() => deletion.request({})}
          />
        )
      }
      error={saving.error}
      submit={{
        label: t('common:save'),
        busy: saving.busy,
        onPress: saving.run,
      }}
    >
      <MailboxStatus mailbox={mailbox} />
      <FormCard icon={glyphs.mail} title={t('account.title')}>
        <FormText
          {...VERBATIM_INPUT}
          required
          control={control}
          name="address"
          label={t('account.address')}
          hint={t('account.addressHint')}
          inputMode="email"
        />
        <FormText
          {...VERBATIM_INPUT}
          required
          control={control}
          name="username"
          label={t('account.username')}
        />
        <FormText
          {...VERBATIM_INPUT}
          secureTextEntry
          required={!mailbox}
          autoComplete="new-password"
          control={control}
          name="password"
          label={t('account.password')}
          hint={t(mailbox ? 'account.passwordStored' : 'account.passwordHint')}
        />
      </FormCard>
      <FormCard icon="email-arrow-left-outline" title={t('imap.title')}>
        <SwitchRow
          label={t('imap.enabled')}
          hint={t('imap.hint')}
          value={usesImap}
          onChange={form.setUsesImap}
        />
        {usesImap && <ServerFields form={form} protocol="imap" />}
      </FormCard>
      <FormCard icon="email-arrow-right-outline" title={t('smtp.title')}>
        <ServerFields form={form} protocol="smtp" />
      </FormCard>
      {testing.result && usesImap && (
        <ConnectionResult protocol="imap" failure={testing.result.imap} />
      )}
      {testing.result && (
        <ConnectionResult protocol="smtp" failure={testing.result.smtp} />
      )}
      {!!testing.error && <Notice tone="danger" message={testing.error} />}
      <Button
        variant="outline"
        icon="lan-connect"
        label={t('test.run')}
        busy={testing.busy}
        onPress={testing.run}
      />
      {mailbox && <HttpIntakeCard isEnabled={mailbox.hasIntakeSecret} />}
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('disconnect.title')}
        message={t('disconnect.message')}
        confirmLabel={t('disconnect.label')}
      />
      <SuccessDialog
        visible={form.showsSaved}
        title={t('saved.title')}
        message={t('saved.message')}
        onClose={form.hideSaved}
      />
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}
