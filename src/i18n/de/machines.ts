import type english from '@i18n/en/machines';

const strings: typeof english = {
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
