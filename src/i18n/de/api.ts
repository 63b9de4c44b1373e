import type english from '@i18n/en/api';

const strings: typeof english = {
  title: 'API-Schlüssel',
  add: 'Neuer API-Schlüssel',
  create: 'Schlüssel erstellen',
  empty: 'Noch keine API-Schlüssel',
  emptyHint:
    'Mit einem Schlüssel kann ein Sensor-Gateway oder ein Geschäftssystem mit Ihren Tickets, Maschinen und Messwerten arbeiten.',
  allCustomers: 'Alle Kunden',
  neverUsed: 'Noch nie verwendet',
  lastUsed: 'Zuletzt verwendet: {{time}}',
  revokedAt: 'Widerrufen: {{time}}',
  revoke: 'Widerrufen',
  revokeNamed: '{{name}} widerrufen',
  revokeTitle: '{{name}} widerrufen?',
  revokeMessage:
    'Alles, was diesen Schlüssel verwendet, verliert sofort den Zugriff. Das lässt sich nicht rückgängig machen.',
  developers: 'Für Entwickler',
  baseUrl: 'Adresse',
  openApi: 'OpenAPI-Beschreibung',
  scope: {
    readings: { write: 'Messwerte senden', read: 'Messwerte lesen' },
    tickets: { write: 'Tickets schreiben', read: 'Tickets lesen' },
    machines: { write: 'Maschinen ändern', read: 'Maschinen lesen' },
    orders: { write: 'Bestellungen ändern', read: 'Bestellungen lesen' },
    parts: { write: 'Preise und Bestand ändern', read: 'Ersatzteile lesen' },
    customers: { write: 'Kunden ändern' },
    fees: { read: 'Plangebühren lesen' },
  },
  form: {
    title: 'Schlüssel',
    name: 'Name',
    nameHint: 'Tickets und Verlauf zeigen ihn als Urheber, auch den Kunden.',
    scopes: 'Berechtigungen',
    scopesHint: 'Ein Sensor-Gateway braucht nur „Messwerte senden“.',
    customerHint:
      'Wählen Sie für ein System beim Kunden diesen Kunden. Der Schlüssel sieht dann nur dessen Maschinen und schreibt in dessen Namen.',
  },
  token: {
    title: 'Ihr neuer Schlüssel',
    shownOnce:
      'Sichern Sie diesen Schlüssel jetzt. Er wird nur einmal angezeigt, und wer ihn hat, kann ihn verwenden.',
    copy: 'Schlüssel kopieren',
    share: 'Kopieren oder teilen',
    copied: 'Der Schlüssel ist kopiert.',
  },
  validation: {
    scopeRequired: 'Wählen Sie mindestens eine Berechtigung.',
    scopeNotForCustomer:
      'Der Schlüssel eines Kunden kann nur Messwerte und Tickets nutzen sowie Maschinen und Bestellungen lesen.',
  },
};

export default strings;
