import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TokenCard from '@components/api/TokenCard';
import LeaveDialog from '@components/common/LeaveDialog';
import { type ErpEndpoint, WEBHOOK_TOPICS } from '@models/erp/ErpEndpoint';
import {
  Button,
  ConfirmDialog,
  FormCard,
  FormMultiChips,
  FormText,
  glyphs,
  type IconName,
  Notice,
} from '@ui';
import {
  type EndpointForm,
  useEndpointForm,
} from '@viewmodels/erp/ErpViewModel';
import { describeOutcome } from './outcomeText';

export const ERP_ICON: IconName = 'webhook';

export default function EndpointEditor({
  endpoint,
}: {
  endpoint: ErpEndpoint | null;
}): ReactElement {
  const { t } = useTranslation('erp');
  const form = useEndpointForm(endpoint);
  const { control, secret, testOutcome, busy, error } = form;
  const mainAction =
    endpoint && !form.isDirty
      ? { icon: glyphs.send, label: t('test'), onPress: form.sendTest }
      : { label: t(endpoint ? 'save' : 'connect'), onPress: form.save };
  return (
    <>
      {!!secret && (
        <TokenCard
          token={secret}
          title={t('secret.title')}
          hint={t('secret.hint')}
        />
      )}
      <FormCard icon={ERP_ICON} title={t('endpoint')} hint={t('endpointHint')}>
        <FormText
          required
          control={control}
          name="url"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          label={t('url')}
          hint={t('urlHint')}
        />
        <FormMultiChips
          required
          control={control}
          name="topics"
          label={t('topics')}
          options={WEBHOOK_TOPICS.map(value => ({
            value,
            label: t(`topic.${value}`),
          }))}
        />
        {!!error && <Notice tone="danger" message={error} />}
        {testOutcome && (
          <Notice
            tone={testOutcome.failure ? 'danger' : 'success'}
            message={describeOutcome(t, testOutcome)}
          />
        )}
        <Button {...mainAction} busy={busy} />
        {endpoint && <ConnectionActions {...form} />}
      </FormCard>
      <LeaveDialog guard={form.guard} />
    </>
  );
}

function ConnectionActions({ rotation, removal }: EndpointForm): ReactElement {
  const { t } = useTranslation('erp');
  return (
    <>
      <Button
        compact
        variant="outline"
        label={t('rotate.title')}
        onPress={() => rotation.request({})}
      />
      <Button
        compact
        variant="quiet"
        label={t('disconnect.title')}
        onPress={() => removal.request({})}
      />
      <ConfirmDialog
        {...rotation.dialog}
        title={t('rotate.title')}
        message={t('rotate.message')}
        confirmLabel={t('rotate.title')}
      />
      <ConfirmDialog
        {...removal.dialog}
        destructive
        title={t('disconnect.title')}
        message={t('disconnect.message')}
        confirmLabel={t('disconnect.title')}
      />
    </>
  );
}
