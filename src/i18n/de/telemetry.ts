import type english from '@i18n/en/telemetry';

const strings: typeof english = {
  title: 'Sensoren',
  locked: 'Sensoren sind nicht verfügbar',
  status: {
    alarms_one: '{{count}} Alarm',
    alarms_other: '{{count}} Alarme',
    stale_one: '{{count}} ohne Signal',
    stale_other: '{{count}} ohne Signal',
    live_one: '{{count}} sendet',
    live_other: '{{count}} senden',
    lastReading: 'Letzter Messwert: {{time}}',
  },
  sensors: {
    title: 'Letzte Werte',
    empty: 'Noch keine Messwerte',
    emptyHint:
      'Bitten Sie den Admin des Herstellers, diese Maschine anzubinden.',
    adminHint:
      'Erstellen Sie einen API-Schlüssel, der Messwerte senden darf, und tragen Sie ihn im Gateway der Maschine ein. Jeder Sensor erscheint mit seinem ersten Messwert.',
    stale: 'Ohne Signal',
    retention: 'Messwerte werden ab Eingang {{days}} Tage aufbewahrt.',
    remove: 'Sensor entfernen',
    removeTitle: '{{sensor}} entfernen?',
    removeMessage:
      'Seine aktiven Alarme enden. Mit dem nächsten Messwert erscheint der Sensor wieder.',
    confirmRemove: 'Entfernen',
  },
  chart: {
    span: 'Zeitraum',
    hour: 'Stunde',
    day: 'Tag',
    week: 'Woche',
    earlier: 'Früher',
    later: 'Später',
    range: 'Von {{min}} bis {{max}}',
    empty: 'In diesem Zeitraum gibt es keine Messwerte.',
    offline:
      'Das Diagramm braucht eine Verbindung. Es lädt, sobald Sie wieder online sind.',
  },
  alarms: {
    title: 'Alarme',
    filter: { active: 'Aktiv', all: 'Alle' },
    empty: { active: 'Keine aktiven Alarme', all: 'Keine Alarme' },
    emptyHint:
      'Ein Alarm erscheint hier, wenn ein Messwert seinen Grenzwert verletzt.',
  },
  alarm: {
    title: 'Alarm',
    open: 'Alarm ansehen',
    status: {
      active: 'Aktiv',
      recovered: 'Wieder normal',
      merged: 'Zusammengeführt',
      dismissed: 'Beendet',
    },
    firstBreach: 'Erste Abweichung',
    lastBreach: 'Letzte Abweichung',
    recoveryHint:
      'Der Alarm endet, wenn der Wert {{duration}} lang im erlaubten Bereich bleibt.',
    mergedHint:
      'Nachgelieferte Messwerte zeigen, dass dies zu einem anderen Alarm gehört.',
    allSensors: 'Alle Sensoren dieser Maschine',
    createTicket: 'Ticket aus Alarm erstellen',
    ticketHint: 'Der Kunde sieht das Ticket, und die Fristen laufen sofort.',
    confirmTicket: 'Ticket erstellen',
    openTicket: 'Ticket ansehen',
  },
  limits: {
    title: 'Grenzwerte',
    empty: 'Noch keine Grenzwerte',
    emptyHint:
      'Legen Sie fest, in welchem Bereich ein Sensor bleiben soll. Ein Messwert außerhalb löst einen Alarm aus.',
    ticket: 'Eröffnet Ticket: {{priority}}',
  },
  limit: {
    add: 'Grenzwert anlegen',
    edit: 'Grenzwert ändern',
    save: 'Grenzwert speichern',
    delete: 'Grenzwert löschen',
    deleteTitle: 'Diesen Grenzwert löschen?',
    deleteMessage: 'Er löst keine Alarme mehr aus. Frühere Alarme bleiben.',
    subject: 'Sensor',
    appliesTo: 'Gilt für',
    target: { model: 'Ein Modell', machine: 'Eine Maschine' },
    targetHint: {
      model: 'Für jede Maschine dieses Modells.',
      machine: 'Für diese Maschine, statt des Grenzwerts ihres Modells.',
    },
    sensor: 'Sensorname',
    sensorHint: 'Genau so, wie die Maschine ihn sendet, etwa oilTemperature.',
    range: 'Erlaubter Bereich',
    rangeHint:
      'In der Einheit des Sensors. Gilt für Messwerte, die ab jetzt eingehen.',
    lower: 'Untergrenze',
    upper: 'Obergrenze',
    recovery: 'Erholungszeit',
    recoveryMinutes: 'Erholungszeit in Minuten',
    recoveryHint:
      'So lange muss der Wert im Bereich bleiben, bis der Alarm endet. Bis dahin gibt es keinen zweiten Alarm.',
    onAlarm: 'Bei jedem Alarm',
    checklist: 'Checkliste für den Arbeitsauftrag',
    checklistHint: 'Ein Schritt pro Zeile.',
    opensTicket: 'Ticket eröffnen',
    priority: 'Priorität des Tickets',
  },
  validation: {
    invalidSensorName:
      'Verwenden Sie nur die Buchstaben A bis Z, Ziffern und - . / _',
    invalidNumber: 'Geben Sie eine Zahl wie 1500 oder -2,5 ein.',
    invalidChecklist:
      'Verwenden Sie höchstens 50 Zeilen mit je 200 Zeichen, ohne Tabulatoren.',
    thresholdRequired: 'Geben Sie mindestens eine Grenze ein.',
    upperBelowLower: 'Dieser Wert liegt unter der Untergrenze.',
  },
  refusals: {
    limitExists:
      'Für {{sensor}} gibt es hier schon einen Grenzwert. Ändern Sie diesen.',
    tooManySensors: 'Eine Maschine kann höchstens {{limit}} Sensoren haben.',
    tooManyReadings:
      '{{sensor}} hat in einer Stunde zu viele Messwerte gesendet.',
    batchTooLarge: 'Es wurden zu viele Messwerte auf einmal gesendet.',
    unitMismatch:
      '{{sensor}} verwendet die Einheit {{expected}}, nicht {{received}}.',
    invalidHourMeter: 'Die Betriebsstunden sind ungültig.',
  },
};

export default strings;
