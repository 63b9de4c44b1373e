import type english from '@i18n/en/tickets';
import ticketRefusals from './ticketRefusals';

const strings: typeof english = { ...ticketRefusals };

export default strings;
