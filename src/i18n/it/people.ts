import type english from '@i18n/en/people';

const strings: typeof english = {
  title: 'Persone',
  person: 'Persona',
  search: 'Nome o indirizzo e-mail',
  invite: 'Invita persone',
  deactivated: 'Account disattivato',
  group: {
    staff: 'Team',
    customers: 'Clienti',
    deactivated: 'Disattivati',
  },
  empty: {
    title: 'Nessuno qui',
    staff: 'Inviti i suoi colleghi.',
    customers: 'Le persone compaiono qui quando accettano un invito.',
    deactivated: 'Qui trova le persone a cui ha tolto l’accesso.',
    search: 'Scriva il nome o l’indirizzo dalla prima lettera.',
  },
  role: {
    action: 'Cambia ruolo',
    title: 'Cambiare il ruolo di {{name}}?',
  },
  deactivate: {
    action: 'Disattiva',
    title: 'Disattivare {{name}}?',
    message:
      'Accesso, avvisi ed e-mail terminano subito. Ciò che ha scritto resta.',
  },
  reactivate: {
    action: 'Riattiva',
    title: 'Riattivare {{name}}?',
    message: 'L’accesso torna subito, con lo stesso ruolo.',
  },
  consequence: {
    self: 'È il suo account: solo un altro amministratore potrà annullare la modifica.',
    staff:
      'Ticket e ordini di lavoro aperti restano non assegnati e i turni di reperibilità vengono rimossi.',
    admin:
      'Gli inviti di questo amministratore decadono e le chiavi API che ha creato vengono revocate. Assegni prima nuove chiavi ai sistemi collegati.',
  },
  mail: {
    addresses: 'Indirizzi e-mail',
    addressesHint:
      'Fino a {{limit}}, ognuno con il proprio codice. Lasci vuoto per consegnare lei un codice.',
    language: 'Lingua dell’e-mail',
    send: 'Invia inviti',
    sent_one: '{{count}} invito è in viaggio.',
    sent_other: '{{count}} inviti sono in viaggio.',
    skipped: 'Già presenti in Persone, quindi non invitati: {{addresses}}',
  },
  refusals: {
    lastAdmin:
      'Un’organizzazione ha bisogno di un amministratore. Ne nomini prima un altro, oppure elimini l’organizzazione in Privacy.',
    inviteMailUnavailable:
      'Questo server non può inviare e-mail. Lasci vuoti gli indirizzi e consegni un codice.',
    tooManyInvites:
      'Si supera il limite giornaliero di inviti, quindi nessuno è stato inviato. Continui domani o consegni dei codici.',
    tooManyInvitesTo:
      '{{address}} ha ricevuto troppi inviti oggi. Lo tolga per inviare gli altri.',
  },
  validation: {
    addressList:
      'Inserisca indirizzi come nome@azienda.it, separati da virgole o righe.',
  },
};

export default strings;
