/** A file on this device that the app cannot parse. */
export interface UnreadableFile {
  path: string;
  /**
   * `unreadableTicket` is an intact message whose queued ticket is unreadable.
   * `inaccessible` is a directory that could not be listed, and whose files may be intact.
   */
  cause: 'damaged' | 'newerVersion' | 'unreadableTicket' | 'inaccessible';
  /** Empty if it could not even be read as text. */
  text: string;
}

/** A JSON string that a user typed, up to its end or to where the file is cut. */
const TYPED_STRING =
  /"(?:title|description|body|notes|question\/[^"]*)":"((?:[^"\\]|\\.)+)/g;

/** What is left of the user's own words, so that they can tell what to write again. */
export const extractTypedText = ({ text }: UnreadableFile): string =>
  Array.from(text.matchAll(TYPED_STRING), ([, value]) => value)
    .join('\n')
    .replace(/\\(.)/g, (_, escaped) => (escaped === 'n' ? '\n' : escaped));
