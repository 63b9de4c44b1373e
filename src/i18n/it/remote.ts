import type english from '@i18n/en/remote';

const strings: typeof english = {
  title: 'Videochiamata',
  calling: 'Chiamata a {{name}}…',
  callingTeam: 'Chiamata all’assistenza…',
  incoming: '{{name}} sta chiamando',
  accept: 'Accetta',
  decline: 'Rifiuta',
  hangUp: 'Termina',
  hangUpQuestion: 'Terminare la chiamata?',
  stay: 'Resta',
  mute: 'Disattiva microfono',
  unmute: 'Attiva microfono',
  peerMuted: '{{name}} ha il microfono spento',
  inProgress: 'Chiamata in corso',
  rejoin: 'Partecipa',
  notParticipant:
    'Solo i due partecipanti possono vederla e ascoltarla. Il riepilogo sarà nel ticket.',
  openTicket: 'Torna al ticket',
  start: {
    open: 'Avvia videochiamata',
    confirm: 'Chiama',
    callee: 'Chi chiamare',
    offline:
      'Per una videochiamata serve la connessione. Può comunque scrivere nel ticket.',
    nobody:
      'Presso questo cliente nessuno usa ancora l’app. Un amministratore può inviare un invito.',
  },
  notice: {
    staff:
      'Vedrà la fotocamera del cliente quando la condividerà. I sottotitoli vengono salvati nel ticket.',
    customer:
      'La fotocamera resta spenta finché non la condivide. I sottotitoli vengono salvati nel ticket.',
  },
  status: {
    connecting: 'Connessione…',
    connected: 'Connesso',
    reconnecting: 'Riconnessione…',
    noRoute: 'Non connesso',
    replaced: 'La chiamata continua su un altro dispositivo',
    left: 'Ha lasciato la chiamata',
  },
  problem: {
    noRoute:
      'Audio e video non raggiungono {{name}}. L’app continua a provare.',
    cameraBlocked:
      'La fotocamera non è disponibile. La consenta nelle impostazioni o invii delle foto.',
    microphoneBlocked:
      'Il microfono non è disponibile, quindi {{name}} non La sente.',
    peerCameraBlocked: '{{name}} non può condividere la fotocamera.',
    peerMicrophoneBlocked: '{{name}} non può usare il microfono.',
  },
  camera: {
    consentTitle: 'Mostri la macchina',
    consent:
      '{{name}} vedrà ciò che inquadra e potrà salvare dei fotogrammi nel ticket.',
    share: 'Condividi fotocamera',
    stop: 'Interrompi condivisione',
    switch: 'Cambia fotocamera',
    waitingTitle: 'Ancora nessuna immagine',
    waiting: 'Chieda a {{name}} di condividere la fotocamera.',
  },
  drawing: {
    picture_one: 'Immagine della fotocamera con {{count}} segno',
    picture_other: 'Immagine della fotocamera con {{count}} segni',
    tool: 'Strumento di disegno',
    circle: 'Cerchio',
    arrow: 'Freccia',
    undo: 'Annulla l’ultimo segno',
    clear: 'Cancella i segni',
    freeze: 'Ferma l’immagine',
    unfreeze: 'Torna al video dal vivo',
    frozen: 'Fermo immagine',
    save: 'Salva il fotogramma nel ticket',
    saved: 'Salvato',
  },
  captions: {
    empty: 'Qui compare ciò che viene detto.',
    notSetUp: 'I sottotitoli non sono configurati su questo server.',
    translated: 'Tradotto, tocchi per l’originale',
    original: 'Originale ({{language}})',
    untranslated: 'Non tradotto ({{language}})',
  },
  language: {
    title: 'Lingua che parla e legge',
    change: 'Cambia lingua',
    support: {
      full: 'Voce e traduzione',
      translation: 'Solo traduzione',
      speech: 'Solo voce',
      none: 'Non disponibile',
    },
  },
  translation: {
    translate: 'Traduci',
    translated: 'Traduzione automatica ({{language}})',
  },
  chat: {
    title: 'Chat',
    offer: 'Chat con foto',
    close: 'Torna alla chiamata',
    hint: 'Messaggi e foto restano nel ticket.',
  },
  recording: {
    start: 'Registra la chiamata',
    stop: 'Interrompi registrazione',
    on: 'Registrazione in corso',
    requested: 'In attesa del consenso di {{name}}',
    consentTitle: 'Consentire la registrazione?',
    consent:
      '{{name}} vuole registrare audio e video per il ticket. Può interrompere in qualsiasi momento.',
    allow: 'Consenti',
  },
  outcome: {
    missed: 'Nessuna risposta',
    declined: 'Chiamata rifiutata',
    hint: 'Scriva nel ticket e aggiunga delle foto, oppure richiami più tardi.',
  },
  summary: {
    started: 'Inizio',
    length: 'Durata',
    abandoned:
      'La connessione si è interrotta e la chiamata è terminata automaticamente.',
    frames: 'Fotogrammi salvati',
    recordings: 'Registrazioni',
    summary: 'Riepilogo',
    hint: 'Ciò che è stato riscontrato e concordato. Il cliente può leggerlo.',
    transcript: 'Trascrizione',
    transcriptHint:
      'Corregga ciò che è stato frainteso. La cronologia conserva ogni versione.',
    redact: 'Oscura riepilogo, trascrizione e registrazioni',
  },
  refusals: {
    audioTooLong:
      'Questo audio è troppo lungo per i sottotitoli. Il limite è di {{seconds}} secondi.',
    audioUnreadable:
      'Impossibile leggere il Suo audio per i sottotitoli. La chiamata continua.',
    speechUnavailable:
      'Il servizio dei sottotitoli non risponde in tempo. La chiamata continua.',
    speechNotCovered:
      'Non c’è riconoscimento vocale per la Sua lingua. Può scrivere nella chat.',
    translationUnavailable:
      'Non tradotto: il servizio di traduzione non risponde.',
    translationNotCovered:
      'Non tradotto: questa coppia di lingue non è disponibile.',
    translationUnchanged: 'Non tradotto: forse è già nella Sua lingua.',
    callInProgress: 'Per questo ticket c’è già una chiamata in corso.',
    callOver: 'Questa chiamata è terminata, o ha risposto un’altra persona.',
    callRedacted:
      'Riepilogo, trascrizione e registrazioni di questa chiamata sono stati oscurati.',
    callLimitReached:
      'Non si può aggiungere altro a questa chiamata. Lo aggiunga al ticket.',
    nobodyToCall: 'Non c’è nessuno da chiamare per questo ticket.',
    recordingNotAllowed:
      'Per registrare serve il consenso di entrambi i partecipanti.',
  },
};

export default strings;
