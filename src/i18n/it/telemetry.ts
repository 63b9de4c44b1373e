import type english from '@i18n/en/telemetry';

const strings: typeof english = {
  title: 'Sensori',
  locked: 'I sensori non sono disponibili',
  status: {
    alarms_one: '{{count}} allarme',
    alarms_other: '{{count}} allarmi',
    stale_one: '{{count}} senza segnale',
    stale_other: '{{count}} senza segnale',
    live_one: '{{count}} attivo',
    live_other: '{{count}} attivi',
    lastReading: 'Ultima lettura: {{time}}',
  },
  sensors: {
    title: 'Ultimi valori',
    empty: 'Ancora nessuna lettura',
    emptyHint:
      'Chieda all’amministratore del costruttore di collegare questa macchina.',
    adminHint:
      'Crei una chiave API che possa inviare letture e la inserisca nel gateway della macchina. Ogni sensore compare alla prima lettura.',
    stale: 'Senza segnale',
    retention: 'Le letture sono conservate per {{days}} giorni dall’arrivo.',
    remove: 'Rimuovi sensore',
    removeTitle: 'Rimuovere {{sensor}}?',
    removeMessage:
      'I suoi allarmi attivi terminano. Il sensore ricompare alla prossima lettura.',
    confirmRemove: 'Rimuovi',
  },
  chart: {
    span: 'Periodo',
    hour: 'Ora',
    day: 'Giorno',
    week: 'Settimana',
    earlier: 'Prima',
    later: 'Dopo',
    range: 'Da {{min}} a {{max}}',
    empty: 'Non ci sono letture in questo periodo.',
    offline:
      'Il grafico richiede una connessione. Verrà caricato quando torna.',
  },
  alarms: {
    title: 'Allarmi',
    filter: { active: 'Attivi', all: 'Tutti' },
    empty: { active: 'Nessun allarme attivo', all: 'Nessun allarme' },
    emptyHint:
      'Qui compare un allarme quando una lettura supera la sua soglia.',
  },
  alarm: {
    title: 'Allarme',
    open: 'Vedi allarme',
    status: {
      active: 'Attivo',
      recovered: 'Rientrato',
      merged: 'Unito',
      dismissed: 'Terminato',
    },
    firstBreach: 'Primo superamento',
    lastBreach: 'Ultimo superamento',
    recoveryHint:
      'L’allarme termina quando il valore resta entro la soglia per {{duration}}.',
    mergedHint:
      'Letture tardive hanno mostrato che fa parte di un altro allarme.',
    allSensors: 'Tutti i sensori della macchina',
    createTicket: 'Crea ticket dall’allarme',
    ticketHint: 'Il cliente vede il ticket e i suoi tempi decorrono subito.',
    confirmTicket: 'Crea ticket',
    openTicket: 'Vedi ticket',
  },
  limits: {
    title: 'Soglie dei sensori',
    empty: 'Ancora nessuna soglia',
    emptyHint:
      'Imposti l’intervallo in cui deve restare un sensore. Una lettura al di fuori genera un allarme.',
    ticket: 'Apre un ticket: {{priority}}',
  },
  limit: {
    add: 'Aggiungi soglia',
    edit: 'Modifica soglia',
    save: 'Salva soglia',
    delete: 'Elimina soglia',
    deleteTitle: 'Eliminare questa soglia?',
    deleteMessage: 'Non genera più allarmi. Quelli precedenti restano.',
    subject: 'Sensore',
    appliesTo: 'Vale per',
    target: { model: 'Un modello', machine: 'Una macchina' },
    targetHint: {
      model: 'Per ogni macchina di questo modello.',
      machine: 'Per questa macchina, al posto della soglia del suo modello.',
    },
    sensor: 'Nome del sensore',
    sensorHint:
      'Esattamente come lo invia la macchina, ad esempio oilTemperature.',
    range: 'Intervallo ammesso',
    rangeHint:
      'Nell’unità del sensore. Vale per le letture che arrivano da ora in poi.',
    lower: 'Soglia minima',
    upper: 'Soglia massima',
    recovery: 'Tempo di rientro',
    recoveryMinutes: 'Tempo di rientro in minuti',
    recoveryHint:
      'Per quanto il valore deve restare nell’intervallo prima che l’allarme termini. Fino ad allora non ne scatta un altro.',
    onAlarm: 'A ogni allarme',
    checklist: 'Lista di controllo dell’ordine di lavoro',
    checklistHint: 'Un passo per riga.',
    opensTicket: 'Apri un ticket',
    priority: 'Priorità del ticket',
  },
  validation: {
    invalidSensorName: 'Usi solo lettere dalla A alla Z, cifre e - . / _',
    invalidNumber: 'Inserisca un numero come 1500 o -2,5.',
    invalidChecklist:
      'Usi al massimo 50 righe di 200 caratteri, senza tabulazioni.',
    thresholdRequired: 'Inserisca almeno una soglia.',
    upperBelowLower: 'È inferiore alla soglia minima.',
  },
  refusals: {
    limitExists: 'Qui esiste già una soglia per {{sensor}}. Modifichi quella.',
    tooManySensors: 'Una macchina può avere al massimo {{limit}} sensori.',
    tooManyReadings: '{{sensor}} ha inviato troppe letture in un’ora.',
    batchTooLarge: 'Sono state inviate troppe letture in una volta.',
    unitMismatch: '{{sensor}} usa l’unità {{expected}}, non {{received}}.',
    invalidHourMeter: 'Le ore di esercizio non sono valide.',
  },
};

export default strings;
