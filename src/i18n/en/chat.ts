export default {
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
