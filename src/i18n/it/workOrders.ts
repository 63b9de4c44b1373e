import type english from '@i18n/en/workOrders';

const strings: typeof english = {
  title: 'Ordine di lavoro',
  kind: 'Tipo',
  dueAt: 'Scadenza',
  doneDate: 'Eseguito il',
  overdue: 'Scaduto',
  assignee: 'Tecnico',
  signedBy: 'Firmato da',
  assign: 'Assegna',
  changeStatus: 'Cambia stato',
  shareReport: 'Condividi il rapporto',
  visibleToCustomer: 'Il proprietario della macchina può leggerlo.',
  checklist: 'Lista di controllo',
  noChecklist: 'Questo ordine di lavoro non ha una lista di controllo',
  related: 'Collegamenti',
  link: {
    plan: 'Piano di manutenzione',
    alarm: 'Allarme',
    ticket: 'Ticket',
    machine: 'Macchina',
  },
  type: {
    preventive: 'Preventiva',
    corrective: 'Correttiva',
    predictive: 'Predittiva',
  },
  status: {
    planned: 'Pianificato',
    in_progress: 'In corso',
    done: 'Completato',
    cancelled: 'Annullato',
  },
  transition: {
    start: 'Inizia',
    signOff: 'Firma',
    cancel: 'Annulla l’ordine',
    reopen: 'Riapri',
  },
  items: {
    progress: 'Eseguiti: {{checked}} su {{total}}',
    checked: 'Eseguito',
    unchecked: 'Non eseguito',
  },
  time: {
    tile: 'Tempo',
    title: 'Tempo impiegato',
    message: 'Inserisca il totale per questo ordine di lavoro.',
    hours: 'Ore',
    minutes: 'Minuti',
  },
  parts: {
    tile: 'Ricambi',
    title: 'Ricambi utilizzati',
    add: 'Aggiungi ricambio',
    order: 'Ordina ricambi',
    empty: 'Nessun ricambio utilizzato',
    stockHint:
      'La giacenza viene ridotta alla firma. I ricambi ordinati per questo lavoro non vengono scalati di nuovo.',
    quantity: 'Quantità',
    quantityError: 'Inserisca un numero intero da 1 a {{limit}}.',
  },
  photos: {
    title: 'Foto',
    add: 'Aggiungi foto o file',
    empty: 'Nessuna foto',
    removeTitle: 'Eliminare questo file?',
  },
  schedule: {
    title: 'Quando scade',
    fixed: 'Questo ordine mantiene la propria data. Secondo il piano:',
  },
  reschedule: {
    title: 'Ripianifica',
    planMessage: 'Il piano non sposterà più questo ordine di lavoro.',
  },
  cancel: {
    title: 'Annullare questo ordine di lavoro?',
    planMessage:
      'Il piano continua. Il prossimo ordine viene calcolato da oggi.',
    reason: 'Motivo dell’annullamento',
    keep: 'Mantieni',
  },
  signOff: {
    title: 'Firma questo lavoro',
    message: 'Viene registrato a Suo nome e non potrà più essere modificato.',
    uncheckedReason: 'Motivo dei punti non spuntati',
    uncheckedCount_one: '{{count}} punto della lista non è stato eseguito.',
    uncheckedCount_other:
      '{{count}} punti della lista non sono stati eseguiti.',
    notes: 'Note',
  },
  form: {
    new: 'Nuovo lavoro',
    create: 'Crea l’ordine di lavoro',
    work: 'Il lavoro',
    title: 'Titolo',
    checklistHint: 'Un punto per riga.',
  },
  unsent: {
    count_one:
      '{{count}} modifica è salvata su questo dispositivo e non ancora inviata.',
    count_other:
      '{{count}} modifiche sono salvate su questo dispositivo e non ancora inviate.',
    refused:
      'Alcuni dati di manutenzione registrati su questo dispositivo non sono stati accettati.',
    review: 'Controlla',
    discardTitle: 'Scartare ciò che non è stato inviato?',
    discardMessage_one:
      '{{count}} modifica verrà eliminata da questo dispositivo.',
    discardMessage_other:
      '{{count}} modifiche verranno eliminate da questo dispositivo.',
  },
  validation: {
    timeSpentTooLong: 'Inserisca al massimo 1.000 ore.',
  },
  refusals: {
    workOrderDone: 'Questo ordine di lavoro è già stato firmato.',
    workOrderNotDone: 'Il rapporto sarà disponibile dopo l’invio della firma.',
    workOrderCancelled:
      'Questo ordine è stato annullato. Lo riapra dal suo stato e riprovi.',
    uncheckedReasonRequired:
      'Alcuni punti della lista non sono eseguiti. Firmi di nuovo indicando un motivo.',
    tooManyWorkOrderParts:
      'Un ordine di lavoro contiene al massimo {{limit}} ricambi diversi.',
    tooManyWorkOrderFiles:
      'Un ordine di lavoro contiene al massimo {{limit}} foto e file.',
  },
};

export default strings;
