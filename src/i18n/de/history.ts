import type english from '@i18n/en/history';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
