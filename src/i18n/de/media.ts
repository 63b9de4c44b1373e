import type english from '@i18n/en/media';

const strings: typeof english = {
  attach: 'Anhängen',
  source: {
    photo: 'Foto aufnehmen',
    video: 'Video aufnehmen',
    library: 'Aus der Galerie wählen',
    files: 'Datei wählen',
  },
  shortSource: {
    photo: 'Foto',
    video: 'Video',
    library: 'Galerie',
    files: 'Datei',
  },
  limits: 'Bis zu {{limit}} Dateien mit je {{megabytes}} MB.',
  tooMany:
    'Es passen nur {{limit}} Dateien. Die übrigen wurden nicht hinzugefügt.',
  notAdded:
    'Die Datei konnte nicht hinzugefügt werden. Prüfen Sie den freien Speicher und versuchen Sie es erneut.',
  camera: {
    denied:
      'Serialwright darf die Kamera nicht verwenden. Erlauben Sie es in den Einstellungen oder wählen Sie aus der Galerie.',
    unavailable:
      'Es ist keine Kamera verfügbar. Wählen Sie stattdessen aus der Galerie.',
    openSettings: 'Einstellungen öffnen',
  },
  open: '{{name}} öffnen',
  play: '{{name}} abspielen',
  remove: '{{name}} entfernen',
  share: '{{name}} speichern oder teilen',
  previous: 'Vorherige',
  next: 'Nächste',
  position: '{{index}} von {{total}}',
  zoomIn: 'Vergrößern',
  zoomOut: 'Verkleinern',
  loading: 'Datei wird geladen',
  notShown: {
    ready:
      'Für diese Dateiart gibt es keine Vorschau. Speichern oder teilen Sie die Datei, um sie zu öffnen.',
    offline:
      'Diese Datei ist nicht auf Ihrem Gerät. Sie wird geladen, sobald Sie wieder online sind.',
    error: 'Diese Datei konnte nicht geladen werden.',
  },
  refusals: {
    fileTooLarge: '{{name}} ist größer als {{megabytes}} MB.',
    fileEmpty: '{{name}} ist leer.',
    fileUnreadable:
      '{{name}} ist auf diesem Gerät nicht mehr lesbar. Fügen Sie die Datei erneut hinzu.',
    fileStoreUnavailable:
      'Der Dateispeicher ist gerade nicht verfügbar. Versuchen Sie es in einigen Minuten erneut.',
    fileStoreNotConfigured:
      'Diese Datei liegt in einem Dateispeicher, der nicht mehr verbunden ist. Bitten Sie den Betreiber Ihres Serialwright-Servers, ihn wieder zu verbinden.',
    uploadUnavailable:
      'Eine Datei hat den Server nicht erreicht. Fügen Sie sie erneut hinzu.',
  },
  validation: {},
};

export default strings;
