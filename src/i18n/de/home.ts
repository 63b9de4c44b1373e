import type english from '@i18n/en/home';

const strings: typeof english = {
  title: 'Start',
  alerts: 'Mitteilungen',
  seeAll: 'Alle anzeigen',
  figure: {
    open: 'Offene Tickets',
    atRisk: 'Gefährdet',
    unassigned: 'Nicht zugewiesen',
    waiting: 'Wartet auf Sie',
  },
  claims_one: '{{count}} Maschine zu bestätigen',
  claims_other: '{{count}} Maschinen zu bestätigen',
  tickets: {
    title: 'Offene Tickets',
    none: 'Keine offenen Tickets',
    hint: 'Neue erscheinen hier, die nächste Frist zuerst.',
  },
  shortcuts: 'Schnellzugriff',
  shortcut: {
    Tickets: 'Tickets',
    Machines: 'Maschinen',
    ManualChat: 'Handbuch fragen',
    Documents: 'Dokumente',
    Articles: 'Wissensdatenbank',
    Alarms: 'Alarme',
    OnCall: 'Bereitschaft',
    LogCall: 'Anruf erfassen',
    QuestionGroups: 'Offene Fragen',
    Reports: 'Berichte',
    Triage: 'Eingang',
    Contacts: 'Kontakte',
  },
  group: {
    service: 'Service',
    library: 'Know-how',
  },
  setup: {
    title: 'Einrichtung',
    progress: '{{done}} von {{total}} erledigt',
    step: {
      machines: 'Maschinen importieren',
      manuals: 'Erstes Handbuch hochladen',
      terms: 'Servicebedingungen festlegen',
      team: 'Team einladen',
      customers: 'Kunden einladen',
      mailbox: 'Postfach verbinden',
    },
    hide: 'Ausblenden',
    hideTitle: 'Einrichtung ausblenden?',
    hideMessage:
      'Sie verschwindet für alle Admins. Die Seiten dazu bleiben in den Einstellungen und auf der Startseite.',
  },
};

export default strings;
