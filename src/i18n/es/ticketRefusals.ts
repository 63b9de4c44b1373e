import type english from '@i18n/en/ticketRefusals';

const strings: typeof english = {
  refusals: {
    alreadySent: 'Ya se ha enviado.',
    wrongStatus: 'El estado actual del ticket no lo permite.',
    tooManySteps:
      'Este ticket se ha modificado demasiadas veces. Resuélvalo y abra uno nuevo.',
    notAnAgent:
      'Un ticket solo se puede asignar a un agente o administrador activo.',
    notARequester:
      'Elija un solicitante que trabaje para el cliente de esta máquina.',
    otherCustomer: 'Ambos deben pertenecer al mismo cliente.',
    sameTicket: 'Elija otro ticket.',
    alreadyRated: 'Esta resolución ya se ha valorado.',
    sourceNotShared:
      'El cliente no puede leer «{{title}}». Cítelo en una nota interna.',
    tooManyTags: 'Un ticket admite como máximo {{limit}} etiquetas.',
    tooManyFollowers: 'Un ticket admite como máximo {{limit}} seguidores.',
    tooManyLinks: 'Un ticket se puede vincular como máximo a otros {{limit}}.',
  },
  validation: {
    emptyMessage: 'Escriba un mensaje o adjunte un archivo.',
    statusNeedsPublicReply: 'Una nota interna no puede cambiar el estado.',
  },
};

export default strings;
