import type english from '@i18n/en/machines';

const strings: typeof english = { refusals: {}, validation: {} };

export default strings;
