import type english from '@i18n/en/settings';

const strings: typeof english = {
  title: 'Einstellungen',
  group: {
    account: 'Ihr Konto',
    organization: 'Organisation',
    service: 'Service',
    connections: 'Anbindungen',
    data: 'Daten',
  },
  language: 'Sprache',
  changeName: 'Namen ändern',
  nameHint: 'Andere sehen ihn an Ihren Tickets und Nachrichten.',
  organizationNameHint: 'Kunden sehen ihn in der App und in Ihren E-Mails.',
  timeZone: 'Zeitzone',
  timeZoneHint:
    'Fällige Wartungen werden um 06:00 Uhr in dieser Zeitzone gemeldet.',
  version: 'Version {{version}}',
  modules: {
    title: 'Module',
    heading: 'Was Sie nutzen',
    alwaysOn: 'Maschinen, Tickets und Verlauf sind immer aktiv.',
    hint: {
      manuals: 'PDFs je Modell und Antworten mit Quellen',
      knowledge: 'Artikel Ihres Serviceteams',
      maintenance: 'Pläne, Termine und Arbeitsaufträge',
      decisionMaps: 'Fehlersuche Schritt für Schritt',
      parts: 'Katalog, Bestand und Bestellungen',
      iot: 'Ausgeschaltet werden keine Messwerte angenommen',
      onCall: 'Dienstplan und eine Rufnummer für Kunden',
      academy: 'Kurse, Tests und Zertifikate',
      remoteSupport: 'Live-Video mit Markierungen und Untertiteln',
    },
    disable: 'Ausschalten',
    disableTitle: '„{{module}}“ ausschalten?',
    disableMessage:
      'Das Modul verschwindet sofort für Team und Kunden, auch wenn ein Serviceplan es enthält. Die Daten bleiben erhalten und sind nach dem Einschalten wieder da.',
  },
};

export default strings;
