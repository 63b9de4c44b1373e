const MEGABYTE = 2 ** 20;

/** Lengths are characters. */
export const MAIL_LIMITS = {
  /** The encoded size of an inbound mail. Cloud Functions accept requests of up to 32 MB. */
  inboundBytes: 30 * MEGABYTE,
  /** The decoded size of a reply's attachments, which stays under 25 MB in Base64. */
  outboundAttachmentBytes: 17 * MEGABYTE,
  attachmentCount: 30,
  originalTextLength: 100_000,
  /** Further mail from the same sender goes to triage. */
  mailsPerSenderPerHour: 60,
  acknowledgementsPerRecipientPerHour: 10,
  intakeRequestsPerMinute: 300,
} as const;

export const MAX_INBOUND_MEGABYTES = MAIL_LIMITS.inboundBytes / MEGABYTE;
