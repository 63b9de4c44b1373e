export default {
  back: 'Back',
  done: 'Done',
  search: 'Search',
  clearSearch: 'Clear search',
  clearField: 'Clear {{label}}',
  choose: 'Choose',
  loading: 'Loading…',
  showMore: 'Show more',
  tagline: 'Every machine, one history',
  noMatches: 'Nothing matches. Try other words.',
  noChoices: 'There is nothing to choose yet.',
  moreChoices: '{{hidden, number}} more. Search to narrow the list.',
  error: {
    title: 'That did not work',
    loadTitle: 'Could not load this',
    message: 'Nothing is lost. Try again in a moment.',
    stale: 'This list could not be updated.',
  },
  offline: {
    title: 'You are offline',
    message:
      'This is not saved on your device yet. It will load when you are back online.',
    more: 'More will load when you are back online.',
  },
  reconnecting: {
    title: 'Reconnecting…',
    retry: 'Retry now',
  },
};
