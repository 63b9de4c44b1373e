import type english from '@i18n/en/alerts';

const strings: typeof english = {};

export default strings;
