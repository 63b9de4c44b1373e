import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CustomerSelect from '@components/machines/CustomerSelect';
import { INVITE_DAYS } from '@models/accounts/Invite';
import { ROLES } from '@models/accounts/User';
import { Button, FormCard, FormChips, Notice } from '@ui';
import type { Invites } from '@viewmodels/accounts/InvitesViewModel';

const LEAST_POWER_FIRST = [...ROLES].reverse();

export default function InviteForm({
  form,
}: Pick<Invites, 'form'>): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  return (
    <FormCard
      icon="account-plus-outline"
      title={t('invites.new')}
      hint={t('invites.terms', { days: INVITE_DAYS })}
    >
      <FormChips
        control={form.control}
        name="role"
        label={t('role')}
        hint={t(`invites.powers.${form.role}`)}
        options={LEAST_POWER_FIRST.map(role => ({
          value: role,
          label: t(`common:role.${role}`),
        }))}
      />
      {form.role === 'customer' && (
        <Controller
          control={form.control}
          name="customerId"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <CustomerSelect
              required
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      )}
      {!!form.error && <Notice tone="danger" message={form.error} />}
      <Button
        label={t('invites.create')}
        busy={form.busy}
        onPress={form.create}
      />
    </FormCard>
  );
}
