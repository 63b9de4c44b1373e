import type english from '@i18n/en/notifications';

const strings: typeof english = {
  title: 'Benachrichtigungen',
  intro:
    'Alles steht unter „Mitteilungen“. Ist die App geschlossen, erreichen Sie nur E-Mail und SMS.',
  introWithoutSms:
    'Alles steht unter „Mitteilungen“. Ist die App geschlossen, erreicht Sie nur E-Mail.',
  introWithoutEmail:
    'Alles steht unter „Mitteilungen“. Ihr Konto hat keine E-Mail-Adresse, daher erhalten Sie keine E-Mails.',
  channel: { device: 'App', email: 'E-Mail', sms: 'SMS' },
  category: {
    urgent: 'Dringend',
    messages: 'Nachrichten',
    tickets: 'Tickets',
    deadlines: 'Fristen',
    machines: 'Maschinen',
  },
  categoryHint: {
    urgent:
      'Kritische und gefährdete Tickets und Rückrufe, die auf Sie warten. Wird sofort gesendet.',
    messages: 'Neue Nachrichten zu Ihren Tickets.',
    tickets: 'Eröffnet, gelöst und andere Änderungen.',
    deadlines:
      'Gefährdet oder verpasst, bei Tickets, die Sie verfolgen oder beaufsichtigen.',
    machines: 'Registrierungen, Alarme, Wartung und Bestellungen.',
  },
  delayHint:
    'Was Sie binnen 2 Minuten in der App lesen, kommt nicht per E-Mail.',
  permission: {
    undetermined:
      'Erlauben Sie Benachrichtigungen, um Mitteilungen zu sehen, während die App läuft.',
    allow: 'Benachrichtigungen erlauben',
    denied:
      'Benachrichtigungen sind auf diesem Gerät gesperrt. Erlauben Sie sie in den Einstellungen.',
    openSettings: 'Einstellungen öffnen',
  },
  sms: {
    title: 'Mobilnummer für SMS',
    none: 'Hinterlegen Sie eine Nummer, um Mitteilungen per SMS zu erhalten.',
    verified: 'Bestätigt',
    add: 'Nummer hinzufügen',
    change: 'Nummer ändern',
    remove: 'Nummer entfernen',
    phone: 'Mobilnummer',
    sendCode: 'Code senden',
    codeSent: 'Wir haben einen Code an {{phone}} gesendet.',
    code: 'Code aus der SMS',
    wrongCode: 'Dieser Code ist falsch. Prüfen Sie die SMS.',
    verify: 'Bestätigen',
    restart: 'Neuen Code anfordern',
  },
  escalation: {
    callRequested: 'Rückruf angefordert',
    critical: 'Kritisch',
    atRisk: 'Frist gefährdet',
    level: {
      assignee: 'Zuständige alarmiert',
      onCall: 'Bereitschaft alarmiert',
      admins: 'Admins alarmiert',
    },
    acknowledge: 'Quittieren',
  },
  refusals: {
    smsUnavailable: 'SMS ist auf diesem Server nicht eingerichtet.',
    smsNotSent:
      'Die SMS konnte nicht gesendet werden. Versuchen Sie es später erneut.',
    notMobileNumber: 'Das ist keine Mobilnummer.',
    smsCountryBlocked: 'Dieser Server sendet keine SMS in dieses Land.',
    tooManySmsCodes:
      'Es wurden zu viele Codes angefordert. Versuchen Sie es später erneut.',
    smsCodeExpired: 'Dieser Code gilt nicht mehr. Fordern Sie einen neuen an.',
  },
};

export default strings;
