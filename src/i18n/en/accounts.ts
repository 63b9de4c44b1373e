export default {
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
    signInCode: 'Enter the 6 digits from the mail.',
    inviteCode: 'An invite code has 12 letters and digits.',
  },
};
