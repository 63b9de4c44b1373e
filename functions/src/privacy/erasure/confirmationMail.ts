import { logger } from 'firebase-functions';
import type { Language } from '@models/common/Language';
import type { Mail } from '@server/mail/mailer';
import type { Server } from '@server/server';
import type { ErasureJob } from './erasureJobs';

const MAILS: Record<Language, Omit<Mail, 'to'>> = {
  en: {
    subject: 'Your personal data has been erased',
    text: 'Your name, contact details and sign-in have been erased from Serialwright. The service records of the machines remain with their manufacturer.\n',
  },
  de: {
    subject: 'Ihre personenbezogenen Daten wurden gelöscht',
    text: 'Ihr Name, Ihre Kontaktdaten und Ihre Anmeldung wurden aus Serialwright gelöscht. Die Servicedaten der Maschinen bleiben beim Hersteller.\n',
  },
  es: {
    subject: 'Sus datos personales se han borrado',
    text: 'Su nombre, sus datos de contacto y su acceso se han borrado de Serialwright. Los registros de servicio de las máquinas quedan en poder del fabricante.\n',
  },
  fr: {
    subject: 'Vos données personnelles ont été effacées',
    text: 'Votre nom, vos coordonnées et votre accès ont été effacés de Serialwright. Le suivi des machines reste chez leur fabricant.\n',
  },
  it: {
    subject: 'I suoi dati personali sono stati cancellati',
    text: 'Il suo nome, i suoi recapiti e il suo accesso sono stati cancellati da Serialwright. I dati di assistenza delle macchine restano al costruttore.\n',
  },
};

/** Sent once and not queued: a queued mail would keep the address in the database. */
export async function sendErasureConfirmation(
  { mailer }: Server,
  { id, subject: { addresses, language }, skipsConfirmation }: ErasureJob,
): Promise<void> {
  const [to] = addresses;
  if (to && !skipsConfirmation) {
    await mailer?.send({ to, ...MAILS[language] }, `erasure-${id}`).catch(() =>
      // An SMTP error may quote the address, so it is not logged.
      logger.warn('An erasure confirmation was not delivered.', { id }),
    );
  }
}
