import type english from '@i18n/en/imports';

const strings: typeof english = {
  title: 'Importaciones',
  add: 'Nueva importación',
  start: 'Iniciar importación',
  empty: 'No hay importaciones recientes',
  emptyHint: 'Importe sus máquinas o repuestos desde una hoja de cálculo.',
  retention: 'Cada informe se conserva {{days}} días. Lo importado permanece.',
  line: 'Línea {{line}}',
  kind: {
    machines: 'Máquinas',
    parts: 'Repuestos',
  },
  formTitle: {
    machines: 'Importar máquinas',
    parts: 'Importar repuestos',
  },
  state: {
    running: 'En curso',
    stopped: 'Detenida',
    failed: 'Interrumpida',
    done: 'Terminada',
  },
  counts: {
    added: 'Nuevos',
    existing: 'Ya registrados',
    rejected: 'Rechazados',
    summary: 'Nuevos: {{added}} · Rechazados: {{rejected}}',
  },
  file: {
    title: 'Archivo',
    limits: 'CSV o xlsx, hasta {{megabytes}} MB y {{rows}} líneas',
    kind: 'El archivo contiene',
    hint: {
      machines:
        'Una máquina por línea, con su número de serie y modelo. El cliente, la fecha de instalación y la ubicación son opcionales. Los modelos y clientes nuevos se crean automáticamente.',
      parts:
        'Un repuesto por línea, con su número y nombre. El precio, la moneda y las existencias iniciales son opcionales.',
    },
    choose: 'Elegir un archivo',
    chooseOther: 'Elegir otro archivo',
    uploading: 'Subiendo el archivo',
  },
  columns: {
    title: 'Columnas',
    hint: 'Compruebe qué contiene cada columna.',
    sheet: 'Hoja',
    header: 'Encabezado',
    noHeader: 'Sin encabezado',
    unnamed: 'Columna {{number}}',
    unmapped: 'No importar',
    sample: 'Por ejemplo: {{sample}}',
    required: 'Elija una columna.',
  },
  questions: {
    title: 'Confirme estos datos',
    hint: 'Su respuesta se aplica a todo el archivo.',
    dateOrder: '¿Qué fecha es «{{text}}» en la línea {{line}}?',
    decimalMark: '¿Cuánto es «{{text}}» en la línea {{line}}?',
    about: 'Aprox. {{number}}',
    currency: '¿En qué moneda está «{{text}}» en la línea {{line}}?',
  },
  preview: {
    title: 'Vista previa',
    hint: 'Los datos existentes nunca se modifican.',
    loading: 'Leyendo el archivo…',
    offline: 'La vista previa se cargará cuando vuelva a tener conexión.',
    uncompared:
      'Líneas aún sin comparar con sus datos, contadas como nuevas: {{lines}}',
    stock: '{{stock}} en almacén',
  },
  rejected: {
    title: 'Líneas rechazadas',
    previewHint:
      'Se omitirán. Tras la importación las recibirá todas en un archivo para corregirlas.',
    hint: 'Guárdelas en un archivo, corríjalo e impórtelo.',
    export: 'Guardar líneas rechazadas',
  },
  run: {
    title: 'Importación',
    notStarted: 'Aún no se ha procesado ninguna línea',
    progress: '{{processed}} de {{total}} líneas',
    runningHint: 'Puede cerrar la aplicación. La importación continúa.',
    stoppedHint: 'Lo importado permanece. Al continuar solo se añade el resto.',
    stop: 'Detener',
    resume: 'Continuar',
    open: {
      machines: 'Ver máquinas',
      parts: 'Ver repuestos',
    },
  },
  refusals: {
    importUnreadable:
      'Este archivo no se puede leer como tabla. Guárdelo como xlsx o CSV, sin contraseña.',
    importUnclosedQuote:
      'Unas comillas de la línea {{line}} no se cierran. Corríjalas y vuelva a elegir el archivo.',
    importUnpackedTooLarge:
      'Este libro ocupa más de {{megabytes}} MB descomprimido. Guarde solo la hoja que necesita.',
    importTooManyRows:
      'Este archivo tiene más de {{limit}} líneas. Divídalo en varios archivos.',
    importTooManyColumns:
      'Este archivo tiene más de {{limit}} columnas. Elimine las que no necesite.',
    importNoRows: 'Este archivo no contiene datos.',
    importIncomplete:
      'Falta una columna o respuesta obligatoria. Inicie una nueva importación.',
    importInterrupted: 'La importación se interrumpió antes de terminar.',
  },
};

export default strings;
