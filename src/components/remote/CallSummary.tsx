import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import { ACTION_ICONS } from '@components/thread/actionLooks';
import type { ArSession } from '@models/remote/ArSession';
import {
  Button,
  ConfirmDialog,
  DetailFrame,
  FormCard,
  FormFrame,
  FormText,
  IconButton,
  Notice,
  Text,
} from '@ui';
import {
  useCanEditSummary,
  useSummaryForm,
} from '@viewmodels/remote/CallSummaryViewModel';
import CallFacts from './CallFacts';

interface Props {
  session: ArSession;
  onBack(): void;
  onOpenTicket(): void;
}

const TEXT_FIELDS = ['summary', 'transcript'] as const;

export default function CallSummary(props: Props): ReactElement {
  return useCanEditSummary(props.session) ? (
    <SummaryForm {...props} />
  ) : (
    <ReadOnlySummary {...props} />
  );
}

function ReadOnlySummary({
  session,
  onBack,
  onOpenTicket,
}: Props): ReactElement {
  const { t } = useTranslation('remote');
  return (
    <DetailFrame
      title={t('title')}
      banner={<ConnectionBanner />}
      onBack={onBack}
    >
      <CallFacts session={session} />
      {session.redactedAt !== null && (
        <Notice tone="neutral" message={t('refusals.callRedacted')} />
      )}
      {TEXT_FIELDS.filter(name => session[name]).map(name => (
        <FormCard key={name} title={t(`summary.${name}`)}>
          <Text selectable>{session[name]}</Text>
        </FormCard>
      ))}
      <Button label={t('openTicket')} onPress={onOpenTicket} />
    </DetailFrame>
  );
}

function SummaryForm({ session, onBack, onOpenTicket }: Props): ReactElement {
  const { t } = useTranslation(['remote', 'common', 'thread']);
  const { control, redaction, ...form } = useSummaryForm(session, onOpenTicket);
  return (
    <FormFrame
      title={t('title')}
      banner={<ConnectionBanner />}
      onBack={onBack}
      actions={
        <IconButton
          variant="onHeader"
          icon={ACTION_ICONS.redact}
          label={t('summary.redact')}
          onPress={() => redaction.request({ sessionId: session.id })}
        />
      }
      submit={{
        label: t('common:save'),
        busy: form.busy,
        onPress: form.submitForm,
      }}
      error={form.error}
    >
      <CallFacts session={session} />
      <FormCard>
        <FormText
          multiline
          control={control}
          name="summary"
          label={t('summary.summary')}
          hint={t('summary.hint')}
        />
        {session.transcript !== '' && (
          <FormText
            multiline
            control={control}
            name="transcript"
            label={t('summary.transcript')}
            hint={t('summary.transcriptHint')}
          />
        )}
      </FormCard>
      <LeaveDialog guard={form.guard} />
      <ConfirmDialog
        {...redaction.dialog}
        destructive
        title={t('summary.redact')}
        message={t('thread:redact.message')}
        confirmLabel={t('thread:redact.confirm')}
      />
    </FormFrame>
  );
}
