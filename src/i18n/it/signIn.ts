import type english from '@i18n/en/signIn';

const strings: typeof english = {
  subtitle:
    'Non serve una password di Serialwright. È la prima volta? Inizi allo stesso modo.',
  or: 'oppure',
  kind: {
    email: 'Indirizzo e-mail',
    phone: 'Numero di cellulare',
    provider: 'Account aziendale',
    passkey: 'Passkey',
  },
  use: {
    email: 'Codice via e-mail',
    phone: 'Codice via SMS',
    provider: 'Continua con {{provider}}',
    passkey: 'Usa una passkey',
  },
  code: {
    title: {
      email: 'Controlli la posta',
      phone: 'Controlli i messaggi',
    },
    sentTo: 'Abbiamo inviato un codice a {{address}}.',
    hint: {
      email:
        '{{digits}} cifre, valido per {{minutes}} minuti. Nessuna e-mail? Controlli la posta indesiderata.',
      phone: '{{digits}} cifre, valido per {{minutes}} minuti.',
    },
    sentAgain: 'Abbiamo inviato un nuovo codice. Usi il più recente.',
    long: 'Sono stati richiesti molti codici, quindi ne inviamo solo uno all’ora. Usi l’ultimo codice di {{digits}} cifre, che potrebbe essere arrivato prima.',
    tooShort: 'Inserisca tutte le {{digits}} cifre.',
    change: {
      email: 'Cambia indirizzo',
      phone: 'Cambia numero',
    },
    confirm: 'Conferma',
  },
  signUp: {
    title: 'Confermi il suo indirizzo',
    message:
      'È il suo primo accesso con {{provider}}. Confermi una volta dove possiamo contattarla. Ha già un account? Usi il relativo indirizzo per collegarli.',
    skip: 'Crea un account senza indirizzo',
  },
  methods: {
    title: 'Metodi di accesso',
    added: 'Aggiunto: {{date}}',
    lastUsed: 'Ultimo uso: {{time}}',
    unusable: 'Non più disponibile',
  },
  platform: {
    web: 'Creata in un browser',
    ios: 'Creata nell’app iOS',
    android: 'Creata nell’app Android',
  },
  add: {
    title: 'Aggiungi un metodo',
    hint: 'Ogni metodo apre questo stesso account. Ne resta sempre almeno uno.',
    email: 'Aggiungi indirizzo e-mail',
    phone: 'Aggiungi numero di cellulare',
    provider: 'Collega {{provider}}',
    passkey: 'Crea una passkey',
  },
  replace: {
    email: 'Cambia indirizzo e-mail',
    phone: 'Cambia numero di cellulare',
  },
  remove: {
    label: 'Rimuovi: {{method}}',
    title: 'Rimuovere questo metodo?',
    message: {
      email:
        'Non potrà più accedere con questo indirizzo e non riceverà più avvisi o risposte via e-mail.',
      phone:
        'Non potrà più accedere con questo numero. Il numero per gli avvisi via SMS si imposta in Notifiche.',
      provider: 'Non potrà più accedere con questo account aziendale.',
      passkey:
        'Non potrà più accedere con questa passkey. La elimini anche dal suo gestore di password.',
    },
    action: 'Rimuovi',
  },
  devices: {
    title: 'Altri dispositivi',
    hint: 'Anche rimuovere o cambiare un metodo li disconnette.',
    action: 'Disconnetti gli altri dispositivi',
    message:
      'Resta connesso solo questo dispositivo. Ciò che non è stato inviato rimane sugli altri.',
    done: 'Gli altri dispositivi sono stati disconnessi.',
  },
  recovery: {
    action: 'Ripristina l’accesso',
    message:
      'Da usare se {{name}} non riesce più ad accedere. Verifichi prima chi lo chiede. Una volta usato, il codice sostituisce i metodi di accesso. Il vecchio indirizzo e gli altri amministratori vengono avvisati.',
    create: 'Crea codice',
    code: 'Codice di recupero',
    instructions:
      '{{name}} accede con un nuovo indirizzo o numero, sceglie «Recupera il mio account» e inserisce questo codice.',
    warning:
      'Chi ha questo codice ottiene l’account. Vale una sola volta, per {{hours}} ore.',
    notice:
      'Questo account è stato recuperato il {{time}} con un codice di {{name}}.',
  },
  reauthentication: {
    title: 'Conferma l’identità',
    reason: 'Per aggiungere o rimuovere un metodo deve identificarsi di nuovo.',
    choose: 'Usi uno dei suoi metodi.',
    noMethod:
      'Nessuno dei suoi metodi funziona su questo dispositivo. Non esca e si rivolga all’amministratore.',
    otherMethod: 'Altro metodo',
  },
  refusals: {
    signInMethodOff:
      'Questo metodo di accesso non è più disponibile. Ne usi un altro.',
    signInFlowExpired:
      'Questo accesso è scaduto o è già stato usato. Ricominci.',
    signInNotRecent:
      'È passato troppo tempo dall’ultimo accesso. Confermi la sua identità e riprovi.',
    signInOfOtherAccount: 'Questo accesso appartiene a un altro account.',
    wrongRecoveryCode:
      'Questo codice di recupero è errato, già usato o scaduto. Ne chieda uno nuovo al suo amministratore.',
    lastSignInMethod:
      'È il suo ultimo metodo valido. Ne aggiunga prima un altro.',
    tooManySignInMethods:
      'Un account ha al massimo {{limit}} metodi. Ne rimuova prima uno.',
    tooManySignInAttempts:
      'Da questa rete sono stati avviati troppi accessi. Riprovi più tardi.',
    providerRefused:
      'L’accesso con l’account aziendale è stato annullato o rifiutato.',
    providerUnavailable:
      'Il servizio di accesso non è raggiungibile al momento.',
    passkeyRejected:
      'Questa passkey non è stata accettata. Potrebbe essere stata rimossa dall’account.',
    passkeyNotUsed:
      'Non è stata usata alcuna passkey. Non ne ha ancora una? Acceda in un altro modo e la crei nelle impostazioni.',
    passkeyNotCreated:
      'Non è stata creata alcuna passkey. Il dispositivo richiede un blocco schermo e un gestore di password.',
    passkeyExists: 'Questo dispositivo ha già una passkey per il suo account.',
  },
};

export default strings;
