import type english from '@i18n/en/crash';

const strings: typeof english = {
  title: 'Qualcosa è andato storto',
  message:
    'Impossibile mostrare questa schermata. Ciò che ha salvato o messo in coda per l’invio è al sicuro.',
  restart: 'Torna all’inizio',
  clearCacheHint:
    'Se succede ancora, scarichi di nuovo i dati. Serve una connessione e le copie offline su questo dispositivo vengono sostituite.',
  clearCache: 'Scarica di nuovo i dati',
};

export default strings;
