import { useServices } from '@context/ServicesContext';
import { type Alert, alerts } from '@models/alerts/Alert';
import { ticketIdOf } from '@models/history/EventWording';
import { machines } from '@models/machines/Machine';
import { tickets } from '@models/tickets/Ticket';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useRecordOpener } from '@viewmodels/history/RecordLinkViewModel';

interface AlertItem {
  serial: string | undefined;
  ticketTitle: string | undefined;
  markRead(): void;
  /** Marks the alert as read and opens its record. */
  open(): void;
}

export function useAlert(alert: Alert): AlertItem {
  const { database } = useServices();
  const openRecord = useRecordOpener(alert);
  // Read from the ticket, because a copy in the alert would survive a redaction.
  const ticket = useRecord(tickets, ticketIdOf(alert)).record;
  const machine = useRecord(machines, alert.machineId).record;

  function markRead(): void {
    // If the write is rejected, Firestore rolls it back and the alert shows as unread again.
    database
      .writeOwn([
        { collection: alerts.name, id: alert.id, fields: { read: true } },
      ])
      .catch(() => undefined);
  }

  return {
    serial: machine?.serial,
    ticketTitle: ticket?.title,
    markRead,
    open() {
      if (!alert.read) {
        markRead();
      }
      openRecord?.();
    },
  };
}
