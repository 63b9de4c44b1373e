import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTION_ICONS } from '@components/thread/actionLooks';
import TicketPicker from '@components/thread/TicketPicker';
import { ticketLabel } from '@models/tickets/Ticket';
import type { TriageItem } from '@models/triage/TriageItem';
import { Button, Checkbox, Dialog, Text } from '@ui';
import type { Joining } from '@viewmodels/triage/TriageItemViewModel';
import { useNewContactHint } from '@viewmodels/triage/TriageSenderViewModel';

interface Props {
  item: TriageItem;
  joining: Joining;
}

export default function JoinControls({ item, joining }: Props): ReactElement {
  const { t } = useTranslation('triage');
  const { suggestedTicket, isPicking, setIsPicking, selectTicket } = joining;
  return (
    <>
      {suggestedTicket && (
        <Button
          icon={ACTION_ICONS.merge}
          label={t('join.titleFor', { ticket: ticketLabel(suggestedTicket) })}
          onPress={() => selectTicket(suggestedTicket)}
        />
      )}
      <Button
        variant="outline"
        icon={ACTION_ICONS.merge}
        label={t(suggestedTicket ? 'join.another' : 'join.title')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TicketPicker
          title={t('join.title')}
          ticket={{
            orgId: item.orgId,
            customerId: item.customerId ?? undefined,
          }}
          fits={ticket => ticket.mergedInto === null}
          onPick={selectTicket}
          onClose={() => setIsPicking(false)}
        />
      )}
      <JoinDialog item={item} joining={joining} />
    </>
  );
}

function JoinDialog({ item, joining }: Props): ReactElement | null {
  const { t } = useTranslation('triage');
  const { pending, request, dialog, selectedTicket, senderStatus } = joining;
  const newContactHint = useNewContactHint(
    item,
    selectedTicket?.customerId ?? null,
  );
  if (!pending || !selectedTicket) {
    return null;
  }
  const isUnrelated = senderStatus === 'unrelated';
  return (
    <Dialog
      visible
      title={t('join.titleFor', { ticket: ticketLabel(selectedTicket) })}
      message={`${selectedTicket.title} · ${selectedTicket.serial}`}
      error={dialog.error}
      action={{
        label: t('join.confirm'),
        busy: dialog.busy,
        onPress: dialog.onConfirm,
      }}
      onClose={dialog.onClose}
    >
      <Checkbox
        label={t('join.asNote')}
        hint={t(isUnrelated ? 'join.onlyAsNote' : 'join.asNoteHint')}
        disabled={isUnrelated}
        value={pending.asNote ?? false}
        onChange={asNote => request({ ...pending, asNote })}
      />
      {senderStatus === 'newContact' && !pending.asNote && (
        <Text>{newContactHint}</Text>
      )}
    </Dialog>
  );
}
