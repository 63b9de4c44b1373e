import type english from '@i18n/en/remote';

const strings: typeof english = {
  title: 'Videoanruf',
  calling: '{{name}} wird angerufen\u00a0…',
  callingTeam: 'Das Serviceteam wird angerufen\u00a0…',
  incoming: '{{name}} ruft an',
  accept: 'Annehmen',
  decline: 'Ablehnen',
  hangUp: 'Auflegen',
  hangUpQuestion: 'Anruf beenden?',
  stay: 'Bleiben',
  mute: 'Stummschalten',
  unmute: 'Mikrofon einschalten',
  peerMuted: '{{name}} ist stummgeschaltet',
  inProgress: 'Anruf läuft',
  rejoin: 'Beitreten',
  notParticipant:
    'Nur die beiden Teilnehmenden sehen und hören ihn. Die Zusammenfassung steht danach im Ticket.',
  openTicket: 'Zurück zum Ticket',
  start: {
    open: 'Videoanruf starten',
    confirm: 'Anrufen',
    callee: 'Wen anrufen',
    offline:
      'Ein Videoanruf braucht eine Verbindung. Im Ticket schreiben können Sie trotzdem.',
    nobody:
      'Bei diesem Kunden nutzt noch niemand die App. Ein Admin kann jemanden einladen.',
  },
  notice: {
    staff:
      'Sie sehen die Kamera des Kunden, sobald sie freigegeben ist. Untertitel werden im Ticket gespeichert.',
    customer:
      'Ihre Kamera bleibt aus, bis Sie sie freigeben. Untertitel werden im Ticket gespeichert.',
  },
  status: {
    connecting: 'Verbindung wird aufgebaut\u00a0…',
    connected: 'Verbunden',
    reconnecting: 'Verbindung wird erneuert\u00a0…',
    noRoute: 'Nicht verbunden',
    replaced: 'Der Anruf läuft auf einem anderen Gerät weiter',
    left: 'Sie haben den Anruf verlassen',
  },
  problem: {
    noRoute:
      'Ton und Bild erreichen {{name}} nicht. Die App versucht es weiter.',
    cameraBlocked:
      'Die Kamera ist nicht verfügbar. Erlauben Sie sie in den Einstellungen oder senden Sie Fotos.',
    microphoneBlocked:
      'Das Mikrofon ist nicht verfügbar, daher hört {{name}} Sie nicht.',
    peerCameraBlocked: '{{name}} kann keine Kamera freigeben.',
    peerMicrophoneBlocked: '{{name}} kann kein Mikrofon verwenden.',
  },
  camera: {
    consentTitle: 'Maschine zeigen',
    consent:
      '{{name}} sieht dann Ihr Kamerabild und kann Standbilder im Ticket speichern.',
    share: 'Kamera freigeben',
    stop: 'Kamerafreigabe beenden',
    switch: 'Kamera wechseln',
    waitingTitle: 'Noch kein Bild',
    waiting: 'Bitten Sie {{name}}, die Kamera freizugeben.',
  },
  drawing: {
    picture_one: 'Kamerabild mit {{count}} Markierung',
    picture_other: 'Kamerabild mit {{count}} Markierungen',
    tool: 'Zeichenwerkzeug',
    circle: 'Kreis',
    arrow: 'Pfeil',
    undo: 'Rückgängig',
    clear: 'Markierungen löschen',
    freeze: 'Bild anhalten',
    unfreeze: 'Zurück zum Livebild',
    frozen: 'Standbild',
    save: 'Standbild im Ticket speichern',
    saved: 'Gespeichert',
  },
  captions: {
    empty: 'Hier erscheint, was gesagt wird.',
    notSetUp: 'Untertitel sind auf diesem Server nicht eingerichtet.',
    translated: 'Übersetzt, für das Original tippen',
    original: 'Original ({{language}})',
    untranslated: 'Nicht übersetzt ({{language}})',
  },
  language: {
    title: 'Sprache, die Sie sprechen und lesen',
    change: 'Sprache ändern',
    support: {
      full: 'Spracherkennung und Übersetzung',
      translation: 'Nur Übersetzung',
      speech: 'Nur Spracherkennung',
      none: 'Nicht abgedeckt',
    },
  },
  translation: {
    translate: 'Übersetzen',
    translated: 'Maschinell übersetzt ({{language}})',
  },
  chat: {
    title: 'Chat',
    offer: 'Chat mit Fotos',
    close: 'Zurück zum Anruf',
    hint: 'Nachrichten und Fotos bleiben im Ticket.',
  },
  recording: {
    start: 'Anruf aufzeichnen',
    stop: 'Aufzeichnung beenden',
    on: 'Aufzeichnung läuft',
    requested: 'Warten auf die Zustimmung von {{name}}',
    consentTitle: 'Aufzeichnung erlauben?',
    consent:
      '{{name}} möchte Ton und Bild für das Ticket aufzeichnen. Sie können das jederzeit beenden.',
    allow: 'Erlauben',
  },
  outcome: {
    missed: 'Keine Antwort',
    declined: 'Anruf abgelehnt',
    hint: 'Schreiben Sie im Ticket und fügen Sie Fotos hinzu, oder rufen Sie später erneut an.',
  },
  summary: {
    started: 'Beginn',
    length: 'Dauer',
    abandoned:
      'Die Verbindung ist abgebrochen, und der Anruf wurde automatisch beendet.',
    frames: 'Standbilder',
    recordings: 'Aufzeichnungen',
    summary: 'Zusammenfassung',
    hint: 'Was Sie festgestellt und vereinbart haben. Der Kunde kann es lesen.',
    transcript: 'Mitschrift',
    transcriptHint:
      'Korrigieren Sie, was falsch erkannt wurde. Der Verlauf behält jede Fassung.',
    redact: 'Texte und Aufzeichnungen schwärzen',
  },
  refusals: {
    audioTooLong:
      'Dieser Ton ist zu lang für Untertitel. Die Grenze liegt bei {{seconds}} Sekunden.',
    audioUnreadable:
      'Ihr Ton war für Untertitel nicht lesbar. Der Anruf läuft weiter.',
    speechUnavailable:
      'Der Untertiteldienst kommt nicht nach. Der Anruf läuft weiter.',
    speechNotCovered:
      'Für Ihre Sprache gibt es keine Spracherkennung. Sie können im Chat schreiben.',
    translationUnavailable:
      'Nicht übersetzt: Der Übersetzungsdienst antwortet nicht.',
    translationNotCovered:
      'Nicht übersetzt: Dieses Sprachpaar ist nicht abgedeckt.',
    translationUnchanged:
      'Nicht übersetzt: Der Text ist vielleicht schon in Ihrer Sprache.',
    callInProgress: 'Zu diesem Ticket läuft bereits ein Anruf.',
    callOver:
      'Dieser Anruf ist beendet, oder jemand anderes hat ihn angenommen.',
    callRedacted:
      'Zusammenfassung, Mitschrift und Aufzeichnungen dieses Anrufs wurden geschwärzt.',
    callLimitReached:
      'Diesem Anruf lässt sich nichts mehr hinzufügen. Fügen Sie es dem Ticket hinzu.',
    nobodyToCall: 'Zu diesem Ticket kann niemand angerufen werden.',
    recordingNotAllowed:
      'Eine Aufzeichnung braucht die Zustimmung beider Seiten.',
  },
};

export default strings;
