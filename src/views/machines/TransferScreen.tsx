import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import CustomerSelect from '@components/machines/CustomerSelect';
import { MACHINE_MENU_ICONS } from '@components/machines/MachineMenu';
import type { Machine } from '@models/machines/Machine';
import { TRANSFER_REASONS } from '@models/machines/TransferOperations';
import {
  ConfirmDialog,
  DetailFrame,
  EmptyState,
  FormCard,
  FormChips,
  FormDate,
  FormFrame,
  type FrameProps,
  glyphs,
  Notice,
} from '@ui';
import { useMachineNames } from '@viewmodels/machines/MachineNamesViewModel';
import { useMachine } from '@viewmodels/machines/MachineViewModel';
import { useTransferForm } from '@viewmodels/machines/TransferViewModel';

export default function TransferScreen(): ReactElement {
  const { t } = useTranslation('machines');
  const { record: machine, goBack, ...absence } = useMachine();
  const frame = {
    title: t('menu.transfer'),
    subtitle: machine?.serial,
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  if (machine?.customerId) {
    return (
      <TransferPage
        {...frame}
        machine={machine}
        customerId={machine.customerId}
      />
    );
  }
  return (
    <DetailFrame {...frame}>
      {machine ? (
        <EmptyState
          icon={glyphs.company}
          title={t('noCustomer')}
          message={t('transfer.noCustomerHint')}
        />
      ) : (
        <AbsentRecord {...absence} />
      )}
    </DetailFrame>
  );
}

function TransferPage({
  machine,
  customerId,
  ...frame
}: FrameProps & { machine: Machine; customerId: string }): ReactElement {
  const { t } = useTranslation('machines');
  const { control, reason, ...form } = useTransferForm(machine.id, customerId);
  const { field, fieldState } = useController({
    control,
    name: 'toCustomerId',
  });
  const { customer } = useMachineNames(machine);
  return (
    <FormFrame
      {...frame}
      context={[{ icon: glyphs.company, label: customer }]}
      submit={{ label: t('menu.transfer'), onPress: form.submit }}
    >
      {form.openTicketCount > 0 && (
        <Notice
          tone="warning"
          message={t('transfer.openTickets', { count: form.openTicketCount })}
          action={{
            label: t('transfer.showTickets'),
            onPress: form.openTickets,
          }}
        />
      )}
      <FormCard>
        <FormChips
          control={control}
          name="reason"
          label={t('transfer.reason')}
          hint={t(`transfer.reasonHint.${reason}`)}
          options={TRANSFER_REASONS.map(value => ({
            value,
            label: t(`transfer.reasonLabel.${value}`),
          }))}
        />
        {reason !== 'takeBack' && (
          <CustomerSelect
            label={t('transfer.newCustomer')}
            required={reason === 'resale'}
            value={field.value}
            onChange={field.onChange}
            onClear={
              reason === 'resale' ? undefined : () => field.onChange(null)
            }
            error={fieldState.error?.message}
          />
        )}
        <FormDate
          required
          control={control}
          name="transferDate"
          label={t('transfer.date')}
          hint={t('transfer.dateHint')}
          max={form.today}
        />
      </FormCard>
      <Notice message={t('transfer.effects', { customer })} />
      <ConfirmDialog
        {...form.confirmation.dialog}
        icon={MACHINE_MENU_ICONS.transfer}
        title={
          form.toCustomerName
            ? t('transfer.confirmTitle', { customer: form.toCustomerName })
            : t('transfer.confirmNoCustomerTitle')
        }
        message={t('transfer.confirmMessage', {
          customer,
          serial: machine.serial,
        })}
        confirmLabel={t('standing.confirm')}
      />
    </FormFrame>
  );
}
