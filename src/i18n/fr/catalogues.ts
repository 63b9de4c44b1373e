import type english from '@i18n/en/catalogues';

const strings: typeof english = {
  title: 'Catalogue de pièces',
  listTitle: 'Catalogues de pièces',
  create: 'Créer un catalogue de pièces',
  entryHint: 'Trouvez une pièce et commandez-la',
  cartCount_one: '{{count}} pièce, pas encore commandée',
  cartCount_other: '{{count}} pièces, pas encore commandées',
  locked: 'Les pièces ne sont pas disponibles',
  missing: 'Aucun catalogue pour ce modèle',
  missingHint: 'Ouvrez le panier pour commander par référence.',
  noModelsHint:
    'Chaque catalogue appartient à un modèle. Ajoutez d’abord le modèle.',
  fitted: '{{quantity, number}} sur la machine',
  openSheet: 'Voir le prix et commander',
  enquire: 'Demander cette pièce',
  noNumberHint:
    'Cette pièce n’a pas encore de référence. Ouvrez un ticket et l’équipe SAV l’identifiera.',
  enquiryTitle: 'Pièce demandée\u00a0: {{name}}',
  notSold: 'Cette pièce n’est pas vendue séparément.',
  view: {
    mesh: 'Vue 3D',
    picture: 'Image',
    explode: 'Éclater',
    fitAll: 'Afficher toute la machine',
    fitSelection: 'Zoomer sur la sélection',
    failed:
      'Cet appareil n’a pas pu afficher la vue 3D. Toutes les pièces sont dans la liste.',
    notLoaded:
      'La vue 3D n’a pas pu être téléchargée. Toutes les pièces sont dans la liste.',
  },
  state: {
    draft: 'Non publié',
    edited: 'Modifications non publiées',
    published: 'Publié',
  },
  itemState: {
    matched: 'Associé',
    suggested: 'Suggéré',
    unmatched: 'Sans référence',
    hidden: 'Masqué',
  },
  source: {
    title: 'Vue 3D ou image',
    hint: {
      none: 'Importez un fichier STEP, glTF ou GLB de {{megabytes}} Mo au plus. Les clients ne reçoivent jamais le fichier. Sans CAO, utilisez un plan ou une photo.',
      mesh: 'Une nouvelle révision conserve vos associations.',
      picture: 'Ouvrez une pièce ci-dessous pour la repérer sur l’image.',
    },
    addCad: 'Importer un fichier CAO',
    replaceCad: 'Importer une révision',
    addPicture: 'Ajouter une image',
    replacePicture: 'Remplacer l’image',
    converting: 'Conversion en cours',
    stage: {
      queued: 'En attente. Vous pouvez quitter cette page.',
      reading: 'Lecture des ensembles.',
      meshing:
        'Construction des pièces en 3D. Un gros fichier prend quelques minutes.',
      packing: 'Enregistrement de la vue et recherche des références.',
    },
    failed: '{{name}} n’a pas été converti',
    unchanged: 'Le catalogue est inchangé.',
  },
  editor: {
    parts: 'Pièces',
    all: 'Tout',
    emptyHint: 'Importez un fichier CAO ou ajoutez les pièces une à une.',
    preview: 'Aperçu',
    suggested_one: '{{count}} nom CAO correspond à une référence.',
    suggested_other: '{{count}} noms CAO correspondent à des références.',
    acceptAll: 'Tout accepter',
    unmatched_one:
      '{{count}} pièce n’a pas de référence. Les clients voient son nom CAO et ne peuvent pas la commander.',
    unmatched_other:
      '{{count}} pièces n’ont pas de référence. Les clients voient leurs noms CAO et ne peuvent pas les commander.',
    suggest: 'Chercher les références',
    noSuggestions:
      'Aucun nom CAO ne correspond à une référence. Ouvrez chaque pièce pour en choisir une.',
  },
  item: {
    assembly: 'Ensemble',
    assemblyHint:
      'Choisissez une pièce seulement si vous vendez l’ensemble complet.',
    unmatch: 'Retirer l’association',
    hide: 'Non vendu',
    hideHint: 'Masqué dans la liste. La vue 3D l’affiche encore en gris.',
    hideAssemblyHint:
      'Masqué dans la liste avec ses pièces. La vue 3D les affiche encore en gris.',
    quantity: 'Quantité sur la machine',
    invalidQuantity: 'Saisissez un nombre entier de 1 à {{limit, number}}.',
    remove: 'Retirer du catalogue',
  },
  hotspots: {
    title: 'Repérer sur l’image',
    hint: 'Touchez l’emplacement de la pièce. Touchez un repère bleu pour le retirer.',
    done: 'Terminé',
    marked: 'Sur l’image',
    unmarked: 'Non repéré',
  },
  action: {
    publish: {
      label: 'Publier',
      title: 'Publier ce catalogue\u00a0?',
      message: 'Les clients qui ont ce modèle le voient aussitôt.',
    },
    withdraw: {
      label: 'Retirer',
      title: 'Retirer ce catalogue\u00a0?',
      message: 'Les clients ne le voient plus. Vous pourrez le republier.',
    },
    removeView: {
      label: 'Enlever la vue',
      title: 'Enlever la vue du brouillon\u00a0?',
      message:
        'Ses pièces CAO ou ses repères sont enlevés aussi. Les pièces que vous avez ajoutées restent.',
    },
    delete: {
      label: 'Supprimer',
      title: 'Supprimer ce catalogue\u00a0?',
      message:
        'Le brouillon, ses associations et le catalogue publié sont supprimés. Les pièces et les commandes restent.',
    },
  },
  refusals: {
    cadUnknownFormat:
      'Ce n’est pas un fichier STEP, glTF 2 ou GLB. Exportez-le dans l’un de ces formats.',
    cadTruncated:
      'Le fichier est tronqué. Exportez-le ou copiez-le de nouveau.',
    cadDamaged:
      'Le fichier est illisible. Exportez-le de nouveau. Détail\u00a0: {{detail}}',
    cadExternalFiles:
      'Le fichier renvoie à d’autres fichiers ou adresses. Exportez-le en un seul fichier GLB.',
    cadNoGeometry:
      'Le fichier ne contient ni solide ni surface lisible. Exportez tout l’ensemble dans un seul fichier.',
    cadTooManyParts:
      'Le fichier contient plus de {{limit, number}} pièces et ensembles. Omettez les petites pièces.',
    cadTooDeep:
      'Les ensembles ont plus de {{limit}} niveaux ou se contiennent eux-mêmes.',
    cadTooDetailed:
      'Le modèle compte plus de {{limit, number}} triangles. Exportez une version simplifiée.',
    cadTimeout:
      'La conversion a duré plus de {{minutes}} minutes. Exportez un modèle simplifié.',
    cadInterrupted:
      'La conversion s’est interrompue plusieurs fois. Réessayez ou exportez un modèle simplifié.',
    catalogueTooLarge:
      'Le catalogue serait trop grand. Il admet {{itemCount, number}} pièces différentes sur {{nodeCount, number}} lignes, et moins si les noms sont longs.',
    catalogueEmpty: 'Ajoutez une pièce ou affichez-en une avant de publier.',
    partAlreadyListed: '{{number}} figure déjà dans ce catalogue.',
    tooManyHotspots: 'Une pièce peut avoir {{limit}} repères au plus.',
  },
};

export default strings;
