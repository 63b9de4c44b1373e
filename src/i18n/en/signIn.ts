export default {
  subtitle: 'You need no Serialwright password. New here? Start the same way.',
  or: 'or',
  kind: {
    email: 'E-mail address',
    phone: 'Mobile number',
    provider: 'Company account',
    passkey: 'Passkey',
  },
  use: {
    email: 'Get a code by e-mail',
    phone: 'Get a code by SMS',
    provider: 'Continue with {{provider}}',
    passkey: 'Use a passkey',
  },
  code: {
    title: {
      email: 'Check your mail',
      phone: 'Check your messages',
    },
    sentTo: 'We sent a code to {{address}}.',
    hint: {
      email:
        '{{digits}} digits, valid for {{minutes}} minutes. No mail? Look in your spam folder.',
      phone: '{{digits}} digits, valid for {{minutes}} minutes.',
    },
    sentAgain: 'We sent a new code. Use the latest one.',
    long: 'Many codes were requested, so we send only one an hour. Use the latest code with {{digits}} digits, which may have arrived earlier.',
    tooShort: 'Enter all {{digits}} digits.',
    change: {
      email: 'Change address',
      phone: 'Change number',
    },
    confirm: 'Confirm',
  },
  signUp: {
    title: 'Confirm your address',
    message:
      'This is your first sign-in with {{provider}}. Confirm once where we can reach you. Already have an account? Use its address to connect the two.',
    skip: 'Create an account without an address',
  },
  methods: {
    title: 'Sign-in methods',
    added: 'Added {{date}}',
    lastUsed: 'Last used {{time}}',
    unusable: 'No longer offered',
  },
  platform: {
    web: 'Created in a browser',
    ios: 'Created in the iOS app',
    android: 'Created in the Android app',
  },
  add: {
    title: 'Add a method',
    hint: 'Every method opens this same account. At least one always stays.',
    email: 'Add e-mail address',
    phone: 'Add mobile number',
    provider: 'Connect {{provider}}',
    passkey: 'Create a passkey',
  },
  replace: {
    email: 'Change e-mail address',
    phone: 'Change mobile number',
  },
  remove: {
    label: 'Remove: {{method}}',
    title: 'Remove this method?',
    message: {
      email:
        'You can no longer sign in with this address, and get no more alerts or replies by mail.',
      phone:
        'You can no longer sign in with this number. The number for SMS alerts is set under Notifications.',
      provider: 'You can no longer sign in with this company account.',
      passkey:
        'You can no longer sign in with this passkey. Delete it in your password manager too.',
    },
    action: 'Remove',
  },
  devices: {
    title: 'Other devices',
    hint: 'Removing or changing a method signs them out too.',
    action: 'Sign out other devices',
    message:
      'Only this device stays signed in. Anything unsent on the others is kept there.',
    done: 'Your other devices are signed out.',
  },
  recovery: {
    action: 'Restore access',
    message:
      'Use this if {{name}} can no longer sign in, and first make sure who is asking. Using the code replaces their sign-in methods. Their old address and the other admins are told.',
    create: 'Create code',
    code: 'Recovery code',
    instructions:
      '{{name}} signs in with a new address or number, chooses “Recover my account” and enters this code.',
    warning:
      'Whoever has this code gets the account. It works once, for {{hours}} hours.',
    notice:
      'This account was recovered on {{time}}, with a code from {{name}}.',
  },
  reauthentication: {
    title: 'Confirm that it is you',
    reason: 'Adding or removing a method needs a fresh sign-in.',
    choose: 'Use one of your methods.',
    noMethod:
      'None of your methods works on this device. Stay signed in, and ask your admin.',
    otherMethod: 'Other method',
  },
  refusals: {
    signInMethodOff:
      'This sign-in method is not offered any more. Use another one.',
    signInFlowExpired:
      'This sign-in has expired or was already used. Start again.',
    signInNotRecent:
      'Your last sign-in is too long ago. Confirm that it is you, then try again.',
    signInOfOtherAccount: 'This sign-in belongs to a different account.',
    wrongRecoveryCode:
      'That recovery code is wrong, used or expired. Ask your admin for a new one.',
    lastSignInMethod:
      'This is your last working method. Add another one first.',
    tooManySignInMethods:
      'An account has at most {{limit}} methods. Remove one first.',
    tooManySignInAttempts:
      'Too many sign-ins were started from this network. Try again later.',
    providerRefused:
      'The sign-in with your company account was cancelled or refused.',
    providerUnavailable: 'The sign-in service cannot be reached right now.',
    passkeyRejected:
      'This passkey was not accepted. It may have been removed from the account.',
    passkeyNotUsed:
      'No passkey was used. Have none yet? Sign in another way and create one under Settings.',
    passkeyNotCreated:
      'No passkey was created. This device needs a screen lock and a password manager.',
    passkeyExists: 'This device already has a passkey for your account.',
  },
};
