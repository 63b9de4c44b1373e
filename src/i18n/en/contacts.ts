export default {
  title: 'Contacts',
  new: 'New contact',
  edit: 'Edit contact',
  search: 'Search contacts',
  usesApp: 'Uses the app',
  noAddress: 'No e-mail address',
  empty: {
    title: 'No contacts yet',
    message:
      'Add the people who phone or write instead of using the app. Their mail then becomes a ticket on their machine.',
  },
  noMatch: {
    title: 'No contact found',
    message: 'Try the first letters of the name.',
  },
  form: {
    name: 'Name',
    email: 'E-mail address',
    emailHint: 'Replies to their tickets are sent here.',
    phone: 'Phone',
    language: 'Language of mails',
  },
  deletion: {
    label: 'Delete {{name}}',
    title: 'Delete {{name}}?',
    message:
      'They get no more mail, and their mail waits in triage. Their name stays on earlier tickets.',
  },
  noPeople: 'This customer has no users or contacts yet.',
  recipients: { title: 'Who gets replies' },
  cc: {
    label: 'Copies',
    hint: 'They get each public reply by e-mail.',
    count: '+ {{count}} in copy',
    proposalCount: '{{count}} to approve',
    proposed:
      '{{address}} was on a mail about this ticket, and gets no replies until you approve.',
    approve: 'Approve',
    decline: 'Decline',
  },
  refusals: {
    addressTaken:
      '{{address}} already belongs to another user or contact in your organisation.',
    tooManyCc: 'A ticket can have at most {{limit}} people in copy.',
  },
};
