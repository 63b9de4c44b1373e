import type english from '@i18n/en/media';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
