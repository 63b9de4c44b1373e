export default {
  refusals: {
    alreadySent: 'This has already been sent.',
    wrongStatus: "The ticket's current status does not allow this.",
    tooManySteps:
      'This ticket has been changed too often. Resolve it and open a new one.',
    notAnAgent: 'A ticket can be assigned only to an active agent or admin.',
    notARequester: "Choose a requester who works for this machine's customer.",
    otherCustomer: 'Both must belong to the same customer.',
    sameTicket: 'Choose another ticket.',
    alreadyRated: 'This resolution has already been rated.',
    sourceNotShared:
      'The customer cannot read “{{title}}”. Cite it in an internal note instead.',
    tooManyTags: 'A ticket can have at most {{limit}} tags.',
    tooManyFollowers: 'A ticket can have at most {{limit}} followers.',
    tooManyLinks: 'A ticket can be linked to at most {{limit}} others.',
  },
  validation: {
    emptyMessage: 'Write a message or attach a file.',
    statusNeedsPublicReply: 'An internal note cannot change the status.',
  },
};
