import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import { renameTicket } from '@models/tickets/TicketOperations';
import { PromptDialog } from '@ui';
import type { TicketActions } from '@viewmodels/thread/TicketActionsViewModel';
import { useTicketCommand } from '@viewmodels/thread/TicketCommandViewModel';

export default function RenameDialog({
  ticket,
  close,
}: TicketActions): ReactElement {
  const { t } = useTranslation(['thread', 'tickets', 'common']);
  const { run, busy, error } = useTicketCommand(renameTicket, ticket, close);
  return (
    <PromptDialog
      visible
      title={t('actions.rename')}
      label={t('tickets:form.title')}
      initialValue={ticket.title}
      input={{ maxLength: TICKET_LIMITS.titleLength, hint: t('rename.hint') }}
      confirmLabel={t('common:save')}
      busy={busy}
      error={error}
      onConfirm={title => run({ title })}
      onClose={close}
    />
  );
}
