import type english from '@i18n/en/ui';

const strings: typeof english = {};

export default strings;
