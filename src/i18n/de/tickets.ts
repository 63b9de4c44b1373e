import type english from '@i18n/en/tickets';
import ticketRefusals from './ticketRefusals';

const strings: typeof english = {
  ...ticketRefusals,
  unassigned: 'Nicht zugewiesen',
  queue: {
    mine: 'Meine',
    unassigned: 'Nicht zugewiesen',
    atRisk: 'Gefährdet',
    waiting: 'Wartend',
    open: 'Alle offenen',
    finished: 'Erledigt',
  },
  card: {
    unread: 'Ungelesen',
    unnumbered: 'Neues Ticket',
    redactedTitle: 'Titel geschwärzt',
  },
  outbox: {
    waiting:
      'Noch nicht gesendet. Es geht hinaus, sobald Sie wieder online sind.',
    sending: 'Noch nicht gesendet. Wird übertragen …',
    sent: 'Gesendet',
    refused: 'Nicht gesendet',
    sendAgain: 'Erneut senden',
    discardTitle: 'Eingabe verwerfen?',
    discardMessage:
      'Sie wurde nicht gesendet und wird von diesem Gerät gelöscht.',
    discardWithMessages_one:
      'Dieses Ticket und Ihre Nachricht dazu werden von diesem Gerät gelöscht.',
    discardWithMessages_other:
      'Dieses Ticket und Ihre {{count}} Nachrichten dazu werden von diesem Gerät gelöscht.',
  },
};

export default strings;
