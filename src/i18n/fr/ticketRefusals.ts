import type english from '@i18n/en/ticketRefusals';

const strings: typeof english = {
  refusals: {
    alreadySent: 'Cet élément a déjà été envoyé.',
    wrongStatus: 'Le statut actuel du ticket ne le permet pas.',
    tooManySteps:
      'Ce ticket a été modifié trop souvent. Résolvez-le et ouvrez-en un autre.',
    notAnAgent:
      'Un ticket ne peut être attribué qu’à un agent ou un administrateur actif.',
    notARequester:
      'Choisissez un demandeur qui travaille chez le client de cette machine.',
    otherCustomer: 'Les deux doivent appartenir au même client.',
    sameTicket: 'Choisissez un autre ticket.',
    alreadyRated: 'Cette résolution a déjà été évaluée.',
    sourceNotShared:
      'Le client ne peut pas lire «\u00a0{{title}}\u00a0». Citez-le plutôt dans une note interne.',
    tooManyTags: 'Un ticket peut avoir au plus {{limit}} mots-clés.',
    tooManyFollowers: 'Un ticket peut avoir au plus {{limit}} abonnés.',
    tooManyLinks: 'Un ticket peut être lié à {{limit}} autres au plus.',
  },
  validation: {
    emptyMessage: 'Écrivez un message ou joignez un fichier.',
    statusNeedsPublicReply: 'Une note interne ne peut pas changer le statut.',
  },
};

export default strings;
