import type english from '@i18n/en/accounts';

const strings: typeof english = {
  refusals: {
    wrongSignInCode:
      'Der Code ist falsch oder abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.',
    tooManySignInCodes:
      'Es wurden zu viele Codes angefordert. Versuchen Sie es später erneut.',
    mailUnavailable:
      'Die E-Mail konnte nicht gesendet werden. Prüfen Sie die Adresse und versuchen Sie es erneut.',
    wrongInviteCode:
      'Der Einladungscode ist falsch, verbraucht oder abgelaufen. Bitten Sie Ihren Admin um einen neuen.',
  },
  validation: {
    signInCode: 'Geben Sie die 6 Ziffern aus der E-Mail ein.',
    inviteCode: 'Ein Einladungscode hat 12 Buchstaben und Ziffern.',
  },
};

export default strings;
