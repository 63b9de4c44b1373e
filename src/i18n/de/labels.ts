import type english from '@i18n/en/labels';

const strings: typeof english = {
  title: 'Etiketten drucken',
  fromImport: 'Maschinen aus diesem Import',
  create: 'PDF erstellen',
  createNext: 'Nächstes PDF erstellen',
  created_one: 'Das PDF enthält {{labels}} Etikett',
  created_other: 'Das PDF enthält {{labels}} Etiketten',
  printHint:
    'Drucken Sie es in Originalgröße (100 %), nicht „an Seite anpassen“.',
  continues:
    'Drucken Sie es in Originalgröße (100 %). Das nächste PDF beginnt bei {{serial}}.',
  selection: {
    title: 'Maschinen',
    hint: 'Je ein QR-Etikett, bis zu {{sheets}} Bögen je PDF',
    allMachines: 'Alle Maschinen',
    allModels: 'Alle Modelle',
    allCustomers: 'Alle Kunden',
  },
  stock: {
    title: 'Etikettenbogen',
    format: 'Größe',
    detail: '{{labels}} je Bogen, wie Avery {{code}}',
    firstLabel: 'Beginnen bei',
    firstLabelHint: 'Für einen angebrochenen Bogen.',
    position: 'Reihe {{row}}, Spalte {{column}}',
  },
  lookup: {
    code: 'QR-Etikett',
    unknown:
      'Dieses Etikett gehört zu keiner Maschine in Ihrem Konto. Versuchen Sie es mit der Seriennummer.',
  },
  refusals: {
    noMachinesToLabel: 'Keine Maschine in Betrieb passt zu dieser Auswahl.',
  },
};

export default strings;
