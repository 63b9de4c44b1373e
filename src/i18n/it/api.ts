import type english from '@i18n/en/api';

const strings: typeof english = {
  title: 'Chiavi API',
  add: 'Nuova chiave API',
  create: 'Crea chiave',
  empty: 'Ancora nessuna chiave API',
  emptyHint:
    'Con una chiave, un gateway di sensori o un gestionale lavora con i suoi ticket, macchine e letture.',
  allCustomers: 'Tutti i clienti',
  neverUsed: 'Mai usata',
  lastUsed: 'Ultimo uso: {{time}}',
  revokedAt: 'Revocata: {{time}}',
  revoke: 'Revoca',
  revokeNamed: 'Revoca {{name}}',
  revokeTitle: 'Revocare {{name}}?',
  revokeMessage:
    'Tutto ciò che usa questa chiave smette subito di funzionare. L’operazione è irreversibile.',
  developers: 'Per gli sviluppatori',
  baseUrl: 'Indirizzo',
  openApi: 'Descrizione OpenAPI',
  scope: {
    readings: { write: 'Inviare letture', read: 'Vedere letture' },
    tickets: { write: 'Scrivere ticket', read: 'Vedere ticket' },
    machines: { write: 'Modificare macchine', read: 'Vedere macchine' },
    orders: { write: 'Aggiornare ordini', read: 'Vedere ordini' },
    parts: { write: 'Impostare prezzi e scorte', read: 'Vedere ricambi' },
    customers: { write: 'Modificare clienti' },
    fees: { read: 'Vedere canoni' },
  },
  form: {
    title: 'Chiave',
    name: 'Nome',
    nameHint:
      'Compare come autore nei ticket e nella cronologia, anche per i clienti.',
    scopes: 'Permessi',
    scopesHint: 'A un gateway di sensori basta «Inviare letture».',
    customerHint:
      'Per un sistema presso un cliente, scelga quel cliente. La chiave vedrà solo le sue macchine e scriverà a suo nome.',
  },
  token: {
    title: 'La sua nuova chiave',
    shownOnce:
      'Salvi subito questa chiave. Viene mostrata una sola volta e chiunque la possieda può usarla.',
    copy: 'Copia chiave',
    share: 'Copia o condividi',
    copied: 'Chiave copiata.',
  },
  validation: {
    scopeRequired: 'Scelga almeno un permesso.',
    scopeNotForCustomer:
      'La chiave di un cliente può solo usare letture e ticket, e vedere macchine e ordini.',
  },
};

export default strings;
