import { type Language, supportedLanguage } from '@models/common/Language';
import type { Mail } from '@server/mail/mailer';

const MAILS: Record<Language, Omit<Mail, 'to'>> = {
  en: {
    subject: 'Your Serialwright sign-in was replaced',
    text: 'An admin of your organisation created a recovery code for your Serialwright account, and it has now been used. This address no longer signs you in, and your devices were signed out.\n\nIf you did not ask for this, tell the organisation at once. Your page under People shows its admins who created the code.\n',
  },
  de: {
    subject: 'Ihre Anmeldung bei Serialwright wurde ersetzt',
    text: 'Ein Admin Ihrer Organisation hat einen Zugangscode für Ihr Serialwright-Konto erstellt, und dieser wurde nun verwendet. Mit dieser Adresse können Sie sich nicht mehr anmelden, und Ihre Geräte wurden abgemeldet.\n\nWenn Sie nicht darum gebeten haben, informieren Sie sofort die Organisation. Deren Admins sehen auf Ihrer Seite, wer den Code erstellt hat.\n',
  },
  es: {
    subject: 'Se ha sustituido su acceso a Serialwright',
    text: 'Un administrador de su organización creó un código de recuperación para su cuenta de Serialwright, y ya se ha usado. Esta dirección ya no le permite iniciar sesión, y se cerró la sesión en sus dispositivos.\n\nSi no lo ha pedido, avise de inmediato a la organización. Sus administradores pueden ver en su ficha quién creó el código.\n',
  },
  fr: {
    subject: 'Votre connexion à Serialwright a été remplacée',
    text: 'Un administrateur de votre organisation a créé un code de récupération pour votre compte Serialwright, et ce code vient d’être utilisé. Cette adresse ne vous permet plus de vous connecter, et vos appareils ont été déconnectés.\n\nSi vous ne l’avez pas demandé, prévenez immédiatement l’organisation. Ses administrateurs voient sur votre fiche qui a créé le code.\n',
  },
  it: {
    subject: 'Il suo accesso a Serialwright è stato sostituito',
    text: 'Un amministratore della sua organizzazione ha creato un codice di recupero per il suo account Serialwright, che ora è stato usato. Con questo indirizzo non può più accedere e i suoi dispositivi sono stati disconnessi.\n\nSe non lo ha richiesto, avvisi subito l’organizzazione. Gli amministratori vedono nella sua scheda chi ha creato il codice.\n',
  },
};

export const composeRecoveryMail = (to: string, language: string): Mail => ({
  to,
  ...MAILS[supportedLanguage(language)],
});
