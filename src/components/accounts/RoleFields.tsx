import type { ReactElement } from 'react';
import { type Control, type FieldPath, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CustomerSelect from '@components/machines/CustomerSelect';
import { type Role, type RoleChoice, ROLES } from '@models/accounts/User';
import { FormChips } from '@ui';

const LEAST_POWER_FIRST = [...ROLES].reverse();

export default function RoleFields<Values extends RoleChoice, Output>({
  control,
  role,
}: {
  control: Control<Values, unknown, Output>;
  /** The form's current value. */
  role: Role;
}): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const customer = useController({
    control,
    name: 'customerId' as FieldPath<Values>,
  });
  return (
    <>
      <FormChips
        control={control}
        name={'role' as FieldPath<Values>}
        label={t('role')}
        hint={t(`invites.powers.${role}`)}
        options={LEAST_POWER_FIRST.map(value => ({
          value,
          label: t(`common:role.${value}`),
        }))}
      />
      {role === 'customer' && (
        <CustomerSelect
          required
          value={customer.field.value}
          onChange={customer.field.onChange}
          error={customer.fieldState.error?.message}
        />
      )}
    </>
  );
}
