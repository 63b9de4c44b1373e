import type english from '@i18n/en/media';

const strings: typeof english = {
  attach: 'Adjuntar',
  source: {
    photo: 'Hacer una foto',
    video: 'Grabar un vídeo',
    library: 'Elegir de la galería',
    files: 'Elegir un archivo',
  },
  shortSource: {
    photo: 'Foto',
    video: 'Vídeo',
    library: 'Galería',
    files: 'Archivo',
  },
  limits: 'Hasta {{limit}} archivos de {{megabytes}} MB cada uno.',
  tooMany: 'Solo caben {{limit}} archivos, así que no se añadió el resto.',
  notAdded:
    'No se pudo añadir el archivo. Compruebe el espacio libre del dispositivo e inténtelo de nuevo.',
  camera: {
    denied:
      'Serialwright no puede usar la cámara. Permítalo en los ajustes o elija de la galería.',
    unavailable: 'No hay cámara disponible. Elija de la galería.',
    openSettings: 'Abrir ajustes',
  },
  open: 'Abrir {{name}}',
  play: 'Reproducir {{name}}',
  remove: 'Quitar {{name}}',
  share: 'Guardar o compartir {{name}}',
  previous: 'Anterior',
  next: 'Siguiente',
  position: '{{index}} de {{total}}',
  zoomIn: 'Ampliar',
  zoomOut: 'Reducir',
  loading: 'Cargando el archivo',
  notShown: {
    ready:
      'Este tipo de archivo no tiene vista previa. Guárdelo o compártalo para abrirlo.',
    offline:
      'Este archivo no está en su dispositivo. Se cargará cuando vuelva la conexión.',
    error: 'No se pudo cargar este archivo.',
  },
  refusals: {
    fileTooLarge: '{{name}} supera los {{megabytes}} MB.',
    fileEmpty: '{{name}} está vacío.',
    fileUnreadable:
      '{{name}} ya no se puede leer en este dispositivo. Vuelva a añadirlo.',
    fileStoreUnavailable:
      'El almacenamiento de archivos no está disponible ahora. Inténtelo de nuevo en unos minutos.',
    fileStoreNotConfigured:
      'Este archivo está en un almacenamiento que ya no está conectado. Pida a quien gestiona su servidor de Serialwright que vuelva a conectarlo.',
    uploadUnavailable: 'Un archivo no llegó al servidor. Vuelva a añadirlo.',
  },
  validation: {},
};

export default strings;
