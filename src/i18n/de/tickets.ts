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
  list: {
    title: 'Tickets',
    queues: 'Ansichten',
    waitingForYou: 'Wartet auf Sie',
    savedReplies: 'Textbausteine',
    search: 'Tickets durchsuchen',
    searchPlaceholder: 'Nr., Seriennr., Text',
    searchedCache:
      'Sie sind offline. Durchsucht wurden nur die Tickets auf diesem Gerät.',
    order: {
      deadline: 'Nächste Frist zuerst',
      finished: 'Zuletzt erledigte zuerst',
      search: 'Alle Ansichten, neueste zuerst',
    },
    noneOpen: {
      title: 'Wählen Sie ein Ticket',
      message: 'Es öffnet sich hier neben der Liste.',
    },
    showAllOpen: 'Alle offenen zeigen',
  },
  empty: {
    mine: {
      title: 'Ihnen ist nichts zugewiesen',
      message: 'Übernehmen Sie das nächste offene Ticket.',
    },
    unassigned: {
      title: 'Alles ist zugewiesen',
      message: 'Neue Tickets warten hier, bis jemand sie übernimmt.',
    },
    atRisk: {
      title: 'Keine Frist ist gefährdet',
      message:
        'Ein Ticket erscheint hier, sobald 80 % seiner Zeit verbraucht sind.',
    },
    waiting: {
      title: 'Nichts wartet',
      message:
        'Ein Ticket erscheint hier, solange der Service auf eine Antwort wartet.',
    },
    open: {
      title: 'Keine offenen Tickets',
      message: 'Eröffnen Sie eines, wenn eine Maschine Hilfe braucht.',
    },
    finished: {
      title: 'Noch nichts erledigt',
      message: 'Gelöste und geschlossene Tickets bleiben hier erhalten.',
    },
    filtered: {
      title: 'Kein Ticket passt zu den Filtern',
      message: 'Entfernen Sie einen Filter, um mehr zu sehen.',
    },
    search: {
      title: 'Kein Ticket gefunden',
      message:
        'Versuchen Sie es mit der Nummer, der Seriennummer oder weniger Wörtern.',
    },
  },
  filter: {
    title: 'Filter',
    status: 'Status',
    priority: 'Priorität',
    machineId: 'Maschine',
    customerId: 'Kunde',
    assigneeId: 'Zuständig',
    any: 'Alle',
    show: 'Tickets zeigen',
    clear: 'Filter zurücksetzen',
    remove: 'Filter {{name}} entfernen',
  },
  assign: {
    title: 'Zuweisen an',
    me: '{{name}} (Sie)',
    select: 'Auswählen',
    selectAll: 'Alle auswählen',
    selectNone: 'Auswahl aufheben',
    selected: '{{count}} ausgewählt',
    action: 'Zuweisen',
    limit: 'Sie können bis zu {{limit}} Tickets auf einmal zuweisen.',
    assigned_one: '{{count}} Ticket ist jetzt {{name}} zugewiesen.',
    assigned_other: '{{count}} Tickets sind jetzt {{name}} zugewiesen.',
    released_one: '{{count}} Ticket ist jetzt niemandem zugewiesen.',
    released_other: '{{count}} Tickets sind jetzt niemandem zugewiesen.',
    skipped_one: '{{count}} geschlossenes Ticket blieb unverändert.',
    skipped_other: '{{count}} geschlossene Tickets blieben unverändert.',
  },
  form: {
    new: 'Neues Ticket',
    edit: 'Nicht gesendetes Ticket bearbeiten',
    heading: 'Worum geht es?',
    title: 'Titel',
    titlePlaceholder: 'Das Problem in Kürze',
    description: 'Beschreibung',
    descriptionPlaceholder:
      'Was ist passiert, seit wann, mit welchem Fehlercode?',
    priority: 'Priorität',
    priorityHint: {
      low: 'Eine Frage oder ein Wunsch. Die Maschine läuft.',
      normal: 'Etwas stimmt nicht, aber die Arbeit geht weiter.',
      high: 'Leistung oder Qualität leiden.',
      critical: 'Die Maschine steht oder ist unsicher.',
    },
    channel: 'Kanal',
    requester: 'Gemeldet von',
    ownRequest: 'Mir selbst',
    requesterHint: 'Diese Person wird über Antworten informiert.',
    attachments: 'Fotos und Dateien',
    chooseMachine: 'Wählen Sie die Maschine.',
    send: 'Ticket senden',
    sendsLater:
      'Sie sind offline. Das Ticket wird auf diesem Gerät gespeichert und gesendet, sobald Sie wieder online sind.',
    draftRestored: 'Das ist Ihr Entwurf vom letzten Mal.',
    discardDraft: 'Entwurf verwerfen',
    alreadyOpen_one: 'Zu dieser Maschine ist schon ein Ticket offen',
    alreadyOpen_other: 'Zu dieser Maschine sind schon Tickets offen',
    alreadyOpenHint: 'Ist es dasselbe Problem, schreiben Sie dort weiter.',
    allOpen: 'Alle zeigen',
  },
  card: {
    unread: 'Ungelesen',
    unnumbered: 'Neues Ticket',
    redactedTitle: 'Titel geschwärzt',
  },
  outbox: {
    waiting:
      'Noch nicht gesendet. Es geht hinaus, sobald Sie wieder online sind.',
    sending: 'Noch nicht gesendet. Wird übertragen\u00a0…',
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
