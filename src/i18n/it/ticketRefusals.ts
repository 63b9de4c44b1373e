import type english from '@i18n/en/ticketRefusals';

const strings: typeof english = {
  refusals: {
    alreadySent: 'È già stato inviato.',
    wrongStatus: 'Lo stato attuale del ticket non lo consente.',
    tooManySteps:
      'Questo ticket è stato modificato troppe volte. Lo risolva e ne apra uno nuovo.',
    notAnAgent:
      'Un ticket si può assegnare solo a un agente o amministratore attivo.',
    notARequester:
      'Scelga un richiedente che lavori per il cliente di questa macchina.',
    otherCustomer: 'Entrambi devono appartenere allo stesso cliente.',
    sameTicket: 'Scelga un altro ticket.',
    alreadyRated: 'Questa risoluzione è già stata valutata.',
    sourceNotShared:
      'Il cliente non può leggere «{{title}}». Lo citi in una nota interna.',
    tooManyTags: 'Un ticket può avere al massimo {{limit}} tag.',
    tooManyFollowers: 'Un ticket può avere al massimo {{limit}} osservatori.',
    tooManyLinks: 'Un ticket si può collegare al massimo ad altri {{limit}}.',
  },
  validation: {
    emptyMessage: 'Scriva un messaggio o alleghi un file.',
    statusNeedsPublicReply: 'Una nota interna non può cambiare lo stato.',
  },
};

export default strings;
