import type { Language } from '@models/common/Language';

const english = {
  digest: (count: number): string => `${count} new alerts`,
  remainder: (count: number): string => `${count} more in the app:`,
  acknowledge: 'Acknowledge it in the app to stop further alerts.',
  footer: (organizationName: string): string =>
    `Sent by Serialwright for ${organizationName}. Choose which alerts you get:`,
};

export const ALERT_STRINGS: Record<Language, typeof english> = {
  en: english,
  de: {
    digest: count => `${count} neue Mitteilungen`,
    remainder: count => `${count} weitere in der App:`,
    acknowledge:
      'Quittieren Sie in der App, damit keine weiteren Mitteilungen folgen.',
    footer: organizationName =>
      `Gesendet von Serialwright für ${organizationName}. Wählen Sie, welche Mitteilungen Sie erhalten:`,
  },
  es: {
    digest: count => `${count} avisos nuevos`,
    remainder: count => `${count} más en la app:`,
    acknowledge: 'Confírmelo en la app para que no se envíen más avisos.',
    footer: organizationName =>
      `Enviado por Serialwright para ${organizationName}. Elija qué avisos recibe:`,
  },
  fr: {
    digest: count => `${count} nouvelles alertes`,
    remainder: count => `${count} de plus dans l’appli\u00a0:`,
    acknowledge: 'Acquittez dans l’appli pour arrêter les alertes suivantes.',
    footer: organizationName =>
      `Envoyé par Serialwright pour ${organizationName}. Choisissez les alertes que vous recevez\u00a0:`,
  },
  it: {
    digest: count => `${count} nuovi avvisi`,
    remainder: count => `Ancora ${count} nell’app:`,
    acknowledge: 'Confermi nell’app per fermare gli avvisi successivi.',
    footer: organizationName =>
      `Inviato da Serialwright per ${organizationName}. Scelga quali avvisi ricevere:`,
  },
};
