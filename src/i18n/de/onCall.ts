import type english from '@i18n/en/onCall';

const strings: typeof english = {
  title: 'Bereitschaft',
  status: {
    current: 'Bereitschaft bis {{end}}',
    callNow: 'Jetzt anrufen',
    callAgent: 'Jetzt anrufen: {{name}}',
    checkAlerts: 'Erreichbarkeit prüfen',
    nobody: 'Niemand hat Bereitschaft',
    next: '{{name}} beginnt am {{start}}.',
    staffHint: 'Dringende Tickets gehen an die Admins, bis ein Dienst beginnt.',
    customerHint:
      'Öffnen Sie ein Ticket und fordern Sie dort einen Rückruf an.',
    unknown: 'Wer Bereitschaft hat, konnte nicht geladen werden.',
    notInPlan: 'Die Bereitschaft ist nicht enthalten',
    notInPlanHint:
      'Fragen Sie den Hersteller nach einem Serviceplan mit Bereitschaft. Ein Ticket können Sie jederzeit öffnen.',
  },
  rota: {
    title: 'Dienstplan',
    timeZone: 'Zeiten in {{zone}}',
    previousWeek: 'Vorige 7 Tage',
    nextWeek: 'Nächste 7 Tage',
    today: 'Heute',
    gap: 'Keine Bereitschaft',
    fillGap: 'Keine Bereitschaft: {{period}}. Dienst eintragen',
    overlap: 'Doppelt besetzt',
    gapCount_one: '{{count}} Lücke',
    gapCount_other: '{{count}} Lücken',
    overlapCount_one: '{{count}} Überschneidung',
    overlapCount_other: '{{count}} Überschneidungen',
    covered: 'Keine Lücken',
    allDay: 'Ganztägig',
    from: 'Ab {{time}}',
    until: 'Bis {{time}}',
    editShift: 'Dienst von {{name}} bearbeiten: {{period}}',
    inactive: 'Nicht mehr im Team, daher deckt dieser Dienst nichts ab',
  },
  shift: {
    add: 'Dienst eintragen',
    edit: 'Dienst bearbeiten',
    who: 'Wer',
    when: 'Wann',
    agent: 'Servicekraft',
    phone: 'Nummer, die Kunden anrufen',
    startDate: 'Beginn (Datum)',
    startTime: 'Beginn (Uhrzeit)',
    endDate: 'Ende (Datum)',
    endTime: 'Ende (Uhrzeit)',
    timeZone: 'Zeitzone',
    timeZonesFailed: 'Die anderen Zeitzonen konnten nicht geladen werden.',
    repeat: 'Wiederholen',
    recurrence: {
      none: 'Einmal',
      daily: 'Täglich',
      weekdays: 'Montag bis Freitag',
      weekly: 'Wöchentlich',
    },
    repeatUntil: 'Wiederholen bis',
    preview_one: '{{period}} auf diesem Gerät ({{duration}})',
    preview_other:
      '{{count}} Dienste. Der erste ist {{period}} auf diesem Gerät ({{duration}})',
    deleteTitle: 'Diesen Dienst löschen?',
    deleteFollowing: 'Auch die späteren Dienste dieser Serie löschen',
  },
  validation: {
    shiftEndAfterStart: 'Das Ende muss nach dem Beginn liegen.',
    shiftTooLong: 'Ein Dienst dauert höchstens 31 Tage.',
    repeatUntilAfterStart: 'Wählen Sie ein Datum ab dem ersten Dienst.',
    seriesTooLong:
      'Eine Serie hat höchstens 92 Dienste. Wählen Sie ein früheres Datum.',
  },
  refusals: {
    shiftInPast: 'Dieser Dienst ist schon vorbei. Prüfen Sie das Datum.',
    notOwnShift: 'Nur Admins können die Dienste anderer ändern.',
  },
};

export default strings;
