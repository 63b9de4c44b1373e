import type english from '@i18n/en/directory';

const strings: typeof english = {
  name: 'Nom',
  related: 'Aller à',
  emptyHint: 'Ajoutez-en un ici ou importez vos machines.',
  deleteTitle: 'Supprimer {{name}}\u00a0?',
  deleteMessage:
    'Ce n’est possible que si rien n’y fait référence, et c’est irréversible.',
  model: {
    many: 'Modèles',
    add: 'Nouveau modèle',
    edit: 'Renommer le modèle',
    delete: 'Supprimer le modèle',
    empty: 'Aucun modèle',
  },
  customer: {
    many: 'Clients',
    add: 'Nouveau client',
    edit: 'Modifier le client',
    delete: 'Supprimer le client',
    empty: 'Aucun client',
    erpRef: 'Numéro ERP',
    erpRefHint: 'Le numéro de ce client dans votre ERP ou CRM.',
  },
  refusals: {
    nameTaken: 'Le nom {{name}} est déjà utilisé.',
    modelInUse:
      'Des machines (même archivées), des manuels ou d’autres données utilisent encore ce modèle.',
    customerInUse:
      'Ce client a encore des machines (même archivées), des personnes, des tickets ou d’autres données.',
    deletionDuringImport:
      'Un import est en cours. Réessayez une fois qu’il sera terminé.',
  },
};

export default strings;
