import type english from '@i18n/en/contacts';

const strings: typeof english = {
  title: 'Kontakte',
  new: 'Neuer Kontakt',
  edit: 'Kontakt bearbeiten',
  search: 'Kontakte suchen',
  usesApp: 'Nutzt die App',
  noAddress: 'Keine E-Mail-Adresse',
  empty: {
    title: 'Noch keine Kontakte',
    message:
      'Tragen Sie ein, wer anruft oder schreibt, statt die App zu nutzen. Deren E-Mails werden dann zu Tickets an ihrer Maschine.',
  },
  noMatch: {
    title: 'Kein Kontakt gefunden',
    message: 'Versuchen Sie es mit den ersten Buchstaben des Namens.',
  },
  form: {
    name: 'Name',
    email: 'E-Mail-Adresse',
    emailHint: 'Antworten auf Tickets gehen an diese Adresse.',
    phone: 'Telefon',
    language: 'Sprache der E-Mails',
  },
  deletion: {
    label: '{{name}} löschen',
    title: '{{name}} löschen?',
    message:
      'Die Person erhält keine E-Mails mehr, und ihre E-Mails warten im Eingang. Ihr Name bleibt in früheren Tickets stehen.',
  },
  noPeople: 'Dieser Kunde hat noch keine Nutzer oder Kontakte.',
  recipients: { title: 'Wer Antworten erhält' },
  cc: {
    label: 'Kopien',
    hint: 'Diese Personen erhalten jede öffentliche Antwort per E-Mail.',
    count: '+ {{count}} in Kopie',
    proposalCount: '{{count}} freizugeben',
    proposed:
      '{{address}} stand in einer E-Mail zu diesem Ticket und erhält Antworten erst nach Ihrer Freigabe.',
    approve: 'Freigeben',
    decline: 'Ablehnen',
  },
  refusals: {
    addressTaken:
      '{{address}} gehört bereits zu einer anderen Person in Ihrer Organisation.',
    tooManyCc: 'Ein Ticket kann höchstens {{limit}} Personen in Kopie haben.',
  },
};

export default strings;
