/** The attachment that holds a mail's whole source, where a limit cut its text or files. */
export const MAIL_SOURCE_FILE = {
  name: 'original.eml',
  contentType: 'message/rfc822',
} as const;
