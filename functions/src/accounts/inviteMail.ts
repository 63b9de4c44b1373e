import {
  formatInviteCode,
  formatInviteLink,
  INVITE_DAYS,
} from '@models/accounts/Invite';
import type { Language } from '@models/common/Language';
import type { Mail } from '@server/mail/mailer';

interface InviteDetails {
  sender: string;
  link: string;
  code: string;
}

const WORDING: Record<Language, (details: InviteDetails) => Omit<Mail, 'to'>> =
  {
    en: ({ sender, link, code }) => ({
      subject: 'Your invitation to Serialwright',
      text: `“${sender}” invites you to its service portal on Serialwright.\n\nOpen this link and sign in:\n${link}\n\nOr enter this invite code in the app: ${code}\n\nIt works once, for ${INVITE_DAYS} days. If you do not know this company, ignore this mail.\n`,
    }),
    de: ({ sender, link, code }) => ({
      subject: 'Ihre Einladung zu Serialwright',
      text: `„${sender}“ lädt Sie in das Serviceportal auf Serialwright ein.\n\nÖffnen Sie diesen Link und melden Sie sich an:\n${link}\n\nOder geben Sie in der App diesen Einladungscode ein: ${code}\n\nEr gilt einmal und ${INVITE_DAYS} Tage lang. Wenn Sie diese Firma nicht kennen, ignorieren Sie diese E-Mail.\n`,
    }),
    es: ({ sender, link, code }) => ({
      subject: 'Su invitación a Serialwright',
      text: `«${sender}» le invita a su portal de servicio en Serialwright.\n\nAbra este enlace e inicie sesión:\n${link}\n\nO introduzca este código de invitación en la aplicación: ${code}\n\nSirve una sola vez, durante ${INVITE_DAYS} días. Si no conoce esta empresa, ignore este correo.\n`,
    }),
    fr: ({ sender, link, code }) => ({
      subject: 'Votre invitation à Serialwright',
      text: `«\u00a0${sender}\u00a0» vous invite sur son portail de service Serialwright.\n\nOuvrez ce lien et connectez-vous\u00a0:\n${link}\n\nOu saisissez ce code d’invitation dans l’application\u00a0: ${code}\n\nIl est valable une fois, pendant ${INVITE_DAYS} jours. Si vous ne connaissez pas cette entreprise, ignorez cet e-mail.\n`,
    }),
    it: ({ sender, link, code }) => ({
      subject: 'Il suo invito a Serialwright',
      text: `«${sender}» la invita al proprio portale di assistenza su Serialwright.\n\nApra questo link e acceda:\n${link}\n\nOppure inserisca questo codice di invito nell’app: ${code}\n\nVale una sola volta, per ${INVITE_DAYS} giorni. Se non conosce questa azienda, ignori questa e-mail.\n`,
    }),
  };

const SENDER_LENGTH = 50;

/** Anyone can name an organisation, so its name must not carry a link, address or phone number to strangers. */
export function sanitizeSenderName(name: string): string {
  const digitCount = name.match(/\p{N}/gu)?.length ?? 0;
  const word = digitCount > 4 ? /[\p{L}\p{M}&-]+/gu : /[\p{L}\p{M}\p{N}&-]+/gu;
  const characters = [...(name.match(word) ?? []).join(' ')];
  return characters.slice(0, SENDER_LENGTH).join('');
}

export const composeInviteMail = (
  to: string,
  code: string,
  options: { language: Language; organizationName: string; appUrl: string },
): Mail => ({
  to,
  ...WORDING[options.language]({
    sender: sanitizeSenderName(options.organizationName),
    link: formatInviteLink(options.appUrl, code),
    code: formatInviteCode(code),
  }),
});
