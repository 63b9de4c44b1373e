/** Lengths are characters. */
export const TICKET_LIMITS = {
  titleLength: 200,
  /** A description, a message or a saved reply. */
  textLength: 20_000,
  reasonLength: 500,
  ratingCommentLength: 2000,
  /** On a new ticket, and on each message. */
  files: 10,
  citations: 10,
  tagLength: 40,
  tags: 30,
  followers: 100,
  links: 100,
  bulkTickets: 50,
  searchLength: 200,
} as const;
