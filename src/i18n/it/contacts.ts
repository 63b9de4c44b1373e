import type english from '@i18n/en/contacts';

const strings: typeof english = {
  title: 'Contatti',
  new: 'Nuovo contatto',
  edit: 'Modifica contatto',
  search: 'Cerca contatti',
  usesApp: 'Usa l’app',
  noAddress: 'Nessun indirizzo e-mail',
  empty: {
    title: 'Ancora nessun contatto',
    message:
      'Aggiunga chi telefona o scrive invece di usare l’app. Le loro e-mail diventeranno ticket sulla loro macchina.',
  },
  noMatch: {
    title: 'Nessun contatto trovato',
    message: 'Provi con le prime lettere del nome.',
  },
  form: {
    name: 'Nome',
    email: 'Indirizzo e-mail',
    emailHint: 'Qui arrivano le risposte ai suoi ticket.',
    phone: 'Telefono',
    language: 'Lingua delle e-mail',
  },
  deletion: {
    label: 'Elimina {{name}}',
    title: 'Eliminare {{name}}?',
    message:
      'Non riceverà più e-mail e le sue attenderanno nello smistamento. Il nome resta nei ticket precedenti.',
  },
  noPeople: 'Questo cliente non ha ancora utenti né contatti.',
  recipients: { title: 'Chi riceve le risposte' },
  cc: {
    label: 'In copia',
    hint: 'Ricevono via e-mail ogni risposta pubblica.',
    count: '+ {{count}} in copia',
    proposalCount: '{{count}} da approvare',
    proposed:
      '{{address}} compariva in un’e-mail su questo ticket e non riceve risposte senza la sua approvazione.',
    approve: 'Approva',
    decline: 'Rifiuta',
  },
  refusals: {
    addressTaken:
      '{{address}} appartiene già a un altro utente o contatto della sua organizzazione.',
    tooManyCc: 'Un ticket può avere al massimo {{limit}} persone in copia.',
  },
};

export default strings;
