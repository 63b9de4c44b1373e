import type english from '@i18n/en/documents';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
