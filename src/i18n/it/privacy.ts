import type english from '@i18n/en/privacy';

const strings: typeof english = {
  title: 'Privacy',
  export: {
    user: {
      title: 'I miei dati',
      hint: 'Il suo account e i ticket, i messaggi, le domande, gli ordini e i file che provengono da lei.',
      action: 'Esporta i miei dati',
    },
    organization: {
      title: 'Tutta l’organizzazione',
      hint: 'Tutte le macchine, i ticket, le cronologie, le impostazioni e i file, senza password né chiavi.',
      action: 'Esporta tutto',
    },
    again: 'Crea una nuova esportazione',
    running:
      'L’esportazione è in preparazione. Può lasciare questa schermata e tornare più tardi.',
    failed:
      'L’esportazione è stata interrotta più volte e non è stata completata. Ne crei una nuova.',
    ready:
      'L’esportazione del {{time}} è pronta. Resta disponibile fino al {{date}}.',
    save: 'Salva ZIP ({{size}})',
    saveVolume: 'File {{number}} di {{total}} ({{size}})',
  },
  deletion: {
    title: 'Elimina il mio account',
    hint: 'Il suo nome, i suoi recapiti e il suo accesso vengono cancellati. I ticket e la cronologia delle macchine restano.',
    action: 'Richiedi l’eliminazione',
    confirmTitle: 'Richiedere l’eliminazione?',
    confirmMessage:
      'Un amministratore la conferma entro {{days}} giorni. Fino ad allora può ritirare la richiesta. Salvi prima i suoi dati e attestati.',
    confirm: 'Richiedi',
    pending:
      'Ha richiesto l’eliminazione. Un amministratore deve confermarla entro il {{date}}.',
    withdraw: 'Ritira la richiesta',
  },
  organization: {
    title: 'Elimina l’organizzazione',
    hint: 'Dopo {{days}} giorni tutti gli account, le macchine, i ticket e i file vengono eliminati definitivamente, compreso il suo account.',
    action: 'Programma l’eliminazione',
    message:
      'Il team e i clienti vedono subito un avviso. Ogni amministratore può annullare per {{days}} giorni. Per confermare, digiti «{{name}}».',
    scheduled:
      'Questa organizzazione verrà eliminata il {{time}}, con il suo account e tutti i dati. Esporti prima ciò che le serve.',
    cancel: 'Mantieni l’organizzazione',
  },
  ownAccount: {
    title: 'Eliminare il suo account?',
    message:
      'I suoi recapiti e il suo accesso vengono cancellati subito. Potrà registrarsi di nuovo in seguito.',
    action: 'Elimina',
  },
  deleted: {
    title: 'Il suo account è stato eliminato',
    message:
      'I suoi dati personali sono stati cancellati. Esca per ripulire anche questo dispositivo.',
  },
  requests: {
    title: 'Richieste di eliminazione',
    open: 'Aperte',
    erased: 'Evase',
    waiting_one: '{{count}} richiesta di eliminazione',
    waiting_other: '{{count}} richieste di eliminazione',
    due: 'Entro il {{date}}',
    overdue: 'Scaduta il {{date}}',
    empty: 'Nessuna richiesta aperta',
    emptyHint:
      'Quando qualcuno chiede di eliminare il proprio account, ha {{days}} giorni per confermarlo qui.',
  },
  log: {
    empty: 'Nessuna cancellazione',
    emptyHint:
      'Ogni cancellazione viene registrata qui, senza il nome della persona.',
    running: 'Cancellazione in corso…',
    completed: 'Cancellato il {{date}}',
    requested: 'Richiesto il {{date}}',
    confirmedBy: 'Confermato da {{name}}',
  },
  erasure: {
    title: 'Cancella dati personali',
    erased: 'Cosa viene cancellato',
    erasedDetails:
      'Nome, indirizzo e-mail, numeri di telefono e accesso. Inoltre chat sui manuali, corsi e attestati, turni di reperibilità, e-mail originali, trascrizioni e registrazioni.',
    kept: 'Cosa resta',
    keptDetails:
      'Ticket, messaggi, allegati, ordini di lavoro, ordini e la cronologia delle macchine. L’autore non viene più indicato.',
    typedText: 'Cancella anche dai testi',
    typedTextHint:
      'Sostituisce nome completo, indirizzo e numeri con […] in firme, messaggi e note. La cronologia mostra poi quei testi come oscurati.',
    action: 'Cancella',
    confirmTitle: 'Cancellare i dati di questa persona?',
    confirmMessage: 'L’operazione non si può annullare.',
  },
  refusals: {
    deletionNotRequested:
      'Questa persona non ha richieste aperte. Per cancellarne comunque i dati, la disattivi prima.',
    wrongOrganizationName: 'Questo non è il nome dell’organizzazione.',
    organizationDeletionStarted:
      'L’eliminazione è iniziata e non si può più annullare.',
    tooManyExports:
      'Può creare {{limit}} esportazioni al giorno. Riprovi domani.',
  },
};

export default strings;
