import type english from '@i18n/en/remote';

const strings: typeof english = {
  title: 'Videollamada',
  calling: 'Llamando a {{name}}…',
  callingTeam: 'Llamando al servicio técnico…',
  incoming: '{{name}} está llamando',
  accept: 'Aceptar',
  decline: 'Rechazar',
  hangUp: 'Colgar',
  hangUpQuestion: '¿Finalizar la llamada?',
  stay: 'Continuar',
  mute: 'Silenciar',
  unmute: 'Activar el micrófono',
  peerMuted: '{{name}} ha silenciado el micrófono',
  inProgress: 'Llamada en curso',
  rejoin: 'Unirse',
  notParticipant:
    'Solo sus dos participantes pueden verla y oírla. El resumen aparecerá en el ticket.',
  openTicket: 'Volver al ticket',
  start: {
    open: 'Iniciar videollamada',
    confirm: 'Llamar',
    callee: 'A quién llamar',
    offline:
      'Una videollamada necesita conexión. Aun así, puede escribir en el ticket.',
    nobody:
      'Nadie de este cliente usa aún la aplicación. Un administrador puede enviar una invitación.',
  },
  notice: {
    staff:
      'Verá la cámara del cliente cuando la comparta. Los subtítulos se guardan en el ticket.',
    customer:
      'Su cámara sigue apagada hasta que la comparta. Los subtítulos se guardan en el ticket.',
  },
  status: {
    connecting: 'Conectando…',
    connected: 'Conectado',
    reconnecting: 'Reconectando…',
    noRoute: 'Sin conexión',
    replaced: 'La llamada continúa en otro dispositivo',
    left: 'Ha salido de la llamada',
  },
  problem: {
    noRoute:
      'El sonido y el vídeo no llegan a {{name}}. La aplicación sigue intentándolo.',
    cameraBlocked:
      'La cámara no está disponible. Permítala en los ajustes o envíe fotos.',
    microphoneBlocked:
      'El micrófono no está disponible, así que {{name}} no le oye.',
    peerCameraBlocked: '{{name}} no puede compartir la cámara.',
    peerMicrophoneBlocked: '{{name}} no puede usar el micrófono.',
  },
  camera: {
    consentTitle: 'Muestre la máquina',
    consent:
      '{{name}} verá lo que ve su cámara y podrá guardar imágenes en el ticket.',
    share: 'Compartir la cámara',
    stop: 'Dejar de compartir la cámara',
    switch: 'Cambiar de cámara',
    waitingTitle: 'Aún no hay imagen',
    waiting: 'Pida a {{name}} que comparta la cámara.',
  },
  drawing: {
    picture_one: 'Imagen de la cámara con {{count}} marca',
    picture_other: 'Imagen de la cámara con {{count}} marcas',
    tool: 'Herramienta de dibujo',
    circle: 'Círculo',
    arrow: 'Flecha',
    undo: 'Deshacer',
    clear: 'Borrar las marcas',
    freeze: 'Congelar la imagen',
    unfreeze: 'Volver al vídeo en directo',
    frozen: 'Imagen congelada',
    save: 'Guardar la imagen en el ticket',
    saved: 'Guardada',
  },
  captions: {
    empty: 'Aquí aparece lo que se dice.',
    notSetUp: 'Los subtítulos no están configurados en este servidor.',
    translated: 'Traducido, toque para ver el original',
    original: 'Original ({{language}})',
    untranslated: 'Sin traducir ({{language}})',
  },
  language: {
    title: 'Idioma que habla y lee',
    change: 'Cambiar de idioma',
    support: {
      full: 'Voz y traducción',
      translation: 'Solo traducción',
      speech: 'Solo voz',
      none: 'No disponible',
    },
  },
  translation: {
    translate: 'Traducir',
    translated: 'Traducción automática ({{language}})',
  },
  chat: {
    title: 'Chat',
    offer: 'Chat con fotos',
    close: 'Volver a la llamada',
    hint: 'Los mensajes y las fotos quedan en el ticket.',
  },
  recording: {
    start: 'Grabar la llamada',
    stop: 'Detener la grabación',
    on: 'Grabando',
    requested: 'Esperando el permiso de {{name}} para grabar',
    consentTitle: '¿Permitir la grabación?',
    consent:
      '{{name}} quiere grabar el sonido y el vídeo para el ticket. Puede detenerlo en cualquier momento.',
    allow: 'Permitir',
  },
  outcome: {
    missed: 'Sin respuesta',
    declined: 'Llamada rechazada',
    hint: 'Escriba en el ticket y añada fotos, o vuelva a llamar más tarde.',
  },
  summary: {
    started: 'Inicio',
    length: 'Duración',
    abandoned: 'Se perdió la conexión y la llamada finalizó automáticamente.',
    frames: 'Imágenes guardadas',
    recordings: 'Grabaciones',
    summary: 'Resumen',
    hint: 'Lo que se ha detectado y acordado. El cliente puede leerlo.',
    transcript: 'Transcripción',
    transcriptHint:
      'Corrija lo que se entendió mal. El historial conserva cada versión.',
    redact: 'Suprimir resumen, transcripción y grabaciones',
  },
  refusals: {
    audioTooLong:
      'Este audio es demasiado largo para subtitularlo. El límite es de {{seconds}} segundos.',
    audioUnreadable:
      'No se pudo leer su audio para los subtítulos. La llamada continúa.',
    speechUnavailable:
      'El servicio de subtítulos no responde a tiempo. La llamada continúa.',
    speechNotCovered:
      'No hay reconocimiento de voz para su idioma. Puede escribir en el chat.',
    translationUnavailable:
      'Sin traducir: el servicio de traducción no responde.',
    translationNotCovered:
      'Sin traducir: este par de idiomas no está disponible.',
    translationUnchanged: 'Sin traducir: puede que ya esté en su idioma.',
    callInProgress: 'Este ticket ya tiene una llamada en curso.',
    callOver: 'Esta llamada ha finalizado o la ha atendido otra persona.',
    callRedacted:
      'Se han suprimido el resumen, la transcripción y las grabaciones de esta llamada.',
    callLimitReached:
      'No se puede añadir nada más a esta llamada. Añádalo al ticket.',
    nobodyToCall: 'No hay nadie a quien llamar para este ticket.',
    recordingNotAllowed:
      'Una grabación necesita el consentimiento de ambos participantes.',
  },
};

export default strings;
