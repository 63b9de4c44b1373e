import ticketRefusals from './ticketRefusals';

export default { ...ticketRefusals };
