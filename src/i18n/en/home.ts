export default {
  alerts: 'Alerts',
  account: 'Account',
  seeAll: 'See all',
  figure: {
    open: 'Open tickets',
    atRisk: 'At risk',
    unassigned: 'Unassigned',
    waiting: 'Waiting for you',
  },
  claims_one: '{{count}} machine to confirm',
  claims_other: '{{count}} machines to confirm',
  tickets: {
    title: 'Open tickets',
    none: 'No open tickets',
    hint: 'New ones appear here by deadline.',
  },
  shortcuts: 'Shortcuts',
  shortcut: {
    Tickets: 'Tickets',
    Machines: 'Machines',
    ManualChat: 'Ask the manual',
    Documents: 'Documents',
    Articles: 'Knowledge base',
    Policy: 'Service terms',
    Plans: 'Service plans',
    Invites: 'Invitations',
  },
};
