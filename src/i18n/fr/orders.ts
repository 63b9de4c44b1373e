import type english from '@i18n/en/orders';

const strings: typeof english = {
  title: 'Commandes',
  order: 'Commande',
  orderParts: 'Commander des pièces',
  filter: {
    all: 'Toutes',
    open: 'En cours',
    shipped: 'Expédiées',
    cancelled: 'Annulées',
  },
  empty: 'Aucune commande ici',
  emptyHint: 'Choisissez une machine et ajoutez ses pièces au panier.',
  status: {
    draft: 'Brouillon',
    submitted: 'Envoyée',
    confirmed: 'Confirmée',
    shipped: 'Expédiée',
    cancelled: 'Annulée',
  },
  backorder: 'Reliquat',
  andMore: '{{name}} et {{quantity, number}} de plus',
  machine: 'Machine',
  customer: 'Client',
  orderedBy: 'Commandée par',
  orderedAt: 'Commandée le',
  erpRef: 'Numéro ERP',
  parts: 'Pièces',
  total: 'Total',
  totalIn: 'Total en {{currency}}',
  unpriced:
    'Les pièces dont le prix est sur demande ne sont pas comprises dans le total.',
  delivery: 'Livraison',
  deliverySite: 'Lieu de livraison',
  deliverySiteHint: 'L’adresse et la personne qui reçoit les pièces.',
  reference: 'Numéro de bon de commande',
  related: 'Éléments liés',
  progress: 'Suivi',
  source: {
    ticketId: 'Ticket',
    workOrderId: 'Ordre de travail',
    mapRunId: 'Diagnostic',
  },
  change: {
    confirmed: {
      action: 'Confirmer la commande',
      message: 'Le client ne pourra plus l’annuler.',
    },
    shipped: {
      action: 'Marquer comme expédiée',
      message:
        'Toute la commande sera considérée comme expédiée. Cette action est définitive.',
    },
    cancelled: {
      action: 'Annuler la commande',
      message:
        'Les pièces réservées retournent en stock. Cette action est définitive.',
    },
  },
  notNow: 'Pas maintenant',
  shipsBackorder:
    'Les pièces en reliquat ne seront pas déduites du stock. Si elles sont passées par votre magasin, réapprovisionnez-les d’abord.',
  cart: {
    title: 'Panier',
    add: 'Ajouter au panier',
    update: 'Mettre à jour le panier',
    contains: 'Dans votre panier\u00a0: {{quantity}}',
    full: 'Un panier contient au plus {{limit, number}} pièces différentes. Envoyez d’abord la commande.',
    empty: 'Votre panier est vide',
    unavailable: 'La commande n’est pas disponible',
    emptyHint:
      'Choisissez des pièces dans le catalogue ou saisissez une référence.',
    openCatalogue: 'Ouvrir le catalogue',
    addByNumber: 'Ajouter par référence',
    quantity: 'Quantité',
    quantityError: 'Saisissez un nombre entier de 1 à {{limit, number}}.',
    decrease: 'Un de moins',
    increase: 'Un de plus',
    remove: 'Retirer {{name}}',
    priceChanged: 'Le prix a changé. Avant\u00a0: {{price}}.',
    shortStock: '{{quantity, number}} à suivre en reliquat.',
    linkedTo: 'La commande y sera liée.',
    unlink: 'Retirer le lien',
    offline:
      'Commander nécessite une connexion. Votre panier est conservé sur cet appareil.',
    offlineNotSaved: 'Commander nécessite une connexion.',
    checkFields: 'Vérifiez les champs signalés.',
    submit: 'Envoyer la commande',
    discard: 'Supprimer le panier',
  },
  refusals: {
    priceChanged:
      'Le prix de {{number}} a changé, rien n’a donc été commandé. Vérifiez le nouveau prix et renvoyez la commande.',
    cartAlreadyOrdered:
      'Ce panier a déjà été commandé sous le numéro {{order}}, avant vos dernières modifications. Un nouvel envoi créera une seconde commande.',
    invalidOrderSource:
      'L’élément lié n’appartient pas à cette machine. Retirez le lien et renvoyez la commande.',
    wrongOrderStatus: 'Le statut de la commande ne le permet plus.',
  },
};

export default strings;
