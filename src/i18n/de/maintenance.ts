import type english from '@i18n/en/maintenance';

const strings: typeof english = {
  title: 'Wartung',
  home: {
    title: 'Fällige Arbeiten',
    none: 'In den nächsten {{days}} Tagen ist nichts fällig',
  },
  locked: 'Wartung ist nicht verfügbar',
  planner: {
    view: {
      calendar: 'Kalender',
      mine: 'Meine Aufträge',
      overdue: 'Überfällig',
      undated: 'Noch ohne Datum',
      closed: 'Abgeschlossen',
    },
    empty: {
      calendar: 'Nichts fällig',
      mine: 'Ihnen ist kein Auftrag zugewiesen',
      overdue: 'Nichts überfällig',
      undated: 'Alle Aufträge haben ein Datum',
      closed: 'Noch nichts abgeschlossen',
    },
    emptyHint: 'Pläne erzeugen Aufträge für wiederkehrende Wartungen.',
  },
  calendar: {
    previous: 'Vorheriger Monat',
    next: 'Nächster Monat',
    due: '{{date}}, Arbeiten fällig',
    overdue: '{{date}}, Arbeiten überfällig',
  },
  plans: {
    title: 'Wartungspläne',
    short: 'Pläne',
    forModels: 'Modelle',
    forMachines: 'Maschinen',
    empty: 'Noch keine Pläne',
    emptyHint: 'Ein Plan wiederholt Arbeiten nach Tagen oder Betriebsstunden.',
  },
  plan: {
    add: 'Neuer Plan',
    edit: 'Plan bearbeiten',
    delete: 'Plan löschen',
    deleteTitle: 'Diesen Plan löschen?',
    deleteMessage:
      'Sein geplanter Auftrag wird storniert. Begonnene und erledigte Arbeiten bleiben.',
    deleteModelMessage:
      'Er wird von allen Maschinen entfernt, die ihm folgen. Ihre geplanten Aufträge werden storniert.',
    nextDue: 'Nächster Termin',
    lastDone: 'Zuletzt erledigt',
    neverDone: 'Noch nie',
    nextWorkOrder: 'Nächster Auftrag',
    fromModel: 'Folgt dem Plan des Modells',
  },
  rollout: {
    applying_one: 'Wird angewendet: bisher {{count, number}} Maschine',
    applying_other: 'Wird angewendet: bisher {{count, number}} Maschinen',
    applied_one: 'Auf {{count, number}} Maschine angewendet',
    applied_other: 'Auf {{count, number}} Maschinen angewendet',
    deleting: 'Wird gelöscht',
    interrupted: 'Unterbrochen: erneut speichern oder löschen',
  },
  interval: {
    days_one: 'Nach {{count, number}} Tag',
    days_other: 'Alle {{count, number}} Tage',
    hours_one: 'Nach {{count, number}} Betriebsstunde',
    hours_other: 'Alle {{count, number}} Betriebsstunden',
  },
  due: {
    noDate: 'Noch ohne Datum',
    first: 'Tritt zuerst ein',
    sinceService: 'Gerechnet ab der letzten Wartung am {{date}}.',
    sinceStart: 'Gerechnet ab dem {{date}}.',
    atReading: 'Fällig bei Zählerstand {{hours, number}} h.',
    hours: {
      reached: 'Dieser Stand ist erreicht.',
      estimated:
        'Geschätzt mit {{rate}} h pro Tag. Letzter Zählerstand: {{date}}.',
      idle: 'Die Maschine lief zuletzt kaum. Letzter Zählerstand: {{date}}.',
      noRate:
        'Eine Schätzung braucht zwei Zählerstände im Abstand von mindestens einem Tag.',
      noReadings:
        'Es gibt noch keine Zählerstände. Erfassen Sie die Stunden bei der Maschine unter „Wartung“.',
    },
  },
  form: {
    appliesTo: 'Gilt für',
    target: {
      machine: 'Eine Maschine',
      model: 'Ein ganzes Modell',
    },
    modelHint:
      'Jede Maschine erhält eine eigene Kopie. Bei später angelegten Maschinen zählt der Plan ab diesem Tag.',
    detachHint:
      'Wenn Sie hier die Arbeit oder ein Intervall ändern, folgt diese Maschine nicht mehr dem Plan des Modells.',
    editHint: 'Bestehende Aufträge behalten Titel und Checkliste.',
    interval: 'Intervall',
    intervalHint: 'Bei beiden gilt, was zuerst eintritt.',
    intervalDays: 'Tage',
    intervalHours: 'Betriebsstunden',
    lastDoneHint: 'Leer lassen, um ab heute zu rechnen.',
    lastDoneHours: 'Zählerstand bei der letzten Wartung',
    lastDoneHoursHint: 'Leer lassen, um die erfassten Stunden zu verwenden.',
    save: {
      machine: 'Plan speichern',
      model: 'Speichern und anwenden',
    },
  },
  hours: {
    enter: 'Stunden erfassen',
    label: 'Stand des Stundenzählers',
    date: 'Abgelesen am',
    current: 'Letzter Stand: {{hours, number}} h',
    lowerReading: 'Warum ist der Stand niedriger als zuletzt?',
    cause: {
      replaced: 'Zähler wurde getauscht',
      corrected: 'Letzter Stand war falsch',
    },
  },
  validation: {
    integerRequired: 'Geben Sie eine ganze Zahl ohne Trennzeichen ein.',
    intervalNotPositive: 'Ein Intervall muss mindestens 1 sein.',
    intervalRequired: 'Geben Sie Tage, Betriebsstunden oder beides ein.',
    dateInFuture: 'Wählen Sie heute oder einen früheren Tag.',
  },
  refusals: {
    dateInFuture:
      'Arbeiten können nicht an einem künftigen Datum erledigt worden sein.',
    tooManyMaintenancePlans:
      'Hier gibt es bereits {{limit}} Pläne. Löschen Sie zuerst einen.',
    hoursOutOfSequence:
      'Dieser Zählerstand widerspricht anderen. Verwerfen Sie ihn und erfassen Sie den aktuellen.',
  },
};

export default strings;
