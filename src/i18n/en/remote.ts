export default {
  title: 'Video call',
  calling: 'Calling {{name}}…',
  callingTeam: 'Calling the service team…',
  incoming: '{{name}} is calling',
  accept: 'Accept',
  decline: 'Decline',
  hangUp: 'End call',
  hangUpQuestion: 'End the call?',
  stay: 'Stay',
  mute: 'Mute',
  unmute: 'Unmute',
  peerMuted: '{{name}} is muted',
  inProgress: 'Call in progress',
  rejoin: 'Join',
  notParticipant:
    'Only its two participants can see and hear it. The summary will be on the ticket.',
  openTicket: 'Back to the ticket',
  start: {
    open: 'Start a video call',
    confirm: 'Call',
    callee: 'Who to call',
    offline:
      'A video call needs a connection. You can still write on the ticket.',
    nobody:
      'Nobody at this customer uses the app yet. An admin can invite them.',
  },
  notice: {
    staff:
      'You see the customer’s camera once they share it. Captions are saved to the ticket.',
    customer:
      'Your camera stays off until you share it. Captions are saved to the ticket.',
  },
  status: {
    connecting: 'Connecting…',
    connected: 'Connected',
    reconnecting: 'Reconnecting…',
    noRoute: 'Not connected',
    replaced: 'The call continues on another device',
    left: 'You have left the call',
  },
  problem: {
    noRoute:
      'Sound and video are not getting through to {{name}}. The app keeps trying.',
    cameraBlocked:
      'The camera is not available. Allow it in the settings, or send photos.',
    microphoneBlocked:
      'The microphone is not available, so {{name}} cannot hear you.',
    peerCameraBlocked: '{{name}} cannot share a camera.',
    peerMicrophoneBlocked: '{{name}} cannot use a microphone.',
  },
  camera: {
    consentTitle: 'Show the machine',
    consent:
      '{{name}} will see what your camera sees, and can save frames to the ticket.',
    share: 'Share camera',
    stop: 'Stop sharing the camera',
    switch: 'Switch camera',
    waitingTitle: 'No picture yet',
    waiting: 'Ask {{name}} to share the camera.',
  },
  drawing: {
    picture_one: 'Camera picture with {{count}} drawing',
    picture_other: 'Camera picture with {{count}} drawings',
    tool: 'Drawing tool',
    circle: 'Circle',
    arrow: 'Arrow',
    undo: 'Undo',
    clear: 'Clear drawings',
    freeze: 'Freeze the picture',
    unfreeze: 'Back to live video',
    frozen: 'Frozen',
    save: 'Save the frame to the ticket',
    saved: 'Saved',
  },
  captions: {
    empty: 'What is said appears here.',
    notSetUp: 'Captions are not set up on this server.',
    translated: 'Translated, tap for the original',
    original: 'Original ({{language}})',
    untranslated: 'Not translated ({{language}})',
  },
  language: {
    title: 'Language you speak and read',
    change: 'Change language',
    support: {
      full: 'Speech and translation',
      translation: 'Translation only',
      speech: 'Speech only',
      none: 'Not covered',
    },
  },
  translation: {
    translate: 'Translate',
    translated: 'Machine translation ({{language}})',
  },
  chat: {
    title: 'Chat',
    offer: 'Chat with photos',
    close: 'Back to the call',
    hint: 'Messages and photos stay on the ticket.',
  },
  recording: {
    start: 'Record the call',
    stop: 'Stop recording',
    on: 'Recording',
    requested: 'Waiting for {{name}} to allow recording',
    consentTitle: 'Allow recording?',
    consent:
      '{{name}} wants to record sound and video for the ticket. You can stop it at any time.',
    allow: 'Allow',
  },
  outcome: {
    missed: 'No answer',
    declined: 'Call declined',
    hint: 'Write on the ticket and add photos, or call again later.',
  },
  summary: {
    started: 'Started',
    length: 'Length',
    abandoned: 'The connection was lost, and the call ended automatically.',
    frames: 'Saved frames',
    recordings: 'Recordings',
    summary: 'Summary',
    hint: 'What you found and agreed. The customer can read it.',
    transcript: 'Transcript',
    transcriptHint:
      'Correct what was misheard. The history keeps each version.',
    redact: 'Redact summary, transcript and recordings',
  },
  refusals: {
    audioTooLong:
      'This audio is too long to caption. The limit is {{seconds}} seconds.',
    audioUnreadable:
      'Your audio could not be read for captions. The call goes on.',
    speechUnavailable:
      'The caption service is not keeping up. The call goes on.',
    speechNotCovered:
      'Speech in your language cannot be captioned. You can type in the chat.',
    translationUnavailable:
      'Not translated: the translation service is not responding.',
    translationNotCovered:
      'Not translated: this pair of languages is not covered.',
    translationUnchanged: 'Not translated: it may already be in your language.',
    callInProgress: 'This ticket already has a call in progress.',
    callOver: 'This call has ended, or someone else has answered it.',
    callRedacted:
      'The summary, transcript and recordings of this call have been redacted.',
    callLimitReached:
      'Nothing more can be added to this call. Add it to the ticket instead.',
    nobodyToCall: 'There is nobody to call for this ticket.',
    recordingNotAllowed: 'A recording needs the consent of both participants.',
  },
};
