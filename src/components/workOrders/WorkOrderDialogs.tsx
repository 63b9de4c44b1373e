import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import AssigneeDialog from '@components/tickets/AssigneeDialog';
import type { Machine } from '@models/machines/Machine';
import { calendarDateSchema } from '@models/maintenance/CalendarDate';
import {
  formatTimeSpent,
  getDueDate,
  WORK_ORDER_LIMITS,
  type WorkOrder,
} from '@models/workOrders/WorkOrder';
import {
  type Choice,
  ChoiceDialog,
  DateField,
  Dialog,
  ErrorDialog,
  FieldRow,
  FormText,
  PromptDialog,
} from '@ui';
import { useTimeSpentForm } from '@viewmodels/workOrders/TimeSpentViewModel';
import type {
  StatusTransition,
  WorkOrderActions,
} from '@viewmodels/workOrders/WorkOrderActionsViewModel';
import SignOffDialog from './SignOffDialog';
import { STATUS_STYLES } from './workOrderStyles';

interface Props {
  workOrder: WorkOrder;
  actions: WorkOrderActions;
}

const TRANSITION_STYLES: Record<
  StatusTransition,
  Pick<Choice, 'icon' | 'tone'>
> = {
  start: STATUS_STYLES.in_progress,
  signOff: STATUS_STYLES.done,
  cancel: STATUS_STYLES.cancelled,
  reopen: { icon: 'restore', tone: 'info' },
};

export default function WorkOrderDialogs({
  workOrder,
  machine,
  actions,
}: Props & { machine: Machine | null }): ReactElement {
  const { t } = useTranslation('workOrders');
  const { closeDialog: onClose, busy, error } = actions;
  switch (actions.dialog) {
    case 'status':
      return (
        <ChoiceDialog
          visible
          title={t('changeStatus')}
          options={actions.transitions.map(value => ({
            ...TRANSITION_STYLES[value],
            value,
            label: t(`transition.${value}`),
          }))}
          onChange={actions.startTransition}
          onClose={onClose}
        />
      );
    case 'assign':
      return (
        <AssigneeDialog
          visible
          value={workOrder.assigneeId}
          onChange={actions.assign}
          onClose={onClose}
        />
      );
    case 'reschedule':
      return <RescheduleDialog workOrder={workOrder} actions={actions} />;
    case 'time':
      return actions.canEdit ? (
        <TimeSpentDialog workOrder={workOrder} actions={actions} />
      ) : (
        <Dialog
          visible
          title={t('time.title')}
          message={formatTimeSpent(workOrder)}
          onClose={onClose}
        />
      );
    case 'signOff':
      return (
        <SignOffDialog
          workOrder={workOrder}
          machine={machine}
          onClose={onClose}
        />
      );
    case 'cancel':
      return (
        <PromptDialog
          visible
          destructive
          title={t('cancel.title')}
          message={workOrder.planId && t('cancel.planMessage')}
          label={t('cancel.reason')}
          input={{
            maxLength: WORK_ORDER_LIMITS.textLength,
            hint: t('visibleToCustomer'),
          }}
          confirmLabel={t('transition.cancel')}
          cancelLabel={t('cancel.keep')}
          busy={busy}
          error={error}
          onConfirm={actions.cancel}
          onClose={onClose}
        />
      );
    case null:
      return (
        <ErrorDialog visible={!!error} message={error} onClose={onClose} />
      );
  }
}

function RescheduleDialog({ workOrder, actions }: Props): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const [value, setValue] = useState(getDueDate(workOrder));
  const dueDate = calendarDateSchema.safeParse(value).data;
  return (
    <Dialog
      visible
      title={t('reschedule.title')}
      message={workOrder.planId && t('reschedule.planMessage')}
      action={{
        label: t('common:save'),
        disabled: !dueDate,
        busy: actions.busy,
        onPress: () => dueDate && actions.reschedule(dueDate),
      }}
      error={actions.error}
      onClose={actions.closeDialog}
    >
      <DateField
        required
        label={t('dueAt')}
        value={value}
        onChange={setValue}
      />
    </Dialog>
  );
}

function TimeSpentDialog({ workOrder, actions }: Props): ReactElement {
  const { t } = useTranslation(['workOrders', 'common']);
  const { control, submit, busy, error } = useTimeSpentForm(
    workOrder,
    actions.closeDialog,
  );
  return (
    <Dialog
      visible
      title={t('time.title')}
      message={t('time.message')}
      action={{ label: t('common:save'), onPress: submit, busy }}
      error={error}
      onClose={actions.closeDialog}
    >
      <FieldRow>
        {(['hours', 'minutes'] as const).map(name => (
          <FormText
            key={name}
            control={control}
            name={name}
            inputMode="numeric"
            label={t(`time.${name}`)}
          />
        ))}
      </FieldRow>
    </Dialog>
  );
}
