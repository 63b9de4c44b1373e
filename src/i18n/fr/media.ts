import type english from '@i18n/en/media';

const strings: typeof english = {
  attach: 'Joindre',
  source: {
    photo: 'Prendre une photo',
    video: 'Filmer une vidéo',
    library: 'Choisir dans la galerie',
    files: 'Choisir un fichier',
  },
  shortSource: {
    photo: 'Photo',
    video: 'Vidéo',
    library: 'Galerie',
    files: 'Fichier',
  },
  limits: 'Jusqu’à {{limit}} fichiers de {{megabytes}} Mo chacun.',
  tooMany:
    'La limite est de {{limit}} fichiers, les autres n’ont pas été ajoutés.',
  notAdded:
    'Impossible d’ajouter le fichier. Vérifiez l’espace libre sur cet appareil et réessayez.',
  camera: {
    denied:
      'Serialwright n’a pas accès à la caméra. Autorisez-la dans les réglages ou choisissez dans la galerie.',
    unavailable:
      'Aucune caméra n’est disponible. Choisissez plutôt dans la galerie.',
    openSettings: 'Ouvrir les réglages',
  },
  open: 'Ouvrir {{name}}',
  play: 'Lire {{name}}',
  remove: 'Retirer {{name}}',
  share: 'Enregistrer ou partager {{name}}',
  previous: 'Précédent',
  next: 'Suivant',
  position: '{{index}} sur {{total}}',
  zoomIn: 'Agrandir',
  zoomOut: 'Réduire',
  loading: 'Chargement du fichier',
  notShown: {
    ready:
      'Ce type de fichier n’a pas d’aperçu. Enregistrez-le ou partagez-le pour l’ouvrir.',
    offline:
      'Ce fichier n’est pas sur votre appareil. Il se chargera au retour de la connexion.',
    error: 'Impossible de charger ce fichier.',
  },
  refusals: {
    fileTooLarge: '{{name}} dépasse {{megabytes}} Mo.',
    fileEmpty: '{{name}} est vide.',
    fileUnreadable:
      '{{name}} n’est plus lisible sur cet appareil. Ajoutez-le à nouveau.',
    fileStoreUnavailable:
      'Le stockage des fichiers est indisponible pour le moment. Réessayez dans quelques minutes.',
    fileStoreNotConfigured:
      'Ce fichier se trouve dans un stockage qui n’est plus connecté. Demandez à l’exploitant de votre serveur Serialwright de le reconnecter.',
    uploadUnavailable:
      'Un fichier n’est pas parvenu au serveur. Ajoutez-le à nouveau.',
  },
  validation: {},
};

export default strings;
