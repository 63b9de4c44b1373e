import { SIGN_IN_CODE } from '@models/accounts/AccountOperations';
import type { Language } from '@models/common/Language';
import type { Mail } from '@server/mail/mailer';

const { minutes } = SIGN_IN_CODE;

const WORDING: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: code => ({
    subject: `${code} is your Serialwright sign-in code`,
    text: `Your Serialwright sign-in code is ${code}.\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.\n`,
  }),
  de: code => ({
    subject: `${code} ist Ihr Anmeldecode für Serialwright`,
    text: `Ihr Anmeldecode für Serialwright lautet ${code}.\n\nEr gilt einmal und ${minutes} Minuten lang. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.\n`,
  }),
};

export const signInMail = (
  to: string,
  code: string,
  language: Language,
): Mail => ({ to, ...WORDING[language](code) });
