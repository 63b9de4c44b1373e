import type english from '@i18n/en/people';

const strings: typeof english = {
  title: 'Personen',
  person: 'Person',
  search: 'Name oder E-Mail',
  invite: 'Personen einladen',
  deactivated: 'Deaktiviert',
  group: {
    staff: 'Team',
    customers: 'Kunden',
    deactivated: 'Deaktiviert',
  },
  empty: {
    title: 'Niemand gefunden',
    staff: 'Laden Sie Ihr Team ein.',
    customers: 'Personen erscheinen hier, sobald sie eine Einladung annehmen.',
    deactivated: 'Hier stehen Personen, deren Zugang Sie beendet haben.',
    search: 'Geben Sie Name oder Adresse vom ersten Buchstaben an ein.',
  },
  role: {
    action: 'Rolle ändern',
    title: 'Rolle von {{name}} ändern?',
  },
  deactivate: {
    action: 'Deaktivieren',
    title: '{{name}} deaktivieren?',
    message:
      'Zugang, Mitteilungen und E-Mails enden sofort. Was die Person geschrieben hat, bleibt.',
  },
  reactivate: {
    action: 'Reaktivieren',
    title: '{{name}} reaktivieren?',
    message: 'Der Zugang gilt sofort wieder, mit derselben Rolle.',
  },
  consequence: {
    self: 'Das ist Ihr eigenes Konto: Nur ein anderer Admin kann das rückgängig machen.',
    staff:
      'Offene Tickets und Arbeitsaufträge werden freigegeben, Bereitschaftsdienste entfallen.',
    admin:
      'Einladungen dieses Admins verfallen, und von ihm erstellte API-Schlüssel werden widerrufen. Geben Sie angebundenen Systemen zuerst neue Schlüssel.',
  },
  mail: {
    addresses: 'E-Mail-Adressen',
    addressesHint:
      'Bis zu {{limit}}, jede mit eigenem Code. Leer lassen, um selbst einen Code weiterzugeben.',
    language: 'Sprache der E-Mail',
    send: 'Einladungen senden',
    sent_one: '{{count}} Einladung ist unterwegs.',
    sent_other: '{{count}} Einladungen sind unterwegs.',
    skipped:
      'Schon unter Personen geführt, daher nicht eingeladen: {{addresses}}',
  },
  refusals: {
    lastAdmin:
      'Eine Organisation braucht einen Admin. Machen Sie zuerst jemand anderen zum Admin, oder löschen Sie die Organisation unter Datenschutz.',
    inviteMailUnavailable:
      'Dieser Server kann keine E-Mails senden. Lassen Sie die Adressen leer und geben Sie einen Code weiter.',
    tooManyInvites:
      'Das überschreitet das Tageslimit für Einladungen, daher wurde keine gesendet. Fahren Sie morgen fort oder geben Sie Codes weiter.',
    tooManyInvitesTo:
      '{{address}} wurde heute zu oft eingeladen. Entfernen Sie die Adresse, um die übrigen zu senden.',
  },
  validation: {
    addressList:
      'Geben Sie Adressen wie name@firma.de ein, getrennt durch Kommas oder Zeilen.',
  },
};

export default strings;
