import type english from '@i18n/en/sla';

const strings: typeof english = {
  clocks: 'Fristen',
  clock: {
    response: 'Erste Antwort',
    nextReply: 'Nächste Antwort',
    resolve: 'Lösung',
  },
  standing: {
    green: 'Noch {{time}}',
    amber: 'Gefährdet · noch {{time}}',
    red: '{{time}} überfällig',
    paused: 'Pausiert',
    met: 'Eingehalten',
    missed: 'Verfehlt',
  },
  spoken: {
    green: '{{clock}}: im Plan, noch {{time}}',
    amber: '{{clock}}: gefährdet, noch {{time}}',
    red: '{{clock}}: seit {{time}} überfällig',
    paused: '{{clock}}: pausiert',
    met: '{{clock}}: Frist eingehalten',
    missed: '{{clock}}: Frist verfehlt',
  },
  targetDue: 'Ziel {{target}} · fällig {{due}}',
  targetPaused: 'Ziel {{target}} · wartet auf den Kunden',
  used: 'Verbrauchter Anteil der Zielzeit',
  earlierMiss:
    'Eine frühere Frist wurde verfehlt ({{clock}}). Näheres steht im Verlauf.',
  standardTerms: 'Standardbedingungen',
  serviceHours: 'Servicezeiten',
  always: 'Rund um die Uhr',
  timeZone: 'Zeitzone',
  weekday: {
    mon: 'Montag',
    tue: 'Dienstag',
    wed: 'Mittwoch',
    thu: 'Donnerstag',
    fri: 'Freitag',
    sat: 'Samstag',
    sun: 'Sonntag',
  },
  why: {
    title: 'Warum diese Frist?',
    short: 'Warum?',
    promise: {
      response: 'Die erste Antwort ist {{within}}.',
      nextReply: 'Die Antwort auf die Nachricht des Kunden ist {{within}}.',
      resolve: 'Die Lösung ist {{within}}.',
    },
    withinHours: 'innerhalb von {{target}} fällig; es zählen nur Servicezeiten',
    withinAlways:
      'innerhalb von {{target}} fällig; gezählt wird rund um die Uhr',
    verdict: {
      green: 'Im Plan: bisher {{used}} von {{target}} verbraucht.',
      amber: 'Gefährdet: bisher {{used}} von {{target}} verbraucht.',
      red: 'Überfällig: Die Frist ist vor {{time}} abgelaufen.',
      paused:
        'Pausiert, {{used}} von {{target}} sind verbraucht. Die Uhr läuft weiter, sobald der Kunde antwortet.',
      met: 'Eingehalten: Die Uhr stoppte {{time}} vor der Frist ({{due}}).',
      missed: 'Verfehlt: Die Uhr stoppte {{time}} nach der Frist ({{due}}).',
    },
    start: 'Beginn',
    end: { due: 'Fällig', stopped: 'Gestoppt', now: 'Jetzt' },
    stretch: {
      counted: 'Zählt zur Zielzeit',
      closed: 'Außerhalb der Servicezeiten',
      paused: 'Pausiert',
    },
    total: 'Zeit insgesamt',
    holidays: 'Feiertage in dieser Zeit',
    terms: 'Bedingungen dieses Tickets',
    policy: 'Grundlage',
    ownPolicy: 'Bedingungen des Plans',
    priority: 'Priorität',
    target: 'Zielzeit',
    rule: {
      response:
        'Diese Uhr stoppt, wenn der Service dem Kunden antwortet oder ihn telefonisch erreicht. Zuweisungen, interne Notizen und automatische E-Mails stoppen sie nicht.',
      nextReply:
        'Diese Uhr läuft ab der ältesten unbeantworteten Kundennachricht, bis der Service antwortet.',
      resolve:
        'Diese Uhr pausiert, solange das Ticket auf den Kunden wartet, und zwischen Lösung und Wiedereröffnung.',
    },
    inherited:
      'Diese Frist stammt aus einem zusammengeführten Ticket, das früher fällig war. Die gezählte Zeit kann daher von der Zielzeit abweichen.',
    shownIn: 'Alle Uhrzeiten gelten für die Zeitzone {{zone}}.',
  },
  holiday: {
    unnamed: 'Feiertag',
  },
  plan: {
    one: 'Serviceplan',
    none: 'Kein Plan',
  },
  refusals: {},
  validation: {},
};

export default strings;
