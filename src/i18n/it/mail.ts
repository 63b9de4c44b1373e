import type english from '@i18n/en/mail';

const strings: typeof english = {
  title: 'Casella assistenza',
  status: {
    none: 'Colleghi la casella a cui scrivono i clienti. Le loro e-mail diventano ticket e le sue risposte partono da lì.',
    notPolled: 'Il primo controllo della posta avviene entro un minuto.',
    polled: 'Ultimo controllo della posta: {{time}}',
  },
  account: {
    title: 'Account',
    address: 'Indirizzo dell’assistenza',
    addressHint: 'I clienti scrivono qui e da qui partono le risposte.',
    username: 'Nome utente',
    password: 'Password',
    passwordHint: 'Usi una password per app, se il suo provider la offre.',
    passwordStored:
      'Lasci vuoto per mantenere la password salvata. Non viene mai mostrata.',
  },
  imap: {
    title: 'Posta in arrivo',
    enabled: 'Scarica la posta via IMAP',
    hint: 'La nuova posta viene scaricata ogni minuto e resta nella casella.',
    host: 'Server IMAP',
    security: 'Crittografia IMAP',
    port: 'Porta IMAP',
  },
  smtp: {
    title: 'Posta in uscita',
    host: 'Server SMTP',
    security: 'Crittografia SMTP',
    port: 'Porta SMTP',
  },
  security: {
    tls: 'SSL/TLS',
    starttls: 'STARTTLS',
  },
  test: {
    run: 'Prova la connessione',
    passed: 'Connessione e accesso riusciti.',
  },
  failure: {
    hostNotFound:
      'Non esiste un server con questo nome. Controlli come è scritto.',
    hostNotPublic: 'Il server deve essere raggiungibile da internet.',
    connection:
      'Il server non ha risposto o ha interrotto la connessione. Controlli nome e porta.',
    tls: 'Impossibile stabilire una connessione sicura. Controlli la crittografia e il certificato del server.',
    login: 'Il server non ha accettato nome utente e password.',
    senderRejected:
      'Il server non consente a questo account di inviare dall’indirizzo dell’assistenza.',
  },
  saved: {
    title: 'Casella salvata',
    message:
      'Aggiunga gli indirizzi dei clienti in Contatti. La posta di altri mittenti attende nello smistamento.',
  },
  disconnect: {
    label: 'Scollega',
    title: 'Scollegare la casella?',
    message:
      'La posta non viene più scaricata e i contatti non ricevono risposte. I ticket restano come sono.',
  },
  intake: {
    title: 'Ricezione HTTP',
    hint: 'Per un gateway di posta che inoltra ogni e-mail firmata con una chiave.',
    url: 'Indirizzo',
    confirm: 'Continua',
    enable: {
      label: 'Crea una chiave',
      message:
        'Chi ha la chiave può consegnare e-mail a nome di qualsiasi mittente.',
    },
    rotate: {
      label: 'Sostituisci la chiave',
      message: 'La chiave attuale smette subito di funzionare.',
    },
    disable: {
      label: 'Disattiva la ricezione',
      message:
        'La chiave viene eliminata e le e-mail inoltrate vengono rifiutate.',
    },
  },
  original: {
    show: 'Mostra e-mail originale',
    title: 'E-mail originale',
    from: 'Da',
    to: 'A e Cc',
    subject: 'Oggetto',
  },
  automatic: 'Risposta automatica. Non cambia stato né scadenze.',
  undelivered:
    'Non recapitato a {{name}}. Controlli l’indirizzo e scriva di nuovo.',
  problem: {
    noMailbox: {
      label: 'Risposte non inviate',
      message:
        'Le risposte arrivano ai contatti solo dopo che un amministratore ha collegato la casella assistenza.',
    },
    smtpFailing: {
      label: 'E-mail in ritardo',
      message:
        'Al momento la casella assistenza non riesce a inviare. L’invio verrà ritentato; avvisi un amministratore.',
    },
  },
  validation: {
    host: 'Inserisca solo il nome del server, come mail.azienda.it.',
    port: 'Inserisca un numero da 1 a 65535.',
  },
  refusals: {
    hostNotFound: 'Non esiste un server di nome {{host}}.',
    hostNotPublic: '{{host}} non è raggiungibile da internet.',
    passwordRequired:
      'Inserisca la password. Serve di nuovo quando cambia il server o il nome utente.',
  },
};

export default strings;
