import type english from '@i18n/en/notifications';

const strings: typeof english = {
  title: 'Notifiche',
  intro:
    'Ogni avviso si trova in Avvisi. Ad app chiusa riceve solo e-mail e SMS.',
  introWithoutSms:
    'Ogni avviso si trova in Avvisi. Ad app chiusa riceve solo e-mail.',
  introWithoutEmail:
    'Ogni avviso si trova in Avvisi. Il suo account non ha un indirizzo e-mail, quindi non riceve e-mail.',
  channel: { device: 'Notifica', email: 'E-mail', sms: 'SMS' },
  category: {
    urgent: 'Urgente',
    messages: 'Messaggi',
    tickets: 'Ticket',
    deadlines: 'Scadenze',
    machines: 'Macchine',
  },
  categoryHint: {
    urgent:
      'Ticket critici o a rischio e richieste di chiamata che la attendono. Invio immediato.',
    messages: 'Nuovi messaggi nei suoi ticket.',
    tickets: 'Aperture, risoluzioni e altre modifiche.',
    deadlines: 'A rischio o superate, nei ticket che segue o supervisiona.',
    machines: 'Registrazioni, allarmi, manutenzione e ordini.',
  },
  delayHint:
    'Gli avvisi letti nell’app entro 2 minuti non vengono inviati via e-mail.',
  permission: {
    undetermined:
      'Consenta le notifiche per vedere gli avvisi mentre l’app è in uso.',
    allow: 'Consenti notifiche',
    denied:
      'Le notifiche sono bloccate su questo dispositivo. Le consenta nelle impostazioni.',
    openSettings: 'Apri impostazioni',
  },
  sms: {
    title: 'Cellulare per gli SMS',
    none: 'Aggiunga un numero per ricevere gli avvisi via SMS.',
    verified: 'Verificato',
    add: 'Aggiungi numero',
    change: 'Cambia numero',
    remove: 'Rimuovi numero',
    phone: 'Numero di cellulare',
    sendCode: 'Invia codice',
    codeSent: 'Abbiamo inviato un codice al numero {{phone}}.',
    code: 'Codice dell’SMS',
    wrongCode: 'Il codice è errato. Controlli l’SMS e riprovi.',
    verify: 'Verifica',
    restart: 'Nuovo codice',
  },
  escalation: {
    callRequested: 'Chiamata richiesta',
    critical: 'Critico',
    atRisk: 'Scadenza a rischio',
    level: {
      assignee: 'Assegnatario avvisato',
      onCall: 'Reperibile avvisato',
      admins: 'Amministratori avvisati',
    },
    acknowledge: 'Conferma',
  },
  refusals: {
    smsUnavailable: 'Gli SMS non sono configurati su questo server.',
    smsNotSent: 'Impossibile inviare l’SMS. Riprovi più tardi.',
    notMobileNumber: 'Non è un numero di cellulare.',
    smsCountryBlocked: 'Questo server non invia SMS in quel paese.',
    tooManySmsCodes: 'Sono stati richiesti troppi codici. Riprovi più tardi.',
    smsCodeExpired: 'Questo codice non vale più. Ne chieda uno nuovo.',
  },
};

export default strings;
