import type english from '@i18n/en/erp';

const strings: typeof english = {
  title: 'ERP e CRM',
  endpoint: 'Endpoint',
  endpointHint:
    'Gli elementi nuovi e modificati vi sono inviati come webhook firmati.',
  url: 'Indirizzo',
  urlHint:
    'Un indirizzo https pubblico del Suo ERP, CRM o della piattaforma di integrazione.',
  topics: 'Cosa inviare',
  topic: {
    order: 'Ordini',
    ticket: 'Ticket',
    customer: 'Clienti',
  },
  connect: 'Collega',
  save: 'Salva modifiche',
  test: 'Invia un test',
  secret: {
    title: 'Chiave di firma',
    hint: 'Il Suo sistema la usa per verificare la firma di ogni webhook.',
  },
  rotate: {
    title: 'Sostituisci chiave di firma',
    message:
      'I webhook sono firmati subito con la nuova chiave. Quelli rifiutati dal Suo sistema vengono ritentati.',
  },
  disconnect: {
    title: 'Scollega',
    message:
      'Non sarà inviato più nulla e la chiave di firma sarà eliminata. Le chiavi API restano valide.',
  },
  apiKeysHint:
    'Con una chiave, l’ERP conferma gli ordini e imposta prezzi, scorte e clienti.',
  undelivered:
    'L’ERP non ha accettato tutti gli aggiornamenti di questo ordine. Un amministratore può vederne il motivo nel registro degli invii.',
  outcome: {
    accepted: 'L’endpoint lo ha accettato (HTTP {{statusCode}}).',
    errorStatus: 'L’endpoint ha risposto con l’errore HTTP {{statusCode}}.',
    redirect:
      'L’endpoint reindirizza (HTTP {{statusCode}}). Inserisca l’indirizzo finale.',
    timeout: 'L’endpoint non ha risposto in tempo.',
    connection: 'La connessione è stata rifiutata o interrotta.',
    tls: 'Non è stata possibile una connessione sicura. Controlli il certificato del server.',
    hostNotFound: 'Il nome del server non è stato trovato.',
    hostNotPublic: 'L’indirizzo non è sulla rete internet pubblica.',
    noEndpoint: 'Nessun endpoint è collegato.',
    noSecret: 'La chiave di firma non è più leggibile. La sostituisca.',
  },
  state: {
    pending: 'In attesa',
    delivered: 'Consegnato',
    failed: 'Non riuscito',
  },
  event: {
    order: {
      created: 'Nuovo ordine',
      updated: 'Ordine modificato',
    },
    ticket: {
      created: 'Nuovo ticket',
      updated: 'Ticket modificato',
    },
    customer: {
      created: 'Nuovo cliente',
      updated: 'Cliente modificato',
    },
  },
  log: {
    title: 'Registro degli invii',
    hint: 'Gli invii degli ultimi 30 giorni.',
    empty: 'Ancora nessun invio',
    emptyHint:
      'Quando un endpoint è collegato, qui compare ogni elemento nuovo o modificato.',
    attempts: 'Tentativi: {{attemptCount}}',
    nextAttempt: 'Prossimo: {{time}}',
    resend: 'Invia di nuovo',
    failedCount: 'Non riusciti e non più ritentati: {{failedCount}}',
    resendFailed: 'Inviali di nuovo',
  },
  validation: {
    invalidEndpoint:
      'Inserisca un indirizzo come https://erp.example.com/hooks, senza nome utente né password.',
    topicRequired: 'Ne scelga almeno uno.',
  },
  refusals: {
    erpRefConflict: 'Il cliente {{name}} ha già il numero ERP {{erpRef}}.',
    httpsRequired: 'L’indirizzo deve iniziare con https://.',
  },
};

export default strings;
