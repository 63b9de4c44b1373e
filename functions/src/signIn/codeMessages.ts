import type { Language } from '@models/common/Language';
import type { Mail } from '@server/mail/mailer';
import type { Sms } from '@server/sms/smsSender';

export interface CodeMessage {
  challengeId: string;
  to: string;
  code: string;
  minutes: number;
  language: Language;
}

const MAIL_TEXTS: Record<Language, (message: CodeMessage) => Omit<Mail, 'to'>> =
  {
    en: ({ code, minutes }) => ({
      subject: `${code} is your Serialwright sign-in code`,
      text: `Your Serialwright sign-in code is ${code}.\n\nIt works once, for ${minutes} minutes. If you did not ask for it, ignore this mail.\n`,
    }),
    de: ({ code, minutes }) => ({
      subject: `${code} ist Ihr Anmeldecode für Serialwright`,
      text: `Ihr Anmeldecode für Serialwright lautet ${code}.\n\nEr gilt einmal und ${minutes} Minuten lang. Wenn Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail.\n`,
    }),
    es: ({ code, minutes }) => ({
      subject: `${code} es su código de acceso a Serialwright`,
      text: `Su código de acceso a Serialwright es ${code}.\n\nSirve una sola vez, durante ${minutes} minutos. Si no lo ha pedido, ignore este correo.\n`,
    }),
    fr: ({ code, minutes }) => ({
      subject: `${code} est votre code de connexion Serialwright`,
      text: `Votre code de connexion Serialwright est ${code}.\n\nIl est valable une seule fois, pendant ${minutes} minutes. Si vous ne l’avez pas demandé, ignorez cet e-mail.\n`,
    }),
    it: ({ code, minutes }) => ({
      subject: `${code} è il suo codice di accesso a Serialwright`,
      text: `Il suo codice di accesso a Serialwright è ${code}.\n\nVale una sola volta, per ${minutes} minuti. Se non lo ha richiesto, ignori questa e-mail.\n`,
    }),
  };

/** With a short code, each fits one SMS segment even in UCS-2 (70 characters). */
const SMS_TEXTS: Record<Language, (code: string) => string> = {
  en: code => `${code} is your Serialwright sign-in code. Do not share it.`,
  de: code =>
    `${code} ist Ihr Anmeldecode für Serialwright. Nicht weitergeben.`,
  es: code => `${code} es su código de acceso a Serialwright. No lo comparta.`,
  fr: code =>
    `${code} est votre code de connexion Serialwright. Ne le partagez pas.`,
  it: code =>
    `${code} è il suo codice di accesso a Serialwright. Non lo condivida.`,
};

export const composeCodeMail = (message: CodeMessage): Mail => ({
  to: message.to,
  ...MAIL_TEXTS[message.language](message),
});

export const composeCodeSms = ({ to, code, language }: CodeMessage): Sms => ({
  to,
  text: SMS_TEXTS[language](code),
});
