import type english from '@i18n/en/home';

const strings: typeof english = {
  alerts: 'Mitteilungen',
  account: 'Konto',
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
    Articles: 'Wissen',
    Alarms: 'Alarme',
    ApiKeys: 'API-Schlüssel',
    OnCall: 'Bereitschaft',
    LogCall: 'Anruf erfassen',
    QuestionGroups: 'Offene Fragen',
    Reports: 'Berichte',
    Policy: 'Servicefristen',
    Plans: 'Servicepläne',
    Triage: 'Eingang',
    Mailbox: 'Service-Postfach',
    Contacts: 'Kontakte',
    Invites: 'Einladungen',
  },
};

export default strings;
