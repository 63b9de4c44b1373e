import type english from '@i18n/en/sla';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
