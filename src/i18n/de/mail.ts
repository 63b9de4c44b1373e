import type english from '@i18n/en/mail';

const strings: typeof english = {
  title: 'Service-Postfach',
  status: {
    none: 'Verbinden Sie das Postfach, an das Ihre Kunden schreiben. Aus E-Mails werden Tickets, und Ihre Antworten gehen von dort hinaus.',
    notPolled: 'Der erste Abruf folgt innerhalb einer Minute.',
    polled: 'Zuletzt abgerufen: {{time}}',
  },
  account: {
    title: 'Konto',
    address: 'Service-Adresse',
    addressHint:
      'An diese Adresse schreiben Kunden, und von ihr kommen die Antworten.',
    username: 'Benutzername',
    password: 'Passwort',
    passwordHint:
      'Verwenden Sie ein App-Passwort, wenn Ihr Anbieter eines bietet.',
    passwordStored:
      'Leer lassen, um das gespeicherte Passwort zu behalten. Es wird nie angezeigt.',
  },
  imap: {
    title: 'Posteingang',
    enabled: 'E-Mails per IMAP abrufen',
    hint: 'Neue E-Mails werden jede Minute abgerufen und bleiben im Postfach.',
    host: 'IMAP-Server',
    security: 'IMAP-Verschlüsselung',
    port: 'IMAP-Port',
  },
  smtp: {
    title: 'Postausgang',
    host: 'SMTP-Server',
    security: 'SMTP-Verschlüsselung',
    port: 'SMTP-Port',
  },
  security: {
    tls: 'SSL/TLS',
    starttls: 'STARTTLS',
  },
  test: {
    run: 'Verbindung testen',
    passed: 'Verbunden und angemeldet.',
  },
  failure: {
    hostNotFound:
      'Es gibt keinen Server mit diesem Namen. Prüfen Sie die Schreibweise.',
    hostNotPublic: 'Der Server muss im öffentlichen Internet erreichbar sein.',
    connection:
      'Der Server hat nicht geantwortet oder abgebrochen. Prüfen Sie Namen und Port.',
    tls: 'Es kam keine sichere Verbindung zustande. Prüfen Sie die Verschlüsselung und das Zertifikat des Servers.',
    login: 'Der Server hat Benutzername und Passwort nicht angenommen.',
    senderRejected:
      'Der Server erlaubt diesem Konto nicht, von der Service-Adresse zu senden.',
  },
  saved: {
    title: 'Postfach gespeichert',
    message:
      'Tragen Sie die Adressen Ihrer Kunden unter Kontakte ein. E-Mails anderer Absender warten im Eingang.',
  },
  disconnect: {
    label: 'Trennen',
    title: 'Postfach trennen?',
    message:
      'Es werden keine E-Mails mehr abgerufen, und Kontakte erhalten keine Antworten. Tickets bleiben unverändert.',
  },
  intake: {
    title: 'HTTP-Annahme',
    hint: 'Für ein Mail-Gateway, das jede E-Mail mit einem Schlüssel signiert übergibt.',
    url: 'Adresse',
    confirm: 'Fortfahren',
    enable: {
      label: 'Schlüssel erstellen',
      message:
        'Wer den Schlüssel hat, kann E-Mails unter jeder Absenderadresse einliefern.',
    },
    rotate: {
      label: 'Schlüssel ersetzen',
      message: 'Der bisherige Schlüssel gilt ab sofort nicht mehr.',
    },
    disable: {
      label: 'Annahme ausschalten',
      message:
        'Der Schlüssel wird gelöscht, und übergebene E-Mails werden abgelehnt.',
    },
  },
  original: {
    show: 'Original-E-Mail anzeigen',
    title: 'Original-E-Mail',
    from: 'Von',
    to: 'An und Cc',
    subject: 'Betreff',
  },
  automatic: 'Automatische Antwort. Sie ändert weder Status noch Fristen.',
  undelivered:
    'Nicht an {{name}} zugestellt. Prüfen Sie die Adresse und schreiben Sie erneut.',
  problem: {
    noMailbox: {
      label: 'Kein E-Mail-Versand',
      message:
        'Antworten erreichen Kontakte erst, wenn ein Admin das Service-Postfach verbunden hat.',
    },
    smtpFailing: {
      label: 'E-Mails verzögert',
      message:
        'Das Service-Postfach kann gerade nicht senden. Der Versand wird wiederholt; informieren Sie einen Admin.',
    },
  },
  validation: {
    host: 'Geben Sie nur den Servernamen ein, etwa mail.firma.de.',
    port: 'Geben Sie eine Zahl von 1 bis 65535 ein.',
  },
  refusals: {
    hostNotFound: 'Es gibt keinen Server namens {{host}}.',
    hostNotPublic: '{{host}} liegt nicht im öffentlichen Internet.',
    passwordRequired:
      'Geben Sie das Passwort ein. Es wird erneut benötigt, wenn sich Server oder Benutzername ändern.',
  },
};

export default strings;
