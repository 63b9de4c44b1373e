import type english from '@i18n/en/parts';

const strings: typeof english = {
  title: 'Ricambi e scorte',
  part: 'Ricambio',
  add: 'Aggiungi ricambio',
  edit: 'Modifica ricambio',
  choose: 'Scegli un ricambio',
  search: 'Codice o nome',
  empty: 'Ancora nessun ricambio',
  emptyHint: 'Aggiunga i ricambi che vende o usa per la manutenzione.',
  noMatch: 'Nessun ricambio trovato',
  noMatchHint: 'Provi con l’inizio del codice o una parola del nome.',
  number: 'Codice ricambio',
  name: 'Nome',
  price: 'Prezzo',
  priceHint: 'Per pezzo. Lasci vuoto per un prezzo su richiesta.',
  priceOnRequest: 'Prezzo su richiesta',
  currency: 'Valuta',
  stock: 'Scorte',
  available: 'Disponibile',
  reserved: 'Riservato',
  backordered: 'In arretrato',
  inStock: '{{quantity, number}} a magazzino',
  outOfStock: 'Esaurito',
  backorderCount: '{{quantity, number}} in arretrato',
  note: 'Nota',
  restock: {
    title: 'Rifornisci',
    quantity: 'Quantità ricevuta',
    hint: 'Gli ordini arretrati sono serviti per primi, dal più vecchio.',
  },
  count: {
    title: 'Correggi conteggio',
    quantity: 'Contato a magazzino',
    hint: 'Includa i ricambi riservati per gli ordini. Previsto: {{quantity, number}}.',
  },
  movements: {
    title: 'Movimenti di magazzino',
    empty: 'Ancora nessun movimento',
    emptyHint: 'Rifornisca il ricambio quando arriva una consegna.',
    stockAfter: 'Poi disponibile: {{quantity, number}}',
    shortfall: 'Usato oltre le scorte: {{quantity, number}}',
  },
  reason: {
    opening: 'Scorte iniziali',
    count: 'Conteggio corretto',
    import: 'Importato',
    restock: 'Rifornimento',
    workOrder: 'Usato in {{source}}',
    reservation: 'Riservato per {{source}}',
    cancellation: '{{source}} annullato',
    revocation: '{{source}} messo in arretrato',
  },
  sheet: {
    unavailable: 'Questo ricambio non è ordinabile',
    offline: 'Prezzi e scorte richiedono una connessione.',
  },
  validation: {
    wholeQuantity: 'Inserisca un numero intero, senza separatori.',
  },
  refusals: {
    duplicatePartNumber: 'Esiste già un ricambio con il codice {{number}}.',
    unknownPartNumber: 'Nessun ricambio ha il codice {{number}}.',
    stockTooLarge:
      'Le scorte di un ricambio non possono superare {{limit, number}}.',
    tooManyOrdersAffected:
      'Verrebbero modificati più di {{limit, number}} ordini di {{number}} in una volta. Modifichi le scorte a passi più piccoli.',
  },
};

export default strings;
