import type english from '@i18n/en/remote';

const strings: typeof english = {
  title: 'Appel vidéo',
  calling: 'Appel vers {{name}}…',
  callingTeam: 'Appel vers l’équipe SAV…',
  incoming: '{{name}} vous appelle',
  accept: 'Accepter',
  decline: 'Refuser',
  hangUp: 'Raccrocher',
  hangUpQuestion: 'Terminer l’appel\u00a0?',
  stay: 'Rester',
  mute: 'Couper le micro',
  unmute: 'Activer le micro',
  peerMuted: '{{name}} a coupé son micro',
  inProgress: 'Appel en cours',
  rejoin: 'Rejoindre',
  notParticipant:
    'Seuls ses deux participants le voient et l’entendent. Le résumé figurera dans le ticket.',
  openTicket: 'Retour au ticket',
  start: {
    open: 'Lancer un appel vidéo',
    confirm: 'Appeler',
    callee: 'Personne à appeler',
    offline:
      'Un appel vidéo nécessite une connexion. Vous pouvez tout de même écrire dans le ticket.',
    nobody:
      'Personne n’utilise encore l’application chez ce client. Un administrateur peut envoyer une invitation.',
  },
  notice: {
    staff:
      'Vous verrez la caméra du client dès qu’il la partagera. Les sous-titres sont conservés dans le ticket.',
    customer:
      'Votre caméra reste éteinte tant que vous ne la partagez pas. Les sous-titres sont conservés dans le ticket.',
  },
  status: {
    connecting: 'Connexion…',
    connected: 'Connecté',
    reconnecting: 'Reconnexion…',
    noRoute: 'Non connecté',
    replaced: 'L’appel continue sur un autre appareil',
    left: 'Vous avez quitté l’appel',
  },
  problem: {
    noRoute:
      'Le son et l’image ne parviennent pas à {{name}}. L’application continue d’essayer.',
    cameraBlocked:
      'La caméra n’est pas disponible. Autorisez-la dans les réglages ou envoyez des photos.',
    microphoneBlocked:
      'Le micro n’est pas disponible\u00a0: {{name}} ne vous entend pas.',
    peerCameraBlocked: '{{name}} ne peut pas partager de caméra.',
    peerMicrophoneBlocked: '{{name}} ne peut pas utiliser de micro.',
  },
  camera: {
    consentTitle: 'Montrez la machine',
    consent:
      '{{name}} verra ce que filme votre caméra et pourra enregistrer des images dans le ticket.',
    share: 'Partager la caméra',
    stop: 'Arrêter le partage de la caméra',
    switch: 'Changer de caméra',
    waitingTitle: 'Pas encore d’image',
    waiting: 'Demandez à {{name}} de partager sa caméra.',
  },
  drawing: {
    picture_one: 'Image de la caméra avec {{count}} annotation',
    picture_other: 'Image de la caméra avec {{count}} annotations',
    tool: 'Outil de dessin',
    circle: 'Cercle',
    arrow: 'Flèche',
    undo: 'Annuler le dernier tracé',
    clear: 'Effacer les annotations',
    freeze: 'Figer l’image',
    unfreeze: 'Revenir au direct',
    frozen: 'Image figée',
    save: 'Enregistrer l’image dans le ticket',
    saved: 'Enregistrée',
  },
  captions: {
    empty: 'Ce qui est dit s’affiche ici.',
    notSetUp: 'Les sous-titres ne sont pas configurés sur ce serveur.',
    translated: 'Traduit, touchez pour l’original',
    original: 'Original ({{language}})',
    untranslated: 'Non traduit ({{language}})',
  },
  language: {
    title: 'Langue que vous parlez et lisez',
    change: 'Changer de langue',
    support: {
      full: 'Parole et traduction',
      translation: 'Traduction seulement',
      speech: 'Parole seulement',
      none: 'Non prise en charge',
    },
  },
  translation: {
    translate: 'Traduire',
    translated: 'Traduction automatique ({{language}})',
  },
  chat: {
    title: 'Messages',
    offer: 'Écrire et envoyer des photos',
    close: 'Revenir à l’appel',
    hint: 'Les messages et les photos restent dans le ticket.',
  },
  recording: {
    start: 'Enregistrer l’appel',
    stop: 'Arrêter l’enregistrement',
    on: 'Enregistrement en cours',
    requested: 'En attente de l’accord de {{name}}',
    consentTitle: 'Autoriser l’enregistrement\u00a0?',
    consent:
      '{{name}} souhaite enregistrer le son et l’image pour le ticket. Vous pouvez l’arrêter à tout moment.',
    allow: 'Autoriser',
  },
  outcome: {
    missed: 'Pas de réponse',
    declined: 'Appel refusé',
    hint: 'Écrivez dans le ticket et ajoutez des photos, ou rappelez plus tard.',
  },
  summary: {
    started: 'Début',
    length: 'Durée',
    abandoned:
      'La connexion a été perdue et l’appel s’est terminé automatiquement.',
    frames: 'Images enregistrées',
    recordings: 'Enregistrements',
    summary: 'Résumé',
    hint: 'Ce que vous avez constaté et convenu. Le client peut le lire.',
    transcript: 'Transcription',
    transcriptHint:
      'Corrigez ce qui a été mal compris. L’historique conserve chaque version.',
    redact: 'Effacer le résumé, la transcription et les enregistrements',
  },
  refusals: {
    audioTooLong:
      'Ce son est trop long pour être sous-titré. La limite est de {{seconds}} secondes.',
    audioUnreadable:
      'Votre son n’a pas pu être lu pour les sous-titres. L’appel continue.',
    speechUnavailable:
      'Le service de sous-titres ne répond pas à temps. L’appel continue.',
    speechNotCovered:
      'La parole ne peut pas être sous-titrée dans votre langue. Vous pouvez écrire un message.',
    translationUnavailable:
      'Non traduit\u00a0: le service de traduction ne répond pas.',
    translationNotCovered:
      'Non traduit\u00a0: cette paire de langues n’est pas prise en charge.',
    translationUnchanged:
      'Non traduit\u00a0: le texte est peut-être déjà dans votre langue.',
    callInProgress: 'Un appel est déjà en cours pour ce ticket.',
    callOver: 'Cet appel est terminé, ou quelqu’un d’autre y a répondu.',
    callRedacted:
      'Le résumé, la transcription et les enregistrements de cet appel ont été effacés.',
    callLimitReached:
      'Rien ne peut plus être ajouté à cet appel. Ajoutez-le au ticket.',
    nobodyToCall: 'Il n’y a personne à appeler pour ce ticket.',
    recordingNotAllowed:
      'Un enregistrement nécessite l’accord des deux participants.',
  },
};

export default strings;
