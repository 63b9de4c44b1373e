import type english from '@i18n/en/thread';

const strings: typeof english = {};

export default strings;
