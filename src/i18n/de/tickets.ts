import type english from '@i18n/en/tickets';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
