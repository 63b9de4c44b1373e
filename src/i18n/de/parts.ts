import type english from '@i18n/en/parts';

const strings: typeof english = {
  title: 'Teile und Bestand',
  part: 'Ersatzteil',
  add: 'Ersatzteil hinzufügen',
  edit: 'Ersatzteil bearbeiten',
  choose: 'Ersatzteil wählen',
  search: 'Nummer oder Name',
  empty: 'Noch keine Ersatzteile',
  emptyHint:
    'Legen Sie die Teile an, die Sie verkaufen oder bei der Wartung verwenden.',
  noMatch: 'Kein Ersatzteil gefunden',
  noMatchHint:
    'Versuchen Sie es mit dem Anfang der Nummer oder einem Wort des Namens.',
  number: 'Teilenummer',
  name: 'Name',
  price: 'Preis',
  priceHint: 'Pro Stück. Leer lassen für „Preis auf Anfrage“.',
  priceOnRequest: 'Preis auf Anfrage',
  currency: 'Währung',
  stock: 'Bestand',
  available: 'Verfügbar',
  reserved: 'Reserviert',
  backordered: 'Im Rückstand',
  inStock: '{{quantity, number}} auf Lager',
  outOfStock: 'Nicht auf Lager',
  backorderCount: '{{quantity, number}} im Rückstand',
  note: 'Notiz',
  restock: {
    title: 'Zugang buchen',
    quantity: 'Eingegangene Menge',
    hint: 'Rückstände werden zuerst bedient, die ältesten vorrangig.',
  },
  count: {
    title: 'Bestand korrigieren',
    quantity: 'Im Lager gezählt',
    hint: 'Zählen Sie für Bestellungen reservierte Teile mit. Erwartet: {{quantity, number}}.',
  },
  movements: {
    title: 'Lagerbewegungen',
    empty: 'Noch keine Bewegungen',
    emptyHint: 'Buchen Sie einen Zugang, wenn eine Lieferung eintrifft.',
    stockAfter: 'Danach verfügbar: {{quantity, number}}',
    shortfall: 'Über Bestand verbraucht: {{quantity, number}}',
  },
  reason: {
    opening: 'Anfangsbestand',
    count: 'Bestand korrigiert',
    import: 'Importiert',
    restock: 'Zugang',
    workOrder: 'In {{source}} verbraucht',
    reservation: 'Für {{source}} reserviert',
    cancellation: '{{source}} storniert',
    revocation: '{{source}} in Rückstand gesetzt',
  },
  sheet: {
    unavailable: 'Dieses Teil ist nicht bestellbar',
    offline: 'Für Preise und Bestand ist eine Verbindung nötig.',
  },
  validation: {
    wholeQuantity: 'Geben Sie eine ganze Zahl ohne Trennzeichen ein.',
  },
  refusals: {
    duplicatePartNumber:
      'Ein Ersatzteil mit der Nummer {{number}} gibt es bereits.',
    unknownPartNumber: 'Kein Ersatzteil hat die Nummer {{number}}.',
    stockTooLarge:
      'Der Bestand eines Teils darf {{limit, number}} nicht überschreiten.',
    tooManyOrdersAffected:
      'Das würde mehr als {{limit, number}} Bestellungen für {{number}} auf einmal ändern. Ändern Sie den Bestand in kleineren Schritten.',
  },
};

export default strings;
