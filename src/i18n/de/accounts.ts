import type english from '@i18n/en/accounts';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
