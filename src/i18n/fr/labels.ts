import type english from '@i18n/en/labels';

const strings: typeof english = {
  title: 'Imprimer des étiquettes',
  fromImport: 'Machines ajoutées par cet import',
  create: 'Créer le PDF',
  createNext: 'Créer le PDF suivant',
  created_one: 'Le PDF contient {{labels}} étiquette',
  created_other: 'Le PDF contient {{labels}} étiquettes',
  printHint:
    'Imprimez-le en taille réelle (100 %), sans «\u00a0ajuster à la page\u00a0».',
  continues:
    'Imprimez-le en taille réelle (100 %). Le PDF suivant commence à {{serial}}.',
  selection: {
    title: 'Machines',
    hint: 'Une étiquette QR par machine, jusqu’à {{sheets}} planches par PDF',
    allMachines: 'Toutes les machines',
    allModels: 'Tous les modèles',
    allCustomers: 'Tous les clients',
  },
  stock: {
    title: 'Planche d’étiquettes',
    format: 'Format',
    detail: '{{labels}} par planche, comme Avery {{code}}',
    firstLabel: 'Commencer à',
    firstLabelHint: 'Pour une planche déjà entamée.',
    position: 'Rangée {{row}}, colonne {{column}}',
  },
  lookup: {
    code: 'Étiquette QR',
    unknown:
      'Cette étiquette ne correspond à aucune machine de votre compte. Essayez le numéro de série.',
  },
  refusals: {
    noMachinesToLabel:
      'Aucune machine en service ne correspond à cette sélection.',
  },
};

export default strings;
