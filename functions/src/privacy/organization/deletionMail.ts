import { type Language, supportedLanguage } from '@models/common/Language';
import { ORGANIZATION_DELETION_DAYS as days } from '@models/privacy/PrivacyOperations';
import { buildLink } from '@server/alerts/alertMessages';
import type { Mail } from '@server/mail/mailer';

const MAILS: Record<Language, Omit<Mail, 'to'>> = {
  en: {
    subject: 'Your organisation on Serialwright will be deleted',
    text: `An admin has scheduled the deletion of your organisation. In ${days} days, all its accounts, machines, tickets and files are deleted for good.\n\nUntil then, any admin can export the data or cancel the deletion:`,
  },
  de: {
    subject: 'Ihre Organisation bei Serialwright wird gelöscht',
    text: `Ein Admin hat die Löschung Ihrer Organisation veranlasst. In ${days} Tagen werden alle Konten, Maschinen, Tickets und Dateien endgültig gelöscht.\n\nBis dahin kann jeder Admin die Daten exportieren oder die Löschung abbrechen:`,
  },
  es: {
    subject: 'Su organización en Serialwright se eliminará',
    text: `Un administrador ha programado la eliminación de su organización. Dentro de ${days} días se eliminarán definitivamente todas sus cuentas, máquinas, tickets y archivos.\n\nHasta entonces, cualquier administrador puede exportar los datos o cancelar la eliminación:`,
  },
  fr: {
    subject: 'Votre organisation sur Serialwright va être supprimée',
    text: `Un administrateur a programmé la suppression de votre organisation. Dans ${days} jours, tous ses comptes, machines, tickets et fichiers seront définitivement supprimés.\n\nD’ici là, tout administrateur peut exporter les données ou annuler la suppression\u00a0:`,
  },
  it: {
    subject: 'La sua organizzazione su Serialwright verrà eliminata',
    text: `Un amministratore ha programmato l’eliminazione della sua organizzazione. Tra ${days} giorni tutti gli account, le macchine, i ticket e i file verranno eliminati definitivamente.\n\nFino ad allora ogni amministratore può esportare i dati o annullare l’eliminazione:`,
  },
};

export function composeDeletionMail(
  to: string,
  language: string,
  appUrl: string,
): Mail {
  const { subject, text } = MAILS[supportedLanguage(language)];
  return { to, subject, text: `${text}\n${buildLink(appUrl, '/privacy')}\n` };
}
