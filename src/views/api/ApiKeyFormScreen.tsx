import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { API_KEY_ICON } from '@components/api/ApiKeyCard';
import TokenCard from '@components/api/TokenCard';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import CustomerSelect from '@components/machines/CustomerSelect';
import { API_SCOPES } from '@models/api/ApiKey';
import {
  BarFrame,
  Button,
  FormCard,
  FormFrame,
  FormMultiChips,
  FormText,
} from '@ui';
import { useApiKeyForm } from '@viewmodels/api/ApiKeyFormViewModel';

export default function ApiKeyFormScreen(): ReactElement {
  const { t } = useTranslation(['api', 'ui']);
  const { control, token, goBack, ...form } = useApiKeyForm();
  const customer = useController({ control, name: 'customerId' }).field;
  const frame = { title: t('add'), onBack: goBack };
  if (token) {
    return (
      <BarFrame
        {...frame}
        footer={<Button label={t('ui:done')} onPress={goBack} />}
      >
        <TokenCard token={token} />
      </BarFrame>
    );
  }
  return (
    <FormFrame
      {...frame}
      banner={<ConnectionBanner />}
      submit={{ label: t('create'), onPress: form.submit, busy: form.busy }}
      error={form.error}
    >
      <FormCard icon={API_KEY_ICON} title={t('form.title')}>
        <FormText
          required
          control={control}
          name="name"
          label={t('form.name')}
          hint={t('form.nameHint')}
        />
        <FormMultiChips
          required
          control={control}
          name="scopes"
          label={t('form.scopes')}
          hint={t('form.scopesHint')}
          options={API_SCOPES.map(value => ({
            value,
            label: t(`scope.${value}`),
          }))}
        />
        <CustomerSelect
          placeholder={t('allCustomers')}
          hint={t('form.customerHint')}
          value={customer.value}
          onChange={customer.onChange}
          onClear={() => customer.onChange(null)}
        />
      </FormCard>
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}
