export default {
  title: 'Ask the manual',
  question: 'Question or fault code',
  ask: 'Ask',
  searching: 'Searching the manuals…',
  offline: 'Asking needs a connection. You can still read saved answers.',
  newConversation: 'New conversation',
  openTicket: 'Open a ticket',
  choose: { title: 'Which machine is it about?', model: 'Or a whole model' },
  start: {
    title: 'What do you need to know?',
    message:
      "Ask in your own words or type a fault code. Answers come from this model's manuals and name their page.",
    recorded: "Questions are kept in the machine's history.",
    try: 'Try a question or topic',
  },
  answer: {
    safety: 'Safety notice',
    safetyBelow: 'Read the safety notice below first',
    fromScan: 'From a scanned page',
    context: 'Nearby in the manual',
    pinned: 'Chosen by the service team',
    corrected: 'Searched for “{{used}}” instead of “{{typed}}”.',
    written: 'Written by a language model',
    ownWords: "In the manual's words",
    variants:
      'The value depends on the variant: {{names}}. Check on the plate which one you have.',
    scanned:
      'Text recognition can misread values. Check them on the page itself.',
    sources_one: 'Source',
    sources_other: 'Sources',
    further: 'Other possible matches',
  },
  noAnswer: {
    title: 'No answer was found in the manuals',
    message: 'Try other words, or let the service team take it from here.',
    closest: 'Closest pages, not an answer',
  },
  source: {
    named: '{{title}}, page {{page}}',
    page: 'Page {{page}}',
    printed: 'printed as {{printedPage}}',
    article: 'Article',
    scanned: 'Scanned',
    staffOnly: 'Staff only',
  },
  lapse: {
    askAgain: 'Ask again',
    superseded: {
      title: 'Superseded',
      message:
        'A newer revision has replaced this source. Ask again before you act on it.',
    },
    withdrawn: {
      title: 'Withdrawn',
      message:
        'This source is no longer available. Ask again before you act on it.',
    },
  },
  rating: {
    label: 'Did this help?',
    helpful: 'Helpful',
    unhelpful: 'Not helpful',
    noted:
      'The service team will review this answer. For a reply, open a ticket.',
  },
  saved: {
    title: 'Your conversations',
    questions_one: '{{count}} question',
    questions_other: '{{count}} questions',
    delete: 'Delete “{{title}}”',
    deleteTitle: 'Delete this conversation?',
    deleteMessage:
      "Its answers are deleted for good. Questions in the machine's history or under review by the service team stay there.",
  },
  noManuals: {
    title: 'No manuals for this model yet',
    admin: 'Upload a manual as a PDF. It answers questions once it is indexed.',
    agent: 'Ask an admin to upload one.',
    customer: 'Open a ticket, and the service team will answer your question.',
  },
  barred: {
    title: 'The manuals are not available',
    claimUnconfirmed: {
      title: 'Waiting for confirmation',
      message:
        'You can ask once the manufacturer has confirmed your machine. Until then, open a ticket.',
    },
    notInPlan: {
      title: 'Not in your service plan',
      message:
        "This machine's plan does not include the manuals. Open a ticket to ask your question, or to have them added.",
    },
  },
  ticket: {
    asked: 'Asked the manual: {{question}}',
    askedBefore: 'Asked before that: {{question}}',
    noAnswer: 'No answer was found.',
    read: 'Read: {{pages}}',
    closest: 'Closest pages: {{pages}}',
  },
  passages: {
    title: 'Suggested passages',
    search: 'Search the manuals',
    insert: 'Insert with citation',
    notesOnly:
      'This customer may not read the source, so it goes into internal notes only.',
    none: 'No passage fits',
    tryOthers: 'Search for a part, a symptom or a fault code.',
    offline: 'Searching the manuals needs a connection.',
  },
  refusals: {
    conversationFull:
      'A conversation holds {{limit, number}} questions. Start a new one.',
    passageGone: 'This passage has been replaced or removed. Search again.',
    questionTooVague: 'This question names nothing to recognise it by.',
    articleNotForModel: "Publish the article for this question's model first.",
    tooManyPins: 'This model has no room for more pins. Remove some first.',
    glossaryFull: 'The glossary is full. Remove some terms first.',
  },
  validation: { twoWords: 'Enter at least two different words.' },
};
