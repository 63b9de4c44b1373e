import type english from '@i18n/en/media';

const strings: typeof english = {
  refusals: {
    fileTooLarge: '{{name}} ist größer als {{megabytes}} MB.',
    fileEmpty: '{{name}} ist leer.',
    fileUnreadable:
      '{{name}} ist auf diesem Gerät nicht mehr lesbar. Fügen Sie die Datei erneut hinzu.',
    uploadUnavailable:
      'Eine Datei hat den Server nicht erreicht. Fügen Sie sie erneut hinzu.',
  },
  validation: {},
};

export default strings;
