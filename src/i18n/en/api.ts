export default {
  title: 'API keys',
  add: 'New API key',
  create: 'Create key',
  empty: 'No API keys yet',
  emptyHint:
    'A key lets a sensor gateway or a business system work with your tickets, machines and readings.',
  allCustomers: 'All customers',
  neverUsed: 'Never used',
  lastUsed: 'Last used {{time}}',
  revokedAt: 'Revoked {{time}}',
  revoke: 'Revoke',
  revokeNamed: 'Revoke {{name}}',
  revokeTitle: 'Revoke {{name}}?',
  revokeMessage:
    'Whatever uses this key stops working at once. This cannot be undone.',
  developers: 'For developers',
  baseUrl: 'Address',
  openApi: 'OpenAPI description',
  scope: {
    readings: { write: 'Send readings', read: 'View readings' },
    tickets: { write: 'Write tickets', read: 'View tickets' },
    machines: { write: 'Edit machines', read: 'View machines' },
    orders: { write: 'Update orders', read: 'View orders' },
    parts: { write: 'Set prices and stock', read: 'View parts' },
    customers: { write: 'Edit customers' },
    fees: { read: 'View plan fees' },
  },
  form: {
    title: 'Key',
    name: 'Name',
    nameHint: 'Tickets and history show it as the author, also to customers.',
    scopes: 'Permissions',
    scopesHint: 'A sensor gateway needs only “Send readings”.',
    customerHint:
      "For a system at a customer's site, choose that customer. The key then sees only their machines and writes as them.",
  },
  token: {
    title: 'Your new key',
    shownOnce:
      'Store this key now. It is shown only once, and anyone who has it can use it.',
    copy: 'Copy key',
    share: 'Copy or share key',
    copied: 'The key is copied.',
  },
  validation: {
    scopeRequired: 'Choose at least one permission.',
    scopeNotForCustomer:
      'A customer’s key can only use readings and tickets, and view machines and orders.',
  },
};
