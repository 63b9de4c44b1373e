import type english from '@i18n/en/maintenance';

const strings: typeof english = {
  title: 'Manutenzione',
  home: {
    title: 'Lavori in scadenza',
    none: 'Nessuna scadenza nei prossimi {{days}} giorni',
  },
  locked: 'La manutenzione non è disponibile',
  planner: {
    view: {
      calendar: 'Calendario',
      mine: 'I miei lavori',
      overdue: 'Scaduti',
      undated: 'Ancora senza data',
      closed: 'Conclusi',
    },
    empty: {
      calendar: 'Nessuna scadenza',
      mine: 'Nessun lavoro assegnato a Lei',
      overdue: 'Nessun lavoro scaduto',
      undated: 'Tutti i lavori hanno una data',
      closed: 'Ancora nessun lavoro concluso',
    },
    emptyHint: 'I piani creano ordini di lavoro per la manutenzione periodica.',
  },
  calendar: {
    previous: 'Mese precedente',
    next: 'Mese successivo',
    due: '{{date}}, lavori in scadenza',
    overdue: '{{date}}, lavori scaduti',
  },
  plans: {
    title: 'Piani di manutenzione',
    short: 'Piani',
    forModels: 'Modelli',
    forMachines: 'Macchine',
    empty: 'Ancora nessun piano',
    emptyHint:
      'Un piano ripete un lavoro dopo un numero di giorni o di ore di esercizio.',
  },
  plan: {
    add: 'Nuovo piano',
    edit: 'Modifica il piano',
    delete: 'Elimina il piano',
    deleteTitle: 'Eliminare questo piano?',
    deleteMessage:
      'L’ordine pianificato viene annullato. I lavori iniziati o completati restano.',
    deleteModelMessage:
      'Viene rimosso da tutte le macchine che lo seguono e i loro ordini pianificati vengono annullati.',
    nextDue: 'Prossima scadenza',
    lastDone: 'Ultima esecuzione',
    neverDone: 'Non ancora',
    nextWorkOrder: 'Prossimo lavoro',
    fromModel: 'Segue il piano del modello',
  },
  rollout: {
    applying_one: 'In applicazione: finora {{count, number}} macchina',
    applying_other: 'In applicazione: finora {{count, number}} macchine',
    applied_one: 'Applicato a {{count, number}} macchina',
    applied_other: 'Applicato a {{count, number}} macchine',
    deleting: 'Eliminazione in corso',
    interrupted: 'Interrotto: lo salvi o lo elimini di nuovo',
  },
  interval: {
    days_one: 'Ogni {{count, number}} giorno',
    days_other: 'Ogni {{count, number}} giorni',
    hours_one: 'Ogni {{count, number}} ora di esercizio',
    hours_other: 'Ogni {{count, number}} ore di esercizio',
  },
  due: {
    noDate: 'Ancora senza data',
    first: 'Arriva prima',
    sinceService: 'Calcolato dall’ultima manutenzione del {{date}}.',
    sinceStart: 'Calcolato dal {{date}}.',
    atReading: 'Scade a {{hours, number}} h sul contaore.',
    hours: {
      reached: 'Il contaore ha raggiunto questo valore.',
      estimated: 'Stima a {{rate}} h al giorno. Ultima lettura: {{date}}.',
      idle: 'Di recente la macchina è rimasta quasi ferma. Ultima lettura: {{date}}.',
      noRate:
        'Per una stima servono due letture a distanza di almeno un giorno.',
      noReadings:
        'Non ci sono ancora letture. Inserisca le ore nella scheda Manutenzione della macchina.',
    },
  },
  form: {
    appliesTo: 'Si applica a',
    target: {
      machine: 'Una macchina',
      model: 'Un intero modello',
    },
    modelHint:
      'Ogni macchina riceve la propria copia. Se viene aggiunta in seguito, il piano decorre da quel giorno.',
    detachHint:
      'Se modifica qui il lavoro o un intervallo, questa macchina non seguirà più il piano del modello.',
    editHint: 'Gli ordini esistenti mantengono titolo e lista di controllo.',
    interval: 'Intervallo',
    intervalHint: 'Con entrambi, vale quello che arriva prima.',
    intervalDays: 'Giorni',
    intervalHours: 'Ore di esercizio',
    lastDoneHint: 'Lasci vuoto per contare da oggi.',
    lastDoneHours: 'Contaore all’ultima esecuzione',
    lastDoneHoursHint: 'Lasci vuoto per usare le ore registrate.',
    save: {
      machine: 'Salva il piano',
      model: 'Salva e applica a tutte',
    },
  },
  hours: {
    enter: 'Inserisci le ore',
    label: 'Lettura del contaore',
    date: 'Data della lettura',
    current: 'Ultima lettura: {{hours, number}} h',
    lowerReading: 'Perché è inferiore all’ultima lettura?',
    cause: {
      replaced: 'Il contaore è stato sostituito',
      corrected: 'L’ultima lettura era errata',
    },
  },
  validation: {
    integerRequired: 'Inserisca un numero intero, senza separatori.',
    intervalNotPositive: 'Un intervallo deve essere almeno 1.',
    intervalRequired: 'Inserisca giorni, ore di esercizio o entrambi.',
    dateInFuture: 'Scelga oggi o un giorno precedente.',
  },
  refusals: {
    dateInFuture: 'Un lavoro non può essere stato eseguito in una data futura.',
    tooManyMaintenancePlans:
      'Ci sono già {{limit}} piani. Ne elimini prima uno.',
    hoursOutOfSequence:
      'Questa lettura del contaore contraddice le altre. La scarti e inserisca quella attuale.',
  },
};

export default strings;
