import type english from '@i18n/en/home';

const strings: typeof english = {};

export default strings;
