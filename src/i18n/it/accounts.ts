import type english from '@i18n/en/accounts';

const strings: typeof english = {
  email: 'Indirizzo e-mail',
  yourName: 'Il suo nome',
  inviteCode: 'Codice di invito',
  role: 'Ruolo',
  signedInAs: 'Accesso come {{email}}',
  signIn: {
    title: 'Accedi',
    emailExample: 'nome@azienda.it',
    sendCode: 'Invia codice',
    expired:
      'La sessione è scaduta. Ciò che non è stato inviato resta salvato e partirà al prossimo accesso.',
  },
  code: {
    label: 'Codice di accesso',
    sendAgain: 'Invia di nuovo',
  },
  welcome: {
    title: 'Per iniziare',
    organizationName: 'Nome dell’azienda',
    join: {
      label: 'Entra in un’organizzazione',
      detail: 'Ho un codice di invito',
      action: 'Entra',
    },
    recover: {
      label: 'Recupera il mio account',
      detail: 'Ho perso il vecchio accesso',
      action: 'Recupera account',
    },
    create: {
      label: 'Crea un’organizzazione',
      detail: 'Costruiamo macchine',
      action: 'Crea organizzazione',
    },
  },
  awaiting: {
    offline: {
      title: 'Nessuna connessione',
      message:
        'Il suo account non è ancora salvato su questo dispositivo. Si aprirà appena torna la connessione.',
    },
    error: {
      title: 'Impossibile aprire l’account',
      message: 'Riprovi. Se non basta, esca e acceda di nuovo.',
    },
  },
  deactivated: {
    title: 'Account disattivato',
    message:
      'Questo account non ha più accesso. Chieda all’amministratore di ripristinarlo, oppure esca per usare un altro account.',
  },
  signOut: {
    action: 'Esci',
    title: 'Uscire?',
    message:
      'Macchine, ticket e manuali salvati per l’uso offline vengono rimossi da questo dispositivo.',
    kept_one:
      '{{count}} elemento non inviato resta su questo dispositivo e partirà al prossimo accesso da qui.',
    kept_other:
      '{{count}} elementi non inviati restano su questo dispositivo e partiranno al prossimo accesso da qui.',
    lost_one:
      '{{count}} elemento non inviato e le sue bozze saranno eliminati definitivamente.',
    lost_other:
      '{{count}} elementi non inviati e le sue bozze saranno eliminati definitivamente.',
    discard: 'Scarta gli elementi non inviati',
  },
  invites: {
    title: 'Inviti',
    new: 'Invita una persona',
    terms: 'Un codice vale per una persona entro {{days}} giorni.',
    powers: {
      customer: 'Vede solo macchine, manuali e ticket della propria azienda.',
      agent: 'Vede tutte le macchine e lavora su tutti i ticket.',
      admin:
        'Può fare tutto, anche invitare persone e stabilire le condizioni di servizio.',
    },
    create: 'Crea codice di invito',
    open: 'Inviti in sospeso',
    none: 'Nessun invito in sospeso',
    noneHint:
      'Crei un codice qui sopra e lo inoltri. Resta in elenco finché non viene usato.',
    validUntil: 'Scadenza: {{time}}',
    share: 'Condividi invito',
    copy: 'Copia invito',
    copied: 'Copiato. Lo incolli in un’e-mail o in una chat.',
    message:
      '{{organization}} la invita su Serialwright. Acceda, poi inserisca questo codice di invito:\n\n{{code}}\n\nVale una sola volta. Scadenza: {{time}}.',
    revoke: 'Revoca',
    revokeCode: 'Revoca {{code}}',
    revokeTitle: 'Revocare questo invito?',
    revokeMessage: '{{code}} non funzionerà più.',
  },
  refusals: {
    wrongSignInCode:
      'Il codice è errato o scaduto. Lo controlli o ne chieda uno nuovo.',
    tooManySignInCodes:
      'Sono stati richiesti troppi codici. Riprovi più tardi.',
    mailUnavailable:
      'Impossibile inviare l’e-mail. Controlli l’indirizzo e riprovi.',
    wrongInviteCode:
      'Il codice di invito è errato, già usato o scaduto. Ne chieda uno nuovo all’amministratore.',
  },
  validation: {
    signInCode: 'Inserisca le 6 cifre del codice.',
    inviteCode: 'Un codice di invito ha 12 lettere e cifre.',
  },
};

export default strings;
