import type english from '@i18n/en/settings';

const strings: typeof english = {
  title: 'Impostazioni',
  group: {
    account: 'Il suo account',
    organization: 'Organizzazione',
    service: 'Assistenza',
    connections: 'Collegamenti',
    data: 'Dati',
  },
  language: 'Lingua',
  changeName: 'Cambia nome',
  nameHint: 'Gli altri lo vedono nei suoi ticket e messaggi.',
  organizationNameHint: 'I clienti lo vedono nell’app e nelle sue e-mail.',
  timeZone: 'Fuso orario',
  timeZoneHint:
    'La manutenzione in scadenza viene segnalata alle 06:00 di questo fuso orario.',
  version: 'Versione {{version}}',
  modules: {
    title: 'Moduli',
    heading: 'Che cosa utilizza',
    alwaysOn: 'Macchine, ticket e cronologia sono sempre attivi.',
    hint: {
      manuals: 'PDF per modello e risposte con le fonti',
      knowledge: 'Articoli scritti dalla sua assistenza',
      maintenance: 'Piani, scadenze e ordini di lavoro',
      decisionMaps: 'Ricerca guasti passo passo',
      parts: 'Catalogo, scorte e ordini',
      iot: 'Se disattivato, le letture in arrivo sono rifiutate',
      onCall: 'Turni e un numero per i clienti',
      academy: 'Corsi, quiz e attestati',
      remoteSupport: 'Video in diretta con annotazioni e sottotitoli',
    },
    disable: 'Disattiva',
    disableTitle: 'Disattivare «{{module}}»?',
    disableMessage:
      'Scompare subito per personale e clienti, anche se incluso in un piano di assistenza. I dati restano e tornano quando lo riattiva.',
  },
};

export default strings;
