export const MAX_MANUAL_BYTES = 100 * 1024 * 1024;
export const MAX_MANUAL_PAGES = 3000;

const MESSAGES = {
  notPdf: 'The file is not a PDF.',
  passwordProtected: 'The PDF needs a password. Save a copy without one.',
  damaged: 'The PDF is damaged. Export or download it again.',
  tooLarge: 'The PDF is larger than 100 MB. Split it into parts.',
  tooManyPages: 'The PDF has more than 3,000 pages. Split it into parts.',
};

export type UnreadableReason = keyof typeof MESSAGES;

export class UnreadableManualError extends Error {
  override readonly name = 'UnreadableManualError';

  constructor(readonly reason: UnreadableReason, options?: ErrorOptions) {
    super(MESSAGES[reason], options);
  }
}
