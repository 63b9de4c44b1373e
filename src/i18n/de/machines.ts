import type english from '@i18n/en/machines';

const strings: typeof english = {
  noCustomer: 'Noch kein Kunde',
  state: {
    claimed: 'Bestätigung ausstehend',
    archived: 'Archiviert',
    rejected: 'Registrierung abgelehnt',
  },
  picker: {
    machine: { label: 'Maschine', search: 'Seriennummer suchen' },
    model: { label: 'Modell', search: 'Modell suchen' },
    customer: { label: 'Kunde', search: 'Kunden suchen' },
    models: 'Modelle',
    none: 'Keine Auswahl',
    searchOrAdd: 'Suchen oder anlegen',
    add: '„{{name}}“ anlegen',
    addFirst: 'Geben Sie einen Namen ein, um ihn anzulegen.',
    noMatch: 'Nichts beginnt mit „{{name}}“.',
  },
  refusals: {
    duplicateSerial:
      'Eine Maschine mit der Seriennummer {{serial}} gibt es bereits.',
    ownerIsFixed:
      'Eine Maschine mit Kunde kann keinem anderen zugeordnet werden.',
    machineArchived: 'Diese Maschine ist nicht mehr in Betrieb.',
    claimDecided: 'Über diese Registrierung wurde bereits entschieden.',
  },
  validation: {},
};

export default strings;
