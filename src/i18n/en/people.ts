export default {
  title: 'People',
  person: 'Person',
  search: 'Name or e-mail address',
  invite: 'Invite people',
  deactivated: 'Deactivated',
  group: {
    staff: 'Team',
    customers: 'Customers',
    deactivated: 'Deactivated',
  },
  empty: {
    title: 'Nobody here',
    staff: 'Invite your colleagues.',
    customers: 'People appear here once they accept an invitation.',
    deactivated: 'People whose access you end are listed here.',
    search: 'Type the name or address from its first letter.',
  },
  role: {
    action: 'Change role',
    title: 'Change the role of {{name}}?',
  },
  deactivate: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message:
      'Access, alerts and mail end at once. What this person wrote stays.',
  },
  reactivate: {
    action: 'Reactivate',
    title: 'Reactivate {{name}}?',
    message: 'Access returns at once, with the same role.',
  },
  consequence: {
    self: 'This is your own account: only another admin can undo this.',
    staff:
      'Open tickets and work orders become unassigned, and on-call shifts are removed.',
    admin:
      'This admin’s invitations end, and the API keys that they created are revoked. Give connected systems new keys first.',
  },
  mail: {
    addresses: 'E-mail addresses',
    addressesHint:
      'Up to {{limit}}, each with its own code. Leave it empty to pass on a code yourself.',
    language: 'Language of the mail',
    send: 'Send invitations',
    sent_one: '{{count}} invitation is on its way.',
    sent_other: '{{count}} invitations are on their way.',
    skipped: 'Already listed under People, so not invited: {{addresses}}',
  },
  refusals: {
    lastAdmin:
      'An organisation needs an admin. Make someone else admin first, or delete the organisation under Privacy.',
    inviteMailUnavailable:
      'This server cannot send mail. Leave the addresses empty and pass on a code.',
    tooManyInvites:
      'This exceeds today’s limit of invitation mails, so none was sent. Continue tomorrow, or pass on codes.',
    tooManyInvitesTo:
      '{{address}} has been invited too often today. Remove it to send the others.',
  },
  validation: {
    addressList:
      'Enter addresses like name@company.com, separated by commas or lines.',
  },
};
