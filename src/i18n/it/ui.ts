import type english from '@i18n/en/ui';

const strings: typeof english = {
  back: 'Indietro',
  done: 'Fine',
  search: 'Cerca',
  clearSearch: 'Cancella la ricerca',
  clearField: 'Cancella {{label}}',
  choose: 'Scegli',
  loading: 'Caricamento…',
  showMore: 'Mostra altro',
  tagline: 'Ogni macchina, una storia',
  noMatches: 'Nessun risultato. Provi con altre parole.',
  noChoices: 'Non c’è ancora niente da scegliere.',
  moreChoices: 'Ancora {{hidden, number}}. Cerchi per restringere l’elenco.',
  error: {
    title: 'Operazione non riuscita',
    loadTitle: 'Impossibile caricare',
    message: 'Non è andato perso nulla. Riprovi tra poco.',
    stale: 'Impossibile aggiornare questo elenco.',
  },
  offline: {
    title: 'Nessuna connessione',
    message:
      'Non è ancora salvato sul suo dispositivo. Verrà caricato quando torna la connessione.',
    more: 'Il resto verrà caricato quando torna la connessione.',
  },
  reconnecting: {
    title: 'Riconnessione…',
    retry: 'Riprova ora',
  },
};

export default strings;
