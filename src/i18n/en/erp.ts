export default {
  title: 'ERP and CRM',
  endpoint: 'Endpoint',
  endpointHint: 'New and changed records are sent there as signed webhooks.',
  url: 'Address',
  urlHint: 'A public https address of your ERP, CRM or integration platform.',
  topics: 'What to send',
  topic: {
    order: 'Orders',
    ticket: 'Tickets',
    customer: 'Customers',
  },
  connect: 'Connect',
  save: 'Save changes',
  test: 'Send a test',
  secret: {
    title: 'Signing key',
    hint: 'Your system checks each webhook’s signature with it.',
  },
  rotate: {
    title: 'Replace signing key',
    message:
      'Webhooks are signed with the new key at once. Those that your system refuses are retried.',
  },
  disconnect: {
    title: 'Disconnect',
    message:
      'Nothing more is sent, and the signing key is deleted. API keys keep working.',
  },
  apiKeysHint:
    'With a key, your ERP confirms orders and sets prices, stock and customers.',
  undelivered:
    'The ERP has not accepted every update of this order. An admin can see why in the delivery log.',
  outcome: {
    accepted: 'The endpoint accepted it (HTTP {{statusCode}}).',
    errorStatus: 'The endpoint answered with the error HTTP {{statusCode}}.',
    redirect:
      'The endpoint redirects (HTTP {{statusCode}}). Enter the final address.',
    timeout: 'The endpoint did not answer in time.',
    connection: 'The connection was refused or broke off.',
    tls: 'No secure connection was possible. Check the server’s certificate.',
    hostNotFound: 'The server’s name was not found.',
    hostNotPublic: 'The address is not on the public internet.',
    noEndpoint: 'No endpoint is connected.',
    noSecret: 'The signing key can no longer be read. Replace it.',
  },
  state: {
    pending: 'Waiting',
    delivered: 'Delivered',
    failed: 'Failed',
  },
  event: {
    order: {
      created: 'New order',
      updated: 'Order changed',
    },
    ticket: {
      created: 'New ticket',
      updated: 'Ticket changed',
    },
    customer: {
      created: 'New customer',
      updated: 'Customer changed',
    },
  },
  log: {
    title: 'Delivery log',
    hint: 'What was sent in the last 30 days.',
    empty: 'Nothing sent yet',
    emptyHint:
      'Once an endpoint is connected, each new or changed record is listed here.',
    attempts: 'Attempts: {{attemptCount}}',
    nextAttempt: 'Next: {{time}}',
    resend: 'Send again',
    failedCount: 'Failed and no longer retried: {{failedCount}}',
    resendFailed: 'Send these again',
  },
  validation: {
    invalidEndpoint:
      'Enter an address like https://erp.example.com/hooks, with no user name or password in it.',
    topicRequired: 'Choose at least one.',
  },
  refusals: {
    erpRefConflict:
      'The customer {{name}} already has the ERP number {{erpRef}}.',
    httpsRequired: 'The address must start with https://.',
  },
};
