import type english from '@i18n/en/directory';

const strings: typeof english = {
  name: 'Name',
  related: 'Weiter zu',
  emptyHint:
    'Legen Sie hier einen Eintrag an oder importieren Sie Ihre Maschinen.',
  deleteTitle: '{{name}} löschen?',
  deleteMessage:
    'Das geht nur, solange nichts darauf verweist, und lässt sich nicht rückgängig machen.',
  model: {
    many: 'Modelle',
    add: 'Neues Modell',
    edit: 'Modell umbenennen',
    delete: 'Modell löschen',
    empty: 'Noch keine Modelle',
  },
  customer: {
    many: 'Kunden',
    add: 'Neuer Kunde',
    edit: 'Kunden bearbeiten',
    delete: 'Kunden löschen',
    empty: 'Noch keine Kunden',
    erpRef: 'ERP-Nummer',
    erpRefHint: 'Die Kundennummer in Ihrem ERP oder CRM.',
  },
  refusals: {
    nameTaken: 'Der Name {{name}} ist bereits vergeben.',
    modelInUse:
      'Maschinen (auch archivierte), Handbücher oder andere Einträge verwenden dieses Modell noch.',
    customerInUse:
      'Dieser Kunde hat noch Maschinen (auch archivierte), Personen, Tickets oder andere Einträge.',
    deletionDuringImport: 'Ein Import läuft. Versuchen Sie es danach erneut.',
  },
};

export default strings;
