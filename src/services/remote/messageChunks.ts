import { attempt, range } from 'es-toolkit';
import {
  type PeerMessage,
  peerMessageSchema,
} from '@models/remote/PeerMessage';

/** Below the 16 KB that every data channel implementation accepts. */
const CHUNK_LENGTH = 16_000;
/** Leaves room for a frozen frame. */
export const MAX_MESSAGE_LENGTH = 4_000_000;
/** JSON.stringify never emits a raw newline. */
const TERMINATOR = '\n';

export function splitMessage(message: PeerMessage): string[] {
  const text = JSON.stringify(message) + TERMINATOR;
  return range(0, text.length, CHUNK_LENGTH).map(start =>
    text.slice(start, start + CHUNK_LENGTH),
  );
}

/** Returns a function that takes chunks in order. Oversized and malformed messages are dropped. */
export function createMessageReader(
  onMessage: (message: PeerMessage) => void,
): (chunk: string) => void {
  let text = '';
  return chunk => {
    if (text.length <= MAX_MESSAGE_LENGTH) {
      text += chunk;
    }
    if (chunk.endsWith(TERMINATOR)) {
      const [, message] = attempt(() =>
        peerMessageSchema.parse(JSON.parse(text)),
      );
      text = '';
      if (message) {
        onMessage(message);
      }
    }
  };
}
