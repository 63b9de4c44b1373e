export default {
  title: 'Notifications',
  intro:
    'Every alert is in your Alerts inbox. While the app is closed, only e-mail and SMS reach you.',
  introWithoutSms:
    'Every alert is in your Alerts inbox. While the app is closed, only e-mail reaches you.',
  introWithoutEmail:
    'Every alert is in your Alerts inbox. Your account has no e-mail address, so nothing is mailed to you.',
  channel: { device: 'Notification', email: 'E-mail', sms: 'SMS' },
  category: {
    urgent: 'Urgent',
    messages: 'Messages',
    tickets: 'Tickets',
    deadlines: 'Deadlines',
    machines: 'Machines',
  },
  categoryHint: {
    urgent:
      'Critical and at-risk tickets and call requests that wait for you. Sent at once.',
    messages: 'New messages on your tickets.',
    tickets: 'Opened, resolved and other changes.',
    deadlines: 'At risk or missed, on tickets that you follow or oversee.',
    machines: 'Registrations, alarms, maintenance and orders.',
  },
  delayHint: 'Alerts that you read in the app within 2 minutes are not mailed.',
  permission: {
    undetermined: 'Allow notifications to see alerts while the app is running.',
    allow: 'Allow notifications',
    denied:
      'Notifications are blocked on this device. Allow them in its settings.',
    openSettings: 'Open settings',
  },
  sms: {
    title: 'Mobile number for SMS',
    none: 'Add a number to get alerts by SMS.',
    verified: 'Verified',
    add: 'Add number',
    change: 'Change number',
    remove: 'Remove number',
    phone: 'Mobile number',
    sendCode: 'Send code',
    codeSent: 'We sent a code to {{phone}}.',
    code: 'Code from the SMS',
    wrongCode: 'This code is wrong. Check the SMS and try again.',
    verify: 'Verify',
    restart: 'Get a new code',
  },
  escalation: {
    callRequested: 'Call requested',
    critical: 'Critical',
    atRisk: 'Deadline at risk',
    level: {
      assignee: 'Assignee alerted',
      onCall: 'On-call alerted',
      admins: 'Admins alerted',
    },
    acknowledge: 'Acknowledge',
  },
  refusals: {
    smsUnavailable: 'SMS is not set up on this server.',
    smsNotSent: 'The SMS could not be sent. Try again later.',
    notMobileNumber: 'This is not a mobile number.',
    smsCountryBlocked: 'This server does not send SMS to that country.',
    tooManySmsCodes: 'Too many codes were requested. Try again later.',
    smsCodeExpired: 'This code no longer works. Get a new one.',
  },
};
