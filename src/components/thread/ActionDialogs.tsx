import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AssigneeDialog from '@components/tickets/AssigneeDialog';
import { ChoiceDialog, ErrorDialog } from '@ui';
import type { TicketActions } from '@viewmodels/thread/TicketActionsViewModel';
import { ACTION_ICONS } from './actionLooks';
import RedactDialog from './RedactDialog';
import { LinkDialog, MergeDialog, MoveDialog } from './RelationDialogs';
import RenameDialog from './RenameDialog';
import {
  DuplicateDialog,
  PriorityDialog,
  StatusDialog,
  WaitDialog,
} from './StandingDialogs';
import TagsDialog from './TagsDialog';

function ActionMenu({ offered, start, close }: TicketActions): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <ChoiceDialog
      visible
      searchable={false}
      title={t('actions.title')}
      options={offered.map(value => ({
        value,
        label: t(`actions.${value}`),
        icon: ACTION_ICONS[value],
        tone: value === 'redact' ? 'danger' : 'info',
      }))}
      onChange={start}
      onClose={close}
    />
  );
}

function AssignDialog({ ticket, assign, close }: TicketActions): ReactElement {
  return (
    <AssigneeDialog
      visible
      value={ticket.assigneeId}
      onChange={assign}
      onClose={close}
    />
  );
}

const DIALOGS = {
  menu: ActionMenu,
  status: StatusDialog,
  wait: WaitDialog,
  closeDuplicate: DuplicateDialog,
  assign: AssignDialog,
  priority: PriorityDialog,
  rename: RenameDialog,
  tags: TagsDialog,
  link: LinkDialog,
  merge: MergeDialog,
  move: MoveDialog,
  redact: RedactDialog,
};

/** One at a time, mounted only while it is open. */
export default function ActionDialogs(actions: TicketActions): ReactElement {
  const { dialog, error, clearError } = actions;
  const Open = dialog && DIALOGS[dialog.name];
  return Open ? (
    <Open {...actions} />
  ) : (
    <ErrorDialog visible={!!error} message={error} onClose={clearError} />
  );
}
