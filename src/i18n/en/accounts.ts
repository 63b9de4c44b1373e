export default {
  email: 'E-mail address',
  yourName: 'Your name',
  inviteCode: 'Invite code',
  role: 'Role',
  signedInAs: 'Signed in as {{email}}',
  signIn: {
    title: 'Sign in',
    emailExample: 'name@company.com',
    sendCode: 'Send code',
    expired:
      'Your sign-in has expired. Anything unsent is kept, and goes out once you sign in again.',
  },
  code: {
    label: 'Sign-in code',
    sendAgain: 'Send again',
  },
  welcome: {
    title: 'Get started',
    organizationName: 'Company name',
    join: {
      label: 'Join an organisation',
      detail: 'I have an invite code',
      action: 'Join',
    },
    recover: {
      label: 'Recover my account',
      detail: 'I lost my old sign-in',
      action: 'Recover account',
    },
    create: {
      label: 'Create an organisation',
      detail: 'We make machines',
      action: 'Create organisation',
    },
  },
  awaiting: {
    offline: {
      title: 'You are offline',
      message:
        'Your account is not saved on this device yet. It opens as soon as you are back online.',
    },
    error: {
      title: 'Could not open your account',
      message: 'Try again. If that does not help, sign out and sign in again.',
    },
  },
  deactivated: {
    title: 'Account deactivated',
    message:
      'This account no longer has access. Ask your admin to restore it, or sign out to use another account.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message:
      'Machines, tickets and manuals saved for offline use are removed from this device.',
    kept_one:
      '{{count}} unsent item is kept on this device, and goes out when you sign in here again.',
    kept_other:
      '{{count}} unsent items are kept on this device, and go out when you sign in here again.',
    lost_one: '{{count}} unsent item and your drafts will be deleted for good.',
    lost_other:
      '{{count}} unsent items and your drafts will be deleted for good.',
    discard: 'Discard what is unsent',
  },
  invites: {
    title: 'Invitations',
    new: 'Invite someone',
    terms: 'A code admits one person within {{days}} days.',
    powers: {
      customer: 'Sees only their own company’s machines, manuals and tickets.',
      agent: 'Sees all machines and works on all tickets.',
      admin:
        'Can do everything, including inviting people and setting service terms.',
    },
    create: 'Create invite code',
    open: 'Open invitations',
    none: 'No open invitations',
    noneHint:
      'Create a code above and pass it on. It is listed here until it is used.',
    validUntil: 'Valid until {{time}}',
    share: 'Share invitation',
    copy: 'Copy invitation',
    copied: 'Copied. Paste it into a mail or chat.',
    message:
      '{{organization}} invites you to Serialwright. Sign in, then enter this invite code:\n\n{{code}}\n\nIt works once, until {{time}}.',
    revoke: 'Revoke',
    revokeCode: 'Revoke {{code}}',
    revokeTitle: 'Revoke this invitation?',
    revokeMessage: '{{code}} will stop working.',
  },
  refusals: {
    wrongSignInCode:
      'That code is wrong or has expired. Check it, or ask for a new one.',
    tooManySignInCodes: 'Too many codes were asked for. Try again later.',
    mailUnavailable:
      'The mail could not be sent. Check the address and try again.',
    wrongInviteCode:
      'That invite code is wrong, used or expired. Ask your admin for a new one.',
  },
  validation: {
    signInCode: 'Enter the 6 digits of the code.',
    inviteCode: 'An invite code has 12 letters and digits.',
  },
};
