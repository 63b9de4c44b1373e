import type english from '@i18n/en/erp';

const strings: typeof english = {
  title: 'ERP und CRM',
  endpoint: 'Endpunkt',
  endpointHint:
    'Neue und geänderte Einträge werden als signierte Webhooks dorthin gesendet.',
  url: 'Adresse',
  urlHint:
    'Eine öffentliche https-Adresse Ihres ERP, CRM oder Ihrer Integrationsplattform.',
  topics: 'Was gesendet wird',
  topic: {
    order: 'Bestellungen',
    ticket: 'Tickets',
    customer: 'Kunden',
  },
  connect: 'Verbinden',
  save: 'Änderungen speichern',
  test: 'Test senden',
  secret: {
    title: 'Signaturschlüssel',
    hint: 'Damit prüft Ihr System die Signatur jedes Webhooks.',
  },
  rotate: {
    title: 'Signaturschlüssel ersetzen',
    message:
      'Webhooks werden sofort mit dem neuen Schlüssel signiert. Was Ihr System ablehnt, wird erneut gesendet.',
  },
  disconnect: {
    title: 'Trennen',
    message:
      'Es wird nichts mehr gesendet, und der Signaturschlüssel wird gelöscht. API-Schlüssel bleiben gültig.',
  },
  apiKeysHint:
    'Damit bestätigt Ihr ERP Bestellungen und pflegt Preise, Bestand und Kunden.',
  undelivered:
    'Das ERP hat nicht jede Meldung zu dieser Bestellung angenommen. Den Grund sehen Admins im Zustellprotokoll.',
  outcome: {
    accepted:
      'Der Endpunkt hat die Nachricht angenommen (HTTP {{statusCode}}).',
    errorStatus:
      'Der Endpunkt hat mit dem Fehler HTTP {{statusCode}} geantwortet.',
    redirect:
      'Der Endpunkt leitet weiter (HTTP {{statusCode}}). Geben Sie die endgültige Adresse ein.',
    timeout: 'Der Endpunkt hat nicht rechtzeitig geantwortet.',
    connection: 'Die Verbindung wurde abgelehnt oder unterbrochen.',
    tls: 'Es war keine sichere Verbindung möglich. Prüfen Sie das Zertifikat des Servers.',
    hostNotFound: 'Der Name des Servers wurde nicht gefunden.',
    hostNotPublic: 'Die Adresse liegt nicht im öffentlichen Internet.',
    noEndpoint: 'Es ist kein Endpunkt verbunden.',
    noSecret: 'Der Signaturschlüssel ist nicht mehr lesbar. Ersetzen Sie ihn.',
  },
  state: {
    pending: 'Ausstehend',
    delivered: 'Zugestellt',
    failed: 'Fehlgeschlagen',
  },
  event: {
    order: {
      created: 'Neue Bestellung',
      updated: 'Bestellung geändert',
    },
    ticket: {
      created: 'Neues Ticket',
      updated: 'Ticket geändert',
    },
    customer: {
      created: 'Neuer Kunde',
      updated: 'Kunde geändert',
    },
  },
  log: {
    title: 'Zustellprotokoll',
    hint: 'Was in den letzten 30 Tagen gesendet wurde.',
    empty: 'Noch nichts gesendet',
    emptyHint:
      'Sobald ein Endpunkt verbunden ist, erscheint hier jeder neue oder geänderte Eintrag.',
    attempts: 'Versuche: {{attemptCount}}',
    nextAttempt: 'Nächster: {{time}}',
    resend: 'Erneut senden',
    failedCount: 'Fehlgeschlagen, ohne weitere Versuche: {{failedCount}}',
    resendFailed: 'Diese erneut senden',
  },
  validation: {
    invalidEndpoint:
      'Geben Sie eine Adresse wie https://erp.example.com/hooks ein, ohne Benutzername und Passwort.',
    topicRequired: 'Wählen Sie mindestens eines aus.',
  },
  refusals: {
    erpRefConflict: 'Der Kunde {{name}} hat bereits die ERP-Nummer {{erpRef}}.',
    httpsRequired: 'Die Adresse muss mit https:// beginnen.',
  },
};

export default strings;
