import type english from '@i18n/en/common';

const strings: typeof english = {
  productName: 'Serialwright',
  save: 'Salva',
  cancel: 'Annulla',
  close: 'Chiudi',
  edit: 'Modifica',
  delete: 'Elimina',
  discard: 'Scarta',
  retry: 'Riprova',
  you: 'Lei',
  someone: 'Qualcuno',
  goHome: 'Vai alla Home',
  notSet: 'Non indicato',
  notFound: 'Non trovato',
  showingSaved: 'Sono mostrati i dati salvati su questo dispositivo.',
  unsent_one: '{{count}} elemento in attesa di invio.',
  unsent_other: '{{count}} elementi in attesa di invio.',
  saveFailure: {
    title: 'Questo dispositivo non riesce a salvare',
    detail:
      'Liberi spazio. Fino ad allora, le ultime bozze vanno perse se l’app si chiude.',
  },
  unreadable: {
    title_one: '{{count}} elemento non inviato è illeggibile',
    title_other: '{{count}} elementi non inviati sono illeggibili',
    detail: 'Tutto il resto viene inviato come sempre.',
    show: 'Mostra',
    keep: 'Conserva',
    damaged:
      'Questo elemento si è danneggiato sul dispositivo e non può essere inviato. Lo inserisca di nuovo.',
    unreadableTicket:
      'Questo messaggio appartiene a un ticket non inviato che è illeggibile.',
    inaccessible: 'Impossibile aprire la memoria del dispositivo',
    restart: 'Riavvii l’app per inviare ciò che ha salvato in precedenza.',
    newerVersion:
      'Una versione più recente dell’app ha salvato questo elemento. Aggiorni l’app per recuperarlo.',
  },
  role: {
    admin: 'Amministratore',
    agent: 'Agente di assistenza',
    customer: 'Cliente',
  },
  priority: {
    low: 'Bassa',
    normal: 'Normale',
    high: 'Alta',
    critical: 'Critica',
  },
  status: {
    open: 'Aperto',
    in_progress: 'In corso',
    waiting_customer: 'Attesa cliente',
    resolved: 'Risolto',
    closed: 'Chiuso',
  },
  channel: {
    app: 'App',
    phone: 'Telefono',
    email: 'E-mail',
    iot: 'Sensore',
    erp: 'ERP',
    system: 'Automatico',
  },
  duration: {
    days: '{{count}} g',
    hours: '{{count}} h',
    minutes: '{{count}} min',
    seconds: '{{count}} s',
  },
  sizeUnit: { kilobytes: 'KB', megabytes: 'MB' },
  leave: {
    title: 'Scartare le modifiche?',
    message: 'Ciò che ha inserito non è stato salvato.',
    stay: 'Continua',
  },
  validation: {
    required: 'Compili questo campo.',
    invalid: 'Questo valore non è valido.',
    email: 'Inserisca un indirizzo come nome@azienda.it.',
    tooLong: 'Usi al massimo {{limit, number}} caratteri.',
    tooMany: 'Ne scelga al massimo {{limit, number}}.',
    tooBig: 'Inserisca al massimo {{limit, number}}.',
    tooSmall: 'Inserisca almeno {{limit, number}}.',
  },
  refusals: {
    unreachable:
      'Il server non è raggiungibile. Controlli la connessione e riprovi.',
    unexpected: 'Qualcosa è andato storto. Riprovi.',
    storageFailed:
      'Impossibile salvare su questo dispositivo. Liberi spazio e riprovi.',
    sessionRevoked: 'Questo dispositivo è stato disconnesso. Acceda di nuovo.',
    notDownloaded:
      'Impossibile scaricare il file. Controlli la connessione e lo spazio libero.',
    signedOut: 'La sessione è scaduta. Acceda di nuovo.',
    deactivated:
      'Il suo account è stato disattivato. Si rivolga all’amministratore.',
    forbidden: 'Il suo ruolo non lo consente.',
    notFound: 'L’elemento non esiste più o non è condiviso con lei.',
    invalid: 'Il server non ha potuto accettare questo dato ({{field}}).',
    idempotencyKeyReused: 'È già stato inviato con un contenuto diverso.',
    moduleOff: 'Questa funzione è disattivata nella sua organizzazione.',
    notInPlan:
      'Il piano di assistenza di questa macchina non include questa funzione.',
    claimUnconfirmed:
      'Sarà disponibile quando il costruttore avrà confermato la sua macchina.',
    rateLimited: 'Troppe richieste. Attenda un minuto e riprovi.',
    busy: 'Molte persone lo stanno modificando in questo momento. Riprovi.',
  },
  moreActions: 'Altre azioni',
};

export default strings;
