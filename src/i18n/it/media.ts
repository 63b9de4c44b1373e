import type english from '@i18n/en/media';

const strings: typeof english = {
  attach: 'Allega',
  source: {
    photo: 'Scatta una foto',
    video: 'Registra un video',
    library: 'Scegli dalla galleria',
    files: 'Scegli un file',
  },
  shortSource: {
    photo: 'Foto',
    video: 'Video',
    library: 'Galleria',
    files: 'File',
  },
  limits: 'Fino a {{limit}} file da {{megabytes}} MB ciascuno.',
  tooMany: 'Il limite è di {{limit}} file, gli altri non sono stati aggiunti.',
  notAdded:
    'Impossibile aggiungere il file. Controlli lo spazio libero sul dispositivo e riprovi.',
  camera: {
    denied:
      'Serialwright non può usare la fotocamera. La consenta nelle impostazioni o scelga dalla galleria.',
    unavailable: 'Nessuna fotocamera disponibile. Scelga dalla galleria.',
    openSettings: 'Apri impostazioni',
  },
  open: 'Apri {{name}}',
  play: 'Riproduci {{name}}',
  remove: 'Rimuovi {{name}}',
  share: 'Salva o condividi {{name}}',
  previous: 'Precedente',
  next: 'Successivo',
  position: '{{index}} di {{total}}',
  zoomIn: 'Ingrandisci',
  zoomOut: 'Riduci',
  loading: 'Caricamento del file',
  notShown: {
    ready:
      'Questo tipo di file non ha un’anteprima. Lo salvi o lo condivida per aprirlo.',
    offline:
      'Questo file non è sul suo dispositivo. Verrà caricato quando torna la connessione.',
    error: 'Impossibile caricare questo file.',
  },
  refusals: {
    fileTooLarge: '{{name}} supera {{megabytes}} MB.',
    fileEmpty: '{{name}} è vuoto.',
    fileUnreadable:
      '{{name}} non è più leggibile su questo dispositivo. Lo aggiunga di nuovo.',
    fileStoreUnavailable:
      'L’archivio dei file non è disponibile al momento. Riprovi tra qualche minuto.',
    fileStoreNotConfigured:
      'Questo file si trova in un archivio che non è più collegato. Chieda a chi gestisce il suo server Serialwright di ricollegarlo.',
    uploadUnavailable:
      'Un file non è arrivato al server. Lo aggiunga di nuovo.',
  },
  validation: {},
};

export default strings;
