import type english from '@i18n/en/knowledge';

const strings: typeof english = {
  title: 'Base di conoscenza',
  writeArticle: 'Scrivi un articolo',
  allModels: 'Tutti i modelli',
  state: {
    draft: 'Bozza',
    edited: 'Modifiche non pubblicate',
    published: 'Pubblicato',
  },
  list: {
    search: 'Cerca articoli',
    filter: { all: 'Tutti', drafts: 'Bozze', published: 'Pubblicati' },
    empty: 'Ancora nessun articolo',
    emptyForStaff:
      'Annoti ciò che ha risolto un problema. Gli articoli pubblicati rispondono anche nella chat del manuale.',
    emptyForCustomer:
      'Qui compaiono gli articoli che l’assistenza pubblica per le sue macchine.',
    noMatch: 'Nessun articolo corrisponde',
    noMatchHint:
      'Provi con meno parole, il nome di un componente o un codice errore.',
    noMatchForFilter: 'Scelga un altro filtro o modello.',
    offline: 'Sono elencati solo gli articoli aperti su questo dispositivo.',
    truncated:
      'Questi sono i primi {{limit, number}} articoli. Usi la ricerca per trovare gli altri.',
    unavailable: 'La base di conoscenza non è disponibile',
  },
  article: {
    title: 'Articolo',
    unavailable: 'Questo articolo non è disponibile',
    publishedOn: 'Pubblicato il {{date}}',
    editedBy: 'Modificato il {{date}} da {{name}}',
    cached:
      'Questa copia è stata salvata sul suo dispositivo. Potrebbe non essere aggiornata.',
    cited: 'Citato nella risposta',
    draftHint:
      'Solo il personale vede questa bozza, che non risponde ancora alle domande.',
    editedHint:
      'I lettori vedono la versione qui sotto finché non pubblica le modifiche.',
    continueEditing: 'Continua a modificare',
    openTicket: 'Apri il ticket di origine',
    unpublish: 'Ritira',
    unpublishTitle: 'Ritirare questo articolo?',
    unpublishMessage:
      'Sparisce subito dalla ricerca dei clienti e da tutte le risposte, e resta qui come bozza.',
    delete: 'Elimina articolo',
    deleteTitle: 'Eliminare questo articolo?',
    deleteMessage:
      'Viene eliminato definitivamente e non risponde più alle domande.',
  },
  editor: {
    newTitle: 'Nuovo articolo',
    editTitle: 'Modifica articolo',
    title: 'Titolo',
    titlePlaceholder: 'Il problema o l’attività',
    body: 'Testo',
    bodyHint:
      'Inizi una riga con # per un titolo, 1. per un passo, - per un elenco o Avvertenza: per un’avvertenza di sicurezza.',
    preview: 'Anteprima',
    publish: 'Pubblica',
    saveDraft: 'Salva bozza',
    fromTicketTitle: 'Controlli prima di pubblicare',
    fromTicket:
      'Le note interne sono escluse, e i nomi e i recapiti riconosciuti sono sostituiti, come in [nome]. Controlli che non ne restino.',
    forQuestion: 'Una volta pubblicato, risponde a questa domanda',
    restriction:
      'Rimuovere un modello o scegliere «Solo interno» ha effetto appena salva, anche come bozza.',
    deleted:
      'Un collega ha eliminato questo articolo. Salvando, il suo testo diventa un nuovo articolo.',
    invalid:
      'Non è stato salvato nulla. Controlli i campi segnalati qui sopra.',
  },
  review: {
    title: 'Domande da esaminare',
    state: { open: 'Aperte', settled: 'Risolte', dismissed: 'Scartate' },
    unanswered: '{{count}} senza risposta',
    unhelpful: '{{count}} senza utilità',
    lastAsked: 'Ultima volta: {{date}}',
    empty: {
      open: {
        title: 'Niente da esaminare',
        message:
          'Qui compaiono le domande a cui la chat del manuale non ha saputo rispondere o la cui risposta non è servita.',
      },
      settled: {
        title: 'Ancora nessuna risolta',
        message:
          'Scelga una domanda aperta, poi fissi un passaggio o scriva un articolo.',
      },
      dismissed: {
        title: 'Nessuna scartata',
        message: 'Scarti una domanda aperta se non richiede risposta.',
      },
    },
  },
  group: {
    title: 'Domanda',
    askCount_one: 'Posta una volta',
    askCount_other: 'Posta {{count}} volte',
    actions: 'Risponda per la prossima volta',
    replaceActions: 'Cambia la risposta',
    pinPassage: 'Fissa un passaggio',
    pinPassageHint: 'La risposta è già in un manuale.',
    writeArticleHint: 'La risposta non è ancora scritta.',
    pinArticle: 'Fissa un articolo',
    pinArticleHint: 'Un articolo pubblicato ne parla.',
    addTerm: 'Aggiungi al glossario',
    addTermHint: 'Il manuale usa un’altra parola.',
    termSaved:
      'Aggiunto al glossario. Riprovi la domanda e la scarti se ora ha risposta.',
    givenAnswer: 'La risposta era: {{quote}}',
    examples: 'Ultime domande',
    shortfall: { unanswered: 'Nessuna risposta', unhelpful: 'Non utile' },
    dismiss: 'Scarta',
    reopen: 'Riapri',
  },
  pins: {
    title: 'Risposte fissate',
    current: 'Risposta fissata',
    pinPassage: 'Fissa questo passaggio',
    pinArticle: 'Fissa questo articolo',
    staffOnlyHint: 'I clienti non riceveranno questa risposta.',
    withdrawnHint:
      'La fonte è stata sostituita o rimossa, quindi non risponde più.',
    openGroup: 'Apri la domanda',
    remove: 'Non fissare più',
    removeTitle: 'Rimuovere questa risposta fissata?',
    removeMessage:
      'Le domande simili verranno cercate nei manuali come di consueto.',
    empty: 'Ancora niente di fissato',
    emptyHint:
      'Scelga una domanda da esaminare e fissi il passaggio che le risponde.',
    noArticle: 'Nessun articolo pubblicato corrisponde',
    noArticleHint:
      'Provi con altre parole o scriva un articolo per questo modello.',
  },
  glossary: {
    title: 'Glossario',
    add: 'Aggiungi parole',
    edit: 'Modifica parole',
    words: 'Parole per la stessa cosa',
    wordsHint: 'Le separi con virgole e includa quella usata dal manuale.',
    wordsPlaceholder: 'slitta, mazza',
    empty: 'Ancora nessuna parola',
    emptyHint:
      'Aggiunga i nomi che usano i suoi collaboratori e clienti, così la chat del manuale li capisce.',
    delete: 'Elimina «{{word}}»',
    deleteTitle: 'Eliminare «{{word}}»?',
    deleteMessage:
      'La chat del manuale non tratterà più queste parole come equivalenti.',
  },
  refusals: {
    ticketNotResolved: 'Risolva il ticket prima di ricavarne un articolo.',
  },
  validation: {
    articleBodyRequired: 'Scriva il testo prima di pubblicare.',
    articleModelRequired: 'Scelga almeno un modello prima di pubblicare.',
  },
};

export default strings;
