import type english from '@i18n/en/ticketRefusals';

const strings: typeof english = {
  refusals: {
    alreadySent: 'Das wurde bereits gesendet.',
    wrongStatus: 'Im aktuellen Status des Tickets ist das nicht möglich.',
    tooManySteps:
      'Dieses Ticket wurde zu oft geändert. Lösen Sie es und eröffnen Sie ein neues.',
    notAnAgent:
      'Ein Ticket kann nur aktiven Servicemitarbeitern oder Admins zugewiesen werden.',
    notARequester:
      'Wählen Sie eine Person, die zum Kunden dieser Maschine gehört.',
    otherCustomer: 'Beide müssen zum selben Kunden gehören.',
    sameTicket: 'Wählen Sie ein anderes Ticket.',
    alreadyRated: 'Diese Lösung wurde bereits bewertet.',
    sourceNotShared:
      'Der Kunde kann „{{title}}“ nicht lesen. Zitieren Sie daraus in einer internen Notiz.',
    tooManyTags: 'Ein Ticket kann höchstens {{limit}} Schlagwörter haben.',
    tooManyFollowers:
      'Einem Ticket können höchstens {{limit}} Personen folgen.',
    tooManyLinks:
      'Ein Ticket kann mit höchstens {{limit}} anderen verknüpft werden.',
  },
  validation: {
    emptyMessage: 'Schreiben Sie eine Nachricht oder hängen Sie eine Datei an.',
    statusNeedsPublicReply: 'Eine interne Notiz kann den Status nicht ändern.',
  },
};

export default strings;
