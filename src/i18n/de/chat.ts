import type english from '@i18n/en/chat';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
