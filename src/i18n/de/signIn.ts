import type english from '@i18n/en/signIn';

const strings: typeof english = {
  subtitle:
    'Sie brauchen kein Serialwright-Passwort. Neu hier? Beginnen Sie genauso.',
  or: 'oder',
  kind: {
    email: 'E-Mail-Adresse',
    phone: 'Mobilnummer',
    provider: 'Firmenkonto',
    passkey: 'Passkey',
  },
  use: {
    email: 'Code per E-Mail',
    phone: 'Code per SMS',
    provider: 'Weiter mit {{provider}}',
    passkey: 'Passkey verwenden',
  },
  code: {
    title: {
      email: 'Sie haben Post',
      phone: 'Sie haben eine SMS',
    },
    sentTo: 'Wir haben einen Code an {{address}} gesendet.',
    hint: {
      email:
        '{{digits}} Ziffern, {{minutes}} Minuten gültig. Keine E-Mail? Sehen Sie im Spam-Ordner nach.',
      phone: '{{digits}} Ziffern, {{minutes}} Minuten gültig.',
    },
    sentAgain:
      'Wir haben einen neuen Code gesendet. Verwenden Sie den neuesten.',
    long: 'Es wurden viele Codes angefordert, daher senden wir nur einen pro Stunde. Verwenden Sie den neuesten Code mit {{digits}} Ziffern. Er kann schon früher angekommen sein.',
    tooShort: 'Geben Sie alle {{digits}} Ziffern ein.',
    change: {
      email: 'Adresse ändern',
      phone: 'Nummer ändern',
    },
    confirm: 'Bestätigen',
  },
  signUp: {
    title: 'Adresse bestätigen',
    message:
      'Sie melden sich zum ersten Mal mit {{provider}} an. Bestätigen Sie einmal, wo wir Sie erreichen. Sie haben schon ein Konto? Mit dessen Adresse verbinden Sie beide.',
    skip: 'Konto ohne Adresse anlegen',
  },
  methods: {
    title: 'Anmeldemethoden',
    added: 'Seit {{date}}',
    lastUsed: 'Zuletzt: {{time}}',
    unusable: 'Nicht mehr verfügbar',
  },
  platform: {
    web: 'Im Browser erstellt',
    ios: 'In der iOS-App erstellt',
    android: 'In der Android-App erstellt',
  },
  add: {
    title: 'Methode hinzufügen',
    hint: 'Jede Methode öffnet dasselbe Konto. Mindestens eine bleibt immer bestehen.',
    email: 'E-Mail-Adresse hinzufügen',
    phone: 'Mobilnummer hinzufügen',
    provider: '{{provider}} verbinden',
    passkey: 'Passkey erstellen',
  },
  replace: {
    email: 'E-Mail-Adresse ändern',
    phone: 'Mobilnummer ändern',
  },
  remove: {
    label: 'Entfernen: {{method}}',
    title: 'Diese Methode entfernen?',
    message: {
      email:
        'Sie können sich mit dieser Adresse nicht mehr anmelden und erhalten keine Mitteilungen oder Antworten mehr per E-Mail.',
      phone:
        'Sie können sich mit dieser Nummer nicht mehr anmelden. Die Nummer für Mitteilungen per SMS steht unter „Benachrichtigungen“.',
      provider: 'Sie können sich mit diesem Firmenkonto nicht mehr anmelden.',
      passkey:
        'Sie können sich mit diesem Passkey nicht mehr anmelden. Löschen Sie ihn auch in Ihrem Passwortmanager.',
    },
    action: 'Entfernen',
  },
  devices: {
    title: 'Andere Geräte',
    hint: 'Auch das Entfernen oder Ändern einer Methode meldet sie ab.',
    action: 'Andere Geräte abmelden',
    message:
      'Nur dieses Gerät bleibt angemeldet. Nicht Gesendetes bleibt auf den anderen Geräten erhalten.',
    done: 'Ihre anderen Geräte sind abgemeldet.',
  },
  recovery: {
    action: 'Zugang wiederherstellen',
    message:
      'Für den Fall, dass {{name}} sich nicht mehr anmelden kann. Vergewissern Sie sich zuerst, wer fragt. Der Code ersetzt beim Einlösen die Anmeldemethoden. Die alte Adresse und die anderen Admins werden informiert.',
    create: 'Code erstellen',
    code: 'Zugangscode',
    instructions:
      '{{name}} meldet sich mit einer neuen Adresse oder Nummer an, wählt „Konto wiederherstellen“ und gibt diesen Code ein.',
    warning:
      'Wer diesen Code hat, erhält das Konto. Er gilt einmal und {{hours}} Stunden lang.',
    notice:
      'Dieses Konto wurde am {{time}} mit einem Code von {{name}} wiederhergestellt.',
  },
  reauthentication: {
    title: 'Identität bestätigen',
    reason:
      'Um Methoden hinzuzufügen oder zu entfernen, müssen Sie sich erneut anmelden.',
    choose: 'Verwenden Sie eine Ihrer Methoden.',
    noMethod:
      'Keine Ihrer Methoden funktioniert auf diesem Gerät. Bleiben Sie angemeldet und fragen Sie Ihren Admin.',
    otherMethod: 'Andere Methode',
  },
  refusals: {
    signInMethodOff:
      'Diese Anmeldemethode wird nicht mehr angeboten. Verwenden Sie eine andere.',
    signInFlowExpired:
      'Diese Anmeldung ist abgelaufen oder wurde schon verwendet. Beginnen Sie von vorn.',
    signInNotRecent:
      'Ihre letzte Anmeldung ist zu lange her. Bestätigen Sie Ihre Identität und versuchen Sie es erneut.',
    signInOfOtherAccount: 'Diese Anmeldung gehört zu einem anderen Konto.',
    wrongRecoveryCode:
      'Dieser Zugangscode ist falsch, verbraucht oder abgelaufen. Bitten Sie Ihren Admin um einen neuen.',
    lastSignInMethod:
      'Das ist Ihre letzte nutzbare Methode. Fügen Sie zuerst eine andere hinzu.',
    tooManySignInMethods:
      'Ein Konto hat höchstens {{limit}} Methoden. Entfernen Sie zuerst eine.',
    tooManySignInAttempts:
      'Aus diesem Netz wurden zu viele Anmeldungen begonnen. Versuchen Sie es später erneut.',
    providerRefused:
      'Die Anmeldung mit Ihrem Firmenkonto wurde abgebrochen oder abgelehnt.',
    providerUnavailable: 'Der Anmeldedienst ist gerade nicht erreichbar.',
    passkeyRejected:
      'Dieser Passkey wurde nicht akzeptiert. Vielleicht wurde er aus dem Konto entfernt.',
    passkeyNotUsed:
      'Es wurde kein Passkey verwendet. Sie haben noch keinen? Melden Sie sich anders an und erstellen Sie einen in den Einstellungen.',
    passkeyNotCreated:
      'Es wurde kein Passkey erstellt. Das Gerät braucht eine Bildschirmsperre und einen Passwortmanager.',
    passkeyExists: 'Dieses Gerät hat schon einen Passkey für Ihr Konto.',
  },
};

export default strings;
