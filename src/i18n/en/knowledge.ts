export default {
  title: 'Knowledge base',
  writeArticle: 'Write an article',
  allModels: 'All models',
  state: {
    draft: 'Draft',
    edited: 'Unpublished changes',
    published: 'Published',
  },
  list: {
    search: 'Search articles',
    filter: { all: 'All', drafts: 'Drafts', published: 'Published' },
    empty: 'No articles yet',
    emptyForStaff:
      'Write down what solved a problem. Published articles also answer questions in the manual chat.',
    emptyForCustomer:
      'Articles that the service team publishes for your machines appear here.',
    noMatch: 'No article matches',
    noMatchHint: 'Try fewer words, a part name or a fault code.',
    noMatchForFilter: 'Choose another filter or model.',
    offline: 'Only articles opened on this device are listed.',
    truncated:
      'These are the first {{limit, number}} articles. Search to find the others.',
    unavailable: 'The knowledge base is not available',
  },
  article: {
    title: 'Article',
    unavailable: 'This article is not available',
    publishedOn: 'Published {{date}}',
    editedBy: 'Edited {{date}} by {{name}}',
    cached: 'This copy was saved on your device. It may be out of date.',
    cited: 'Cited in the answer',
    draftHint: 'Only staff see this draft, and it answers no questions yet.',
    editedHint: 'Readers see the version below until you publish the changes.',
    continueEditing: 'Continue editing',
    openTicket: 'Open the original ticket',
    unpublish: 'Unpublish',
    unpublishTitle: 'Unpublish this article?',
    unpublishMessage:
      'It leaves customers’ search and all answers at once, and stays here as a draft.',
    delete: 'Delete article',
    deleteTitle: 'Delete this article?',
    deleteMessage: 'It is deleted for good and answers no more questions.',
  },
  editor: {
    newTitle: 'New article',
    editTitle: 'Edit article',
    title: 'Title',
    titlePlaceholder: 'The problem or task',
    body: 'Text',
    bodyHint:
      'Start a line with # for a heading, 1. for a step, - for a list item or Warning: for a safety notice.',
    preview: 'Preview',
    publish: 'Publish',
    saveDraft: 'Save draft',
    fromTicketTitle: 'Check before you publish',
    fromTicket:
      'Internal notes are left out, and the names and contact details that were recognised are replaced, as in [name]. Look for any that remain.',
    forQuestion: 'Once published, it answers this question',
    restriction:
      'Removing a model or choosing “Staff only” takes effect as soon as you save, even as a draft.',
    deleted:
      'A colleague has deleted this article. Saving keeps your text as a new one.',
    invalid: 'Nothing was saved. Check the marked fields above.',
  },
  review: {
    title: 'Questions to review',
    state: { open: 'Open', settled: 'Answered', dismissed: 'Dismissed' },
    unanswered: '{{count}} without an answer',
    unhelpful: '{{count}} not helpful',
    lastAsked: 'Last asked {{date}}',
    empty: {
      open: {
        title: 'Nothing to review',
        message:
          'Questions that the manual chat could not answer, or whose answer did not help, appear here.',
      },
      settled: {
        title: 'None answered yet',
        message:
          'Choose an open question, then pin a passage or write an article.',
      },
      dismissed: {
        title: 'None dismissed',
        message: 'Dismiss an open question if it needs no answer.',
      },
    },
  },
  group: {
    title: 'Question',
    askCount_one: 'Asked once',
    askCount_other: 'Asked {{count}} times',
    actions: 'Answer it for next time',
    replaceActions: 'Change the answer',
    pinPassage: 'Pin a passage',
    pinPassageHint: 'The answer is already in a manual.',
    writeArticleHint: 'The answer is not written down yet.',
    pinArticle: 'Pin an article',
    pinArticleHint: 'A published article covers it.',
    addTerm: 'Add to the glossary',
    addTermHint: 'The manual uses another word.',
    termSaved:
      'Added to the glossary. Try the question again, and dismiss it if it is now answered.',
    givenAnswer: 'The answer was: {{quote}}',
    examples: 'Latest questions',
    shortfall: { unanswered: 'No answer', unhelpful: 'Not helpful' },
    dismiss: 'Dismiss',
    reopen: 'Reopen',
  },
  pins: {
    title: 'Pinned answers',
    current: 'Pinned answer',
    pinPassage: 'Pin this passage',
    pinArticle: 'Pin this article',
    staffOnlyHint: 'Customers will not get this answer.',
    withdrawnHint:
      'Its source was replaced or removed, so it no longer answers.',
    openGroup: 'Open the question',
    remove: 'Remove pin',
    removeTitle: 'Remove this pin?',
    removeMessage:
      'Similar questions are then searched for in the manuals as usual.',
    empty: 'Nothing pinned yet',
    emptyHint:
      'Choose a question to review, and pin the passage that answers it.',
    noArticle: 'No published article matches',
    noArticleHint: 'Try other words, or write an article for this model.',
  },
  glossary: {
    title: 'Glossary',
    add: 'Add words',
    edit: 'Edit words',
    words: 'Words for the same thing',
    wordsHint:
      'Separate them with commas, and include the word that the manual uses.',
    wordsPlaceholder: 'slide, ram',
    empty: 'No words yet',
    emptyHint:
      'Add what your people and customers call things, so that the manual chat understands them.',
    delete: 'Delete “{{word}}”',
    deleteTitle: 'Delete “{{word}}”?',
    deleteMessage:
      'The manual chat will no longer treat these words as the same.',
  },
  refusals: {
    ticketNotResolved: 'Resolve the ticket before writing an article from it.',
  },
  validation: {
    articleBodyRequired: 'Write the text before you publish.',
    articleModelRequired: 'Choose at least one model before you publish.',
  },
};
