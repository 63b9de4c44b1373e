import type english from '@i18n/en/orders';

const strings: typeof english = {
  title: 'Bestellungen',
  order: 'Bestellung',
  orderParts: 'Ersatzteile bestellen',
  filter: {
    all: 'Alle',
    open: 'Offen',
    shipped: 'Versandt',
    cancelled: 'Storniert',
  },
  empty: 'Hier gibt es keine Bestellungen',
  emptyHint:
    'Wählen Sie eine Maschine und legen Sie ihre Ersatzteile in den Warenkorb.',
  status: {
    draft: 'Entwurf',
    submitted: 'Bestellt',
    confirmed: 'Bestätigt',
    shipped: 'Versandt',
    cancelled: 'Storniert',
  },
  backorder: 'Rückstand',
  andMore: '{{name}} und {{quantity, number}} weitere',
  machine: 'Maschine',
  customer: 'Kunde',
  orderedBy: 'Bestellt von',
  orderedAt: 'Bestellt am',
  erpRef: 'ERP-Nummer',
  parts: 'Ersatzteile',
  total: 'Summe',
  totalIn: 'Summe in {{currency}}',
  unpriced: 'Teile mit Preis auf Anfrage sind in der Summe nicht enthalten.',
  delivery: 'Lieferung',
  deliverySite: 'Lieferort',
  deliverySiteHint: 'Die Anschrift und wer die Teile annimmt.',
  reference: 'Eigene Bestellnummer',
  related: 'Zugehörig',
  progress: 'Verlauf',
  source: {
    ticketId: 'Ticket',
    workOrderId: 'Arbeitsauftrag',
    mapRunId: 'Diagnose',
  },
  change: {
    confirmed: {
      action: 'Bestellung bestätigen',
      message: 'Der Kunde kann sie danach nicht mehr stornieren.',
    },
    shipped: {
      action: 'Als versandt markieren',
      message:
        'Die ganze Bestellung gilt als versandt. Das lässt sich nicht rückgängig machen.',
    },
    cancelled: {
      action: 'Bestellung stornieren',
      message:
        'Die reservierten Teile gehen zurück in den Bestand. Das lässt sich nicht rückgängig machen.',
    },
  },
  notNow: 'Nicht jetzt',
  shipsBackorder:
    'Teile im Rückstand werden nicht vom Bestand abgebucht. Kamen sie über Ihr Lager, buchen Sie zuerst den Zugang.',
  cart: {
    title: 'Warenkorb',
    add: 'In den Warenkorb',
    update: 'Warenkorb aktualisieren',
    contains: 'In Ihrem Warenkorb: {{quantity}}',
    full: 'Ein Warenkorb fasst höchstens {{limit, number}} verschiedene Teile. Bestellen Sie ihn zuerst.',
    empty: 'Ihr Warenkorb ist leer',
    unavailable: 'Bestellen ist nicht möglich',
    emptyHint:
      'Wählen Sie Teile aus dem Katalog oder geben Sie eine Teilenummer ein.',
    openCatalogue: 'Katalog öffnen',
    addByNumber: 'Per Nummer hinzufügen',
    quantity: 'Menge',
    quantityError: 'Geben Sie eine ganze Zahl von 1 bis {{limit, number}} ein.',
    decrease: 'Eins weniger',
    increase: 'Eins mehr',
    remove: '{{name}} entfernen',
    priceChanged: 'Der Preis hat sich geändert. Vorher: {{price}}.',
    shortStock: 'Nachlieferung: {{quantity, number}} Stück',
    linkedTo: 'Die Bestellung wird damit verknüpft.',
    unlink: 'Verknüpfung entfernen',
    offline:
      'Zum Bestellen ist eine Verbindung nötig. Ihr Warenkorb bleibt auf diesem Gerät.',
    offlineNotSaved: 'Zum Bestellen ist eine Verbindung nötig.',
    checkFields: 'Prüfen Sie die markierten Felder.',
    submit: 'Bestellung absenden',
    discard: 'Warenkorb verwerfen',
  },
  refusals: {
    priceChanged:
      'Der Preis von {{number}} hat sich geändert, daher wurde nichts bestellt. Prüfen Sie den neuen Preis und senden Sie erneut.',
    cartAlreadyOrdered:
      'Dieser Warenkorb wurde vor Ihren letzten Änderungen bereits als {{order}} bestellt. Erneutes Absenden löst eine zweite Bestellung aus.',
    invalidOrderSource:
      'Der verknüpfte Eintrag gehört nicht zu dieser Maschine. Entfernen Sie die Verknüpfung und senden Sie erneut.',
    wrongOrderStatus: 'Der Status der Bestellung lässt das nicht mehr zu.',
  },
};

export default strings;
