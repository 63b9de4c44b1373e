import type english from '@i18n/en/orders';

const strings: typeof english = {
  title: 'Ordini',
  order: 'Ordine',
  orderParts: 'Ordina ricambi',
  filter: {
    all: 'Tutti',
    open: 'Aperti',
    shipped: 'Spediti',
    cancelled: 'Annullati',
  },
  empty: 'Nessun ordine qui',
  emptyHint: 'Scelga una macchina e aggiunga i suoi ricambi al carrello.',
  status: {
    draft: 'Bozza',
    submitted: 'Inviato',
    confirmed: 'Confermato',
    shipped: 'Spedito',
    cancelled: 'Annullato',
  },
  backorder: 'In arretrato',
  andMore: '{{name}} e {{quantity, number}} in più',
  machine: 'Macchina',
  customer: 'Cliente',
  orderedBy: 'Ordinato da',
  orderedAt: 'Ordinato il',
  erpRef: 'Numero ERP',
  parts: 'Ricambi',
  total: 'Totale',
  totalIn: 'Totale in {{currency}}',
  unpriced: 'I ricambi con prezzo su richiesta non sono inclusi nel totale.',
  delivery: 'Consegna',
  deliverySite: 'Luogo di consegna',
  deliverySiteHint: 'L’indirizzo e chi riceve i ricambi.',
  reference: 'Numero dell’ordine d’acquisto',
  related: 'Collegamenti',
  progress: 'Avanzamento',
  source: {
    ticketId: 'Ticket',
    workOrderId: 'Ordine di lavoro',
    mapRunId: 'Diagnosi',
  },
  change: {
    confirmed: {
      action: 'Conferma ordine',
      message: 'Il cliente non potrà più annullarlo.',
    },
    shipped: {
      action: 'Segna come spedito',
      message:
        'L’intero ordine risulterà spedito. L’operazione non è reversibile.',
    },
    cancelled: {
      action: 'Annulla ordine',
      message:
        'I ricambi riservati tornano a magazzino. L’operazione non è reversibile.',
    },
  },
  notNow: 'Non ora',
  shipsBackorder:
    'I ricambi in arretrato non saranno scalati dalle scorte. Se sono passati dal magazzino, registri prima il rifornimento.',
  cart: {
    title: 'Carrello',
    add: 'Aggiungi al carrello',
    update: 'Aggiorna carrello',
    contains: 'Nel carrello: {{quantity}}',
    full: 'Un carrello contiene al massimo {{limit, number}} ricambi diversi. Invii prima l’ordine.',
    empty: 'Il carrello è vuoto',
    unavailable: 'Non è possibile ordinare',
    emptyHint: 'Scelga i ricambi dal catalogo o inserisca un codice.',
    openCatalogue: 'Apri catalogo',
    addByNumber: 'Aggiungi per codice',
    quantity: 'Quantità',
    quantityError: 'Inserisca un numero intero da 1 a {{limit, number}}.',
    decrease: 'Uno in meno',
    increase: 'Uno in più',
    remove: 'Rimuovi {{name}}',
    priceChanged: 'Il prezzo è cambiato. Prima: {{price}}.',
    shortStock: '{{quantity, number}} da consegnare in seguito.',
    linkedTo: 'L’ordine sarà collegato a questo elemento.',
    unlink: 'Rimuovi collegamento',
    offline:
      'Per ordinare serve una connessione. Il carrello resta su questo dispositivo.',
    offlineNotSaved: 'Per ordinare serve una connessione.',
    checkFields: 'Controlli i campi segnalati.',
    submit: 'Invia ordine',
    discard: 'Elimina carrello',
  },
  refusals: {
    priceChanged:
      'Il prezzo di {{number}} è cambiato, quindi non è stato ordinato nulla. Controlli il nuovo prezzo e invii di nuovo.',
    cartAlreadyOrdered:
      'Questo carrello è già stato ordinato come {{order}}, prima delle ultime modifiche. Un nuovo invio crea un secondo ordine.',
    invalidOrderSource:
      'L’elemento collegato non appartiene a questa macchina. Rimuova il collegamento e invii di nuovo.',
    wrongOrderStatus: 'Lo stato dell’ordine non lo consente più.',
  },
};

export default strings;
