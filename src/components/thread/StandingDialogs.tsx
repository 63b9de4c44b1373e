import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PRIORITY_LOOKS } from '@components/tickets/ticketLooks';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import {
  changePriority,
  closeAsDuplicate,
} from '@models/tickets/TicketOperations';
import { ChipsField, ChoiceDialog, Dialog, PromptDialog, TextField } from '@ui';
import { BLANK_DRAFT } from '@viewmodels/thread/messageDraft';
import { useSending } from '@viewmodels/thread/SendingViewModel';
import type { TicketActions } from '@viewmodels/thread/TicketActionsViewModel';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';
import { MOVE_LOOKS } from './actionLooks';

const REASON_INPUT = {
  multiline: true,
  minLines: 2,
  maxLength: TICKET_LIMITS.reasonLength,
};

export function StatusDialog({
  ticket,
  moves,
  start,
  close,
}: TicketActions): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const status = t(`common:status.${ticket.status}`);
  return (
    <ChoiceDialog
      visible
      title={t('actions.status')}
      message={t('status.current', { status })}
      options={moves.map(value => ({
        ...MOVE_LOOKS[value],
        value,
        label: t(`status.${value}.label`),
        detail: t(`status.${value}.detail`),
      }))}
      onChange={start}
      onClose={close}
    />
  );
}

export function WaitDialog({ ticket, close }: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  const { queue, busy, error } = useSending({
    ticketId: ticket.id,
    machineId: ticket.machineId,
  });
  async function ask(body: string): Promise<void> {
    const status = 'waiting_customer';
    if (await queue({ ...BLANK_DRAFT, body, status }, 'everyone')) {
      close();
    }
  }
  return (
    <PromptDialog
      visible
      title={t('status.wait.label')}
      label={t('wait.label')}
      input={{ multiline: true }}
      confirmLabel={t('composer.sendAnd.waiting_customer')}
      busy={busy}
      error={error}
      onConfirm={ask}
      onClose={close}
    />
  );
}

export function DuplicateDialog({
  ticket,
  close,
}: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  const closing = useTicketCommand(closeAsDuplicate, ticket, close);
  return (
    <PromptDialog
      visible
      destructive
      title={t('status.closeDuplicate.label')}
      message={t('duplicate.message')}
      label={t('reason.label')}
      input={{ ...REASON_INPUT, hint: t('reason.hint') }}
      confirmLabel={t('duplicate.confirm')}
      busy={closing.busy}
      error={closing.error}
      onConfirm={reason => closing.run({ reason })}
      onClose={close}
    />
  );
}

export function PriorityDialog({ ticket, close }: TicketActions): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const [priority, setPriority] = useState(ticket.priority);
  const [reason, setReason] = useState('');
  const { run, busy, error } = useTicketCommand(changePriority, ticket, close);
  return (
    <Dialog
      visible
      title={t('actions.priority')}
      message={t('priority.message')}
      error={error}
      action={{
        label: t('common:save'),
        busy,
        disabled: priority === ticket.priority || !reason.trim(),
        onPress: () => run({ priority, reason }),
      }}
      onClose={close}
    >
      <ChipsField
        label={t('facts.priority')}
        options={PRIORITIES.map(value => ({
          value,
          label: t(`common:priority.${value}`),
          icon: PRIORITY_LOOKS[value].icon,
        }))}
        value={priority}
        onChange={setPriority}
      />
      <TextField
        {...REASON_INPUT}
        required
        label={t('reason.label')}
        hint={t('reason.hint')}
        value={reason}
        onChangeText={setReason}
      />
    </Dialog>
  );
}
