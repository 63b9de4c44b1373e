import type english from '@i18n/en/onCall';

const strings: typeof english = {
  title: 'Reperibilità',
  status: {
    current: 'Reperibile fino a: {{end}}',
    callNow: 'Chiama ora',
    callAgent: 'Chiama ora: {{name}}',
    checkAlerts: 'Controlla gli avvisi',
    nobody: 'Nessuno è reperibile',
    next: '{{name}} inizia il {{start}}.',
    staffHint:
      'I ticket urgenti vanno agli amministratori finché non inizia un turno.',
    customerHint: 'Apra un ticket e da lì chieda una chiamata.',
    unknown: 'Impossibile sapere chi è reperibile.',
    notInPlan: 'La reperibilità non è inclusa',
    notInPlanHint:
      'Chieda al costruttore un piano di assistenza che la includa. Può sempre aprire un ticket.',
  },
  rota: {
    title: 'Turni',
    timeZone: 'Fuso orario: {{zone}}',
    previousWeek: '7 giorni precedenti',
    nextWeek: '7 giorni successivi',
    today: 'Oggi',
    gap: 'Nessun reperibile',
    fillGap: 'Nessun reperibile: {{period}}. Aggiungi un turno',
    overlap: 'Sovrapposizione',
    gapCount_one: '{{count}} vuoto',
    gapCount_other: '{{count}} vuoti',
    overlapCount_one: '{{count}} sovrapposizione',
    overlapCount_other: '{{count}} sovrapposizioni',
    covered: 'Nessun vuoto',
    allDay: 'Tutto il giorno',
    from: 'Dalle {{time}}',
    until: 'Fino alle {{time}}',
    editShift: 'Modifica il turno di {{name}}: {{period}}',
    inactive: 'Non fa più parte del personale, quindi questo turno è scoperto',
  },
  shift: {
    add: 'Aggiungi turno',
    edit: 'Modifica turno',
    who: 'Chi',
    when: 'Quando',
    agent: 'Agente',
    phone: 'Numero che chiamano i clienti',
    startDate: 'Data di inizio',
    startTime: 'Ora di inizio',
    endDate: 'Data di fine',
    endTime: 'Ora di fine',
    timeZone: 'Fuso orario',
    timeZonesFailed: 'Impossibile caricare gli altri fusi orari.',
    repeat: 'Ripetizione',
    recurrence: {
      none: 'Una volta',
      daily: 'Ogni giorno',
      weekdays: 'Da lunedì a venerdì',
      weekly: 'Ogni settimana',
    },
    repeatUntil: 'Ripeti fino al',
    preview_one: '{{period}} su questo dispositivo ({{duration}})',
    preview_other:
      '{{count}} turni. Il primo: {{period}} su questo dispositivo ({{duration}})',
    deleteTitle: 'Eliminare questo turno?',
    deleteFollowing: 'Elimina anche i turni successivi di questa serie',
  },
  validation: {
    shiftEndAfterStart: 'La fine deve essere successiva all’inizio.',
    shiftTooLong: 'Un turno dura al massimo 31 giorni.',
    repeatUntilAfterStart:
      'Scelga una data uguale o successiva al primo turno.',
    seriesTooLong:
      'Una serie ha al massimo 92 turni. Scelga una data precedente.',
  },
  refusals: {
    shiftInPast: 'Questo turno è già finito. Controlli le date.',
    notOwnShift: 'Solo un amministratore può modificare i turni di un collega.',
  },
};

export default strings;
