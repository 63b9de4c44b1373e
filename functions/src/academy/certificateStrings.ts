import type { Language } from '@models/common/Language';

const en = {
  title: 'Certificate of completion',
  learner: 'Awarded to',
  course: 'for completing the course',
  date: 'Completed on',
  score: 'Quiz score',
  number: 'Certificate number',
};

export const CERTIFICATE_STRINGS: Record<Language, typeof en> = {
  en,
  de: {
    title: 'Abschlusszertifikat',
    learner: 'Ausgestellt für',
    course: 'für den erfolgreichen Abschluss des Kurses',
    date: 'Abgeschlossen am',
    score: 'Testergebnis',
    number: 'Zertifikatsnummer',
  },
  es: {
    title: 'Certificado de finalización',
    learner: 'Otorgado a',
    course: 'por haber completado el curso',
    date: 'Fecha de finalización',
    score: 'Resultado del cuestionario',
    number: 'Número de certificado',
  },
  fr: {
    title: 'Certificat de réussite',
    learner: 'Décerné à',
    course: 'pour avoir suivi avec succès le cours',
    date: 'Terminé le',
    score: 'Score au quiz',
    number: 'Numéro du certificat',
  },
  it: {
    title: 'Attestato di completamento',
    learner: 'Rilasciato a',
    course: 'per aver completato il corso',
    date: 'Data di completamento',
    score: 'Punteggio del quiz',
    number: 'Numero dell’attestato',
  },
};
