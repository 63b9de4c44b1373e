import type english from '@i18n/en/labels';

const strings: typeof english = {
  title: 'Stampa etichette',
  fromImport: 'Macchine di questa importazione',
  create: 'Crea PDF',
  createNext: 'Crea il PDF successivo',
  created_one: 'Il PDF contiene {{labels}} etichetta',
  created_other: 'Il PDF contiene {{labels}} etichette',
  printHint:
    'Lo stampi a dimensioni effettive (100%), senza «adatta alla pagina».',
  continues:
    'Lo stampi a dimensioni effettive (100%). Il PDF successivo inizia da {{serial}}.',
  selection: {
    title: 'Macchine',
    hint: 'Un’etichetta QR per macchina, fino a {{sheets}} fogli per PDF',
    allMachines: 'Tutte le macchine',
    allModels: 'Tutti i modelli',
    allCustomers: 'Tutti i clienti',
  },
  stock: {
    title: 'Foglio di etichette',
    format: 'Formato',
    detail: '{{labels}} per foglio, come Avery {{code}}',
    firstLabel: 'Inizia da',
    firstLabelHint: 'Per un foglio già iniziato.',
    position: 'Riga {{row}}, colonna {{column}}',
  },
  lookup: {
    code: 'Etichetta QR',
    unknown:
      'Questa etichetta non corrisponde a nessuna macchina del Suo account. Provi con la matricola.',
  },
  refusals: {
    noMachinesToLabel:
      'Nessuna macchina in servizio corrisponde a questa selezione.',
  },
};

export default strings;
