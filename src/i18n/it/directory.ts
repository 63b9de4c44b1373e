import type english from '@i18n/en/directory';

const strings: typeof english = {
  name: 'Nome',
  related: 'Vai a',
  emptyHint: 'Ne aggiunga uno qui o importi le sue macchine.',
  deleteTitle: 'Eliminare {{name}}?',
  deleteMessage:
    'È possibile solo se nulla vi fa riferimento e non si può annullare.',
  model: {
    many: 'Modelli',
    add: 'Nuovo modello',
    edit: 'Rinomina modello',
    delete: 'Elimina modello',
    empty: 'Ancora nessun modello',
  },
  customer: {
    many: 'Clienti',
    add: 'Nuovo cliente',
    edit: 'Modifica cliente',
    delete: 'Elimina cliente',
    empty: 'Ancora nessun cliente',
    erpRef: 'Numero ERP',
    erpRefHint: 'Il codice di questo cliente nel suo ERP o CRM.',
  },
  refusals: {
    nameTaken: 'Il nome {{name}} è già in uso.',
    modelInUse:
      'Macchine (anche archiviate), manuali o altri dati usano ancora questo modello.',
    customerInUse:
      'Questo cliente ha ancora macchine (anche archiviate), persone, ticket o altri dati.',
    deletionDuringImport:
      'È in corso un’importazione. Riprovi quando sarà terminata.',
  },
};

export default strings;
