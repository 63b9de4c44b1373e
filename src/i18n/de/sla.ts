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
  standardTerms: 'Reguläre Bedingungen',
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
        'Diese Uhr stoppt, wenn der Service dem Kunden antwortet. Zuweisungen, interne Notizen und automatische E-Mails stoppen sie nicht.',
      nextReply:
        'Diese Uhr läuft ab der ältesten unbeantworteten Kundennachricht, bis der Service antwortet.',
      resolve:
        'Diese Uhr pausiert, solange das Ticket auf den Kunden wartet, und zwischen Lösung und Wiedereröffnung.',
    },
    inherited:
      'Diese Frist stammt aus einem zusammengeführten Ticket, das früher fällig war. Sie zählt ab dessen Beginn und nach dessen Bedingungen.',
    shownIn: 'Alle Uhrzeiten gelten für die Zeitzone {{zone}}.',
  },
  newTicketsOnly:
    'Änderungen gelten nur für neue Tickets. Bestehende Tickets behalten ihre bisherigen Bedingungen.',
  module: {
    manuals: 'Handbücher und Handbuch-Chat',
    knowledge: 'Wissensdatenbank',
    iot: 'Sensoren und Alarme',
    onCall: 'Bereitschaft',
    maintenance: 'Wartung',
    decisionMaps: 'Entscheidungs\u00adbäume',
    parts: 'Ersatzteile',
    academy: 'Akademie',
    remoteSupport: 'Fernunterstützung',
  },
  policy: {
    title: 'Servicebedingungen',
    save: 'Bedingungen speichern',
    saved: 'Bedingungen gespeichert',
    fixFirst: 'Es wurde nichts gespeichert. {{problem}}',
    targets: 'Zielzeiten',
    targetsHint: 'Wählen Sie eine Priorität, um ihre Zeiten zu ändern.',
    targetsOf: 'Priorität: {{priority}}',
    countsAlways: 'Diese Zeiten zählen rund um die Uhr.',
    countsHours: 'Diese Zeiten zählen nur während der Servicezeiten.',
    hoursOf: '{{label}}, Stunden',
    minutesOf: '{{label}}, Minuten',
    hoursUnit: 'Std.',
    minutesUnit: 'Min.',
    hint: {
      response: 'Bis Ihr Team zum ersten Mal antwortet.',
      nextReply:
        'Für jede weitere Kundennachricht. Leer lassen, wenn kein Ziel gilt.',
      resolve: 'Pausiert, während Sie auf den Kunden warten.',
    },
    clocksRun: 'Die Uhren laufen',
    setHours: 'Zu festen Zeiten',
    listsFailed: 'Einige Auswahllisten konnten nicht geladen werden.',
  },
  day: {
    closed: 'Geschlossen',
    closedHint: 'Ganztägig geschlossen.',
    span: 'Zeitraum {{number}}',
    from: 'Von',
    to: 'Bis',
    add: 'Zeitraum hinzufügen',
    remove: 'Zeitraum {{number}} entfernen',
    overnight: 'Endet am Folgetag',
    hint: 'Bei einer Nachtschicht liegt das Ende vor dem Beginn. 00:00 bis 00:00 ist der ganze Tag.',
    copy: 'Für Montag bis Freitag übernehmen',
  },
  holiday: {
    title: 'Feiertage',
    hint: 'An diesen Tagen stehen die Uhren still.',
    unnamed: 'Schließtag',
    country: 'Gesetzliche Feiertage von',
    noCountry: 'Kein Land',
    region: 'Region',
    wholeCountry: 'Nur landesweite Feiertage',
    observed: 'Geschlossen an',
    observedCount: '{{closed}} von {{all}} Feiertagen',
    observedHint:
      'Entfernen Sie den Haken bei Feiertagen, an denen Sie arbeiten. Das gilt für jedes Jahr.',
    renews:
      'Weitere Jahre kommen automatisch hinzu. Daten: date-holidays, CC BY-SA 4.0.',
    add: 'Schließtage hinzufügen',
    confirmAdd: 'Hinzufügen',
    remove: '{{name}} entfernen, {{dates}}',
    name: 'Bezeichnung',
    nameHint: 'Kunden sehen sie, wenn sich dadurch eine Frist verschiebt.',
    first: 'Erster Tag',
    last: 'Letzter Tag',
    lastHint: 'Für einen einzelnen Tag leer lassen.',
  },
  preview: {
    title: 'Ein jetzt eröffnetes Ticket',
    now: '{{time}} in {{zone}}',
    due: '{{clock}} fällig',
    invalid: 'Korrigieren Sie die markierten Angaben, um die Fristen zu sehen.',
    needsHolidays: 'Die Fristen erscheinen, sobald die Feiertage geladen sind.',
  },
  rival: {
    title: 'Von jemand anderem geändert',
    message:
      'Jemand anderes hat inzwischen gespeichert. Laden Sie diese Fassung, oder behalten Sie Ihre und überschreiben Sie die andere beim Speichern.',
    takeTheirs: 'Andere Fassung laden',
    keepMine: 'Meine behalten',
  },
  plan: {
    one: 'Serviceplan',
    many: 'Servicepläne',
    none: 'Kein Serviceplan',
    noneHint: 'Reguläre Bedingungen und die kostenlosen Module',
    notLoaded: 'Er erscheint, sobald die Verbindung wieder steht.',
    change: 'Serviceplan ändern',
    add: 'Neuer Plan',
    edit: 'Plan bearbeiten',
    save: 'Plan speichern',
    list: 'Pläne',
    empty: 'Noch keine Pläne',
    emptyHint:
      'Bieten Sie schnelleren Service oder Zugang zu Handbüchern gegen eine Monatsgebühr an, je Maschine.',
    without: 'Ohne Plan',
    standardHint: 'Zielzeiten, Servicezeiten und Feiertage',
    perMonth: '{{fee}} pro Monat',
    name: 'Name',
    fee: 'Monatsgebühr',
    currency: 'Währung',
    feeHint: 'Je Maschine',
    basics: 'Name und Gebühr',
    covers: 'Leistungen',
    coversHint: 'Tickets und Verlauf sind immer kostenlos.',
    modules: 'Module',
    onlyFree: 'Nur die kostenlosen',
    ownTerms: 'Eigene Bedingungen',
    termsHint: {
      standard: 'Für den Plan gelten die üblichen Ziel- und Servicezeiten.',
      starting:
        'Sie beginnen als Kopie der regulären Bedingungen. Sie bearbeiten sie nach dem Speichern.',
      own: 'Der Plan hat eigene Ziel- und Servicezeiten.',
      ending:
        'Beim Speichern werden die eigenen Bedingungen gelöscht. Für neue Tickets gilt dann der Standard.',
    },
    machines: 'Maschinen mit diesem Plan',
    noMachines: 'Noch keine Maschinen',
    noMachinesHint:
      'Wählen Sie oben eine Maschine, um ihr diesen Plan zuzuweisen.',
    assign: 'Maschine hinzufügen',
    joining: {
      title: '{{plan}} für {{serial}} festlegen?',
      message:
        'Die Module des Plans stehen sofort bereit, seine Bedingungen gelten für neue Tickets.',
      confirm: 'Zuweisen',
    },
    leaving: {
      title: '{{serial}} aus {{plan}} entfernen?',
      message:
        'Es bleiben nur die kostenlosen Module, und für neue Tickets gelten die regulären Bedingungen.',
      confirm: 'Entfernen',
    },
    replaces: 'Das ersetzt den bisherigen Plan {{plan}}.',
    unassign: '{{serial}} aus diesem Plan entfernen',
    delete: 'Plan löschen',
    deleteTitle: '{{plan}} löschen?',
    deleteMessage:
      'Das lässt sich nicht rückgängig machen. Tickets und Verlauf behalten Namen und Bedingungen des Plans.',
  },
  free: {
    title: 'Kostenlose Module',
    yes: 'Für alle Kunden kostenlos',
    sold: 'Nur mit einem passenden Plan',
    unsold:
      'Weder kostenlos noch in einem Plan, also für keinen Kunden verfügbar',
    withdraw: 'Nicht mehr kostenlos anbieten',
    withdrawHint:
      '{{module}}: Kunden brauchen dafür dann einen passenden Plan.',
    withdrawTitle: 'Nicht mehr kostenlos anbieten?',
    withdrawConfirm: 'Plan voraussetzen',
  },
  refusals: {
    editedMeanwhile:
      'Jemand anderes war schneller, daher wurde nichts gespeichert.',
    unknownCountry:
      'Für dieses Land oder diese Region sind keine Feiertage bekannt. Wählen Sie neu, oder tragen Sie die Tage selbst ein.',
    planNameTaken: 'Es gibt bereits einen Plan namens {{name}}.',
    tooManyPlans:
      'Es sind höchstens {{limit}} Pläne möglich. Löschen Sie einen ungenutzten.',
    planInUse:
      'Dieser Plan wird noch genutzt, etwa von {{serial}}. Entfernen Sie zuerst seine Maschinen.',
  },
  validation: {
    wholeMinutes: 'Geben Sie Stunden oder Minuten als ganze Zahlen ein.',
    targetTooShort: 'Geben Sie mindestens 1 Minute ein.',
    targetTooLong: 'Geben Sie höchstens 8.760 Stunden ein.',
    targetOutOfReach:
      'Mit diesen Servicezeiten läge eine Frist über zehn Jahre entfernt.',
    invalidTime: 'Wählen Sie eine Uhrzeit.',
    emptySpan: 'Das Ende muss sich vom Beginn unterscheiden.',
    tooManySpans: 'Ein Tag kann höchstens {{limit}} Zeiträume haben.',
    noOpenTime:
      'Legen Sie für mindestens einen Tag Servicezeiten fest, oder wählen Sie „Rund um die Uhr“.',
    unknownTimeZone: 'Wählen Sie eine Zeitzone aus der Liste.',
    invalidDate: 'Wählen Sie ein Datum.',
    lastDayFirst: 'Der letzte Tag darf nicht vor dem ersten liegen.',
    tooManyHolidays:
      'Sie können höchstens 250 Schließtage eintragen. Entfernen Sie zuerst vergangene.',
    invalidAmount:
      'Geben Sie einen Betrag wie 1249,50 ein, ohne Tausenderpunkt.',
    tooManyDecimals:
      'Zu viele Nachkommastellen für diese Währung. Lassen Sie Tausenderpunkte weg.',
  },
};

export default strings;
