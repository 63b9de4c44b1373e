export default {
  title: 'Service mailbox',
  status: {
    none: 'Connect the mailbox that your customers write to. Their mail becomes tickets, and your replies go out from it.',
    notPolled: 'The first check for new mail comes within a minute.',
    polled: 'Last checked for new mail: {{time}}',
  },
  account: {
    title: 'Account',
    address: 'Service address',
    addressHint: 'Customers write to it, and replies come from it.',
    username: 'User name',
    password: 'Password',
    passwordHint: 'Use an app password if your provider offers one.',
    passwordStored:
      'Leave this empty to keep the saved password. It is never shown.',
  },
  imap: {
    title: 'Incoming mail',
    enabled: 'Fetch mail by IMAP',
    hint: 'New mail is fetched each minute and stays in the inbox.',
    host: 'IMAP server',
    security: 'IMAP encryption',
    port: 'IMAP port',
  },
  smtp: {
    title: 'Outgoing mail',
    host: 'SMTP server',
    security: 'SMTP encryption',
    port: 'SMTP port',
  },
  security: {
    tls: 'SSL/TLS',
    starttls: 'STARTTLS',
  },
  test: {
    run: 'Test the connection',
    passed: 'Connected and signed in.',
  },
  failure: {
    hostNotFound: 'There is no server with this name. Check its spelling.',
    hostNotPublic: 'The server must be reachable on the public internet.',
    connection:
      'The server did not answer, or broke off. Check its name and port.',
    tls: 'No secure connection was possible. Check the encryption setting and the server’s certificate.',
    login: 'The server did not accept the user name and password.',
    senderRejected:
      'The server does not let this account send from the service address.',
  },
  saved: {
    title: 'Mailbox saved',
    message:
      'Add your customers’ addresses under Contacts. Mail from other senders waits in triage.',
  },
  disconnect: {
    label: 'Disconnect',
    title: 'Disconnect the mailbox?',
    message:
      'No more mail is fetched, and contacts get no replies. Tickets stay as they are.',
  },
  intake: {
    title: 'HTTP intake',
    hint: 'For a mail gateway that posts each mail, signed with a key.',
    url: 'Address',
    confirm: 'Continue',
    enable: {
      label: 'Create a key',
      message:
        'Whoever has the key can hand in mail under any sender’s address.',
    },
    rotate: {
      label: 'Replace the key',
      message: 'The present key stops working at once.',
    },
    disable: {
      label: 'Switch off the intake',
      message: 'The key is deleted, and posted mail is refused.',
    },
  },
  original: {
    show: 'Show original mail',
    title: 'Original mail',
    from: 'From',
    to: 'To and Cc',
    subject: 'Subject',
  },
  automatic: 'Automatic reply. It changes no status or deadline.',
  undelivered:
    'Not delivered to {{name}}. Check the address, then write again.',
  problem: {
    noMailbox: {
      label: 'Replies are not mailed',
      message:
        'Replies reach contacts only after an admin has connected the service mailbox.',
    },
    smtpFailing: {
      label: 'Mail is delayed',
      message:
        'The service mailbox cannot send at present. Replies are retried; tell an admin.',
    },
  },
  validation: {
    host: 'Enter only the server’s name, like mail.company.com.',
    port: 'Enter a number from 1 to 65535.',
  },
  refusals: {
    hostNotFound: 'There is no server named {{host}}.',
    hostNotPublic: '{{host}} is not on the public internet.',
    passwordRequired:
      'Enter the password. It is needed again when the server or user name changes.',
  },
};
