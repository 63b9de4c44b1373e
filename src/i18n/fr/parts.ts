import type english from '@i18n/en/parts';

const strings: typeof english = {
  title: 'Pièces et stock',
  part: 'Pièce',
  add: 'Ajouter une pièce',
  edit: 'Modifier la pièce',
  choose: 'Choisir une pièce',
  search: 'Référence ou nom',
  empty: 'Aucune pièce pour le moment',
  emptyHint: 'Ajoutez les pièces que vous vendez ou utilisez en maintenance.',
  noMatch: 'Aucune pièce ne correspond',
  noMatchHint: 'Essayez le début de la référence ou un mot du nom.',
  number: 'Référence',
  name: 'Nom',
  price: 'Prix',
  priceHint: 'À l’unité. Laissez vide pour un prix sur demande.',
  priceOnRequest: 'Prix sur demande',
  currency: 'Devise',
  stock: 'Stock',
  available: 'Disponible',
  reserved: 'Réservé',
  backordered: 'En reliquat',
  inStock: '{{quantity, number}} en stock',
  outOfStock: 'En rupture de stock',
  backorderCount: '{{quantity, number}} en reliquat',
  note: 'Note',
  restock: {
    title: 'Réapprovisionner',
    quantity: 'Quantité reçue',
    hint: 'Les reliquats sont servis d’abord, du plus ancien au plus récent.',
  },
  count: {
    title: 'Corriger le stock',
    quantity: 'Compté en magasin',
    hint: 'Comptez aussi les pièces réservées pour des commandes. Attendu\u00a0: {{quantity, number}}.',
  },
  movements: {
    title: 'Mouvements de stock',
    empty: 'Aucun mouvement pour le moment',
    emptyHint: 'Réapprovisionnez la pièce à l’arrivée d’une livraison.',
    stockAfter: 'Disponible ensuite\u00a0: {{quantity, number}}',
    shortfall: 'Utilisé hors stock\u00a0: {{quantity, number}}',
  },
  reason: {
    opening: 'Stock initial',
    count: 'Stock corrigé',
    import: 'Importé',
    restock: 'Réapprovisionnement',
    workOrder: 'Utilisé dans {{source}}',
    reservation: 'Réservé pour {{source}}',
    cancellation: '{{source}} annulée',
    revocation: '{{source}} mise en reliquat',
  },
  sheet: {
    unavailable: 'Cette pièce ne peut pas être commandée',
    offline: 'Les prix et le stock nécessitent une connexion.',
  },
  validation: {
    wholeQuantity: 'Saisissez un nombre entier, sans séparateur.',
  },
  refusals: {
    duplicatePartNumber:
      'Une pièce portant la référence {{number}} existe déjà.',
    unknownPartNumber: 'Aucune pièce ne porte la référence {{number}}.',
    stockTooLarge:
      'Le stock d’une pièce ne peut pas dépasser {{limit, number}}.',
    tooManyOrdersAffected:
      'Cela modifierait plus de {{limit, number}} commandes de {{number}} à la fois. Modifiez le stock par étapes plus petites.',
  },
};

export default strings;
