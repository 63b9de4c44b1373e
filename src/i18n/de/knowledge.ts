import type english from '@i18n/en/knowledge';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
