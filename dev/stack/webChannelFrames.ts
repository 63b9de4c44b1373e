/** A sequence number and its payload. A control payload such as `"noop"` is a string. */
type Entry<Message> = [id: number, payload: (Message | string)[]];

/** Transforms each message of a WebChannel response. A frame is a line with its length, then that many characters of JSON. */
export async function* mapMessages<Message extends object>(
  chunks: AsyncIterable<string>,
  transform: (message: Message) => Message,
): AsyncGenerator<string> {
  const mapEntry = ([id, payload]: Entry<Message>): Entry<Message> => [
    id,
    payload.map(item => (typeof item === 'string' ? item : transform(item))),
  ];
  let pendingText = '';
  for await (const chunk of chunks) {
    pendingText += chunk;
    let frame = splitFrame(pendingText);
    while (frame) {
      const json = JSON.stringify(JSON.parse(frame.json).map(mapEntry));
      yield `${json.length}\n${json}`;
      pendingText = frame.remainder;
      frame = splitFrame(pendingText);
    }
  }
}

/** Null while the first frame of `text` is incomplete. */
function splitFrame(text: string): { json: string; remainder: string } | null {
  const start = text.indexOf('\n') + 1;
  const end = start + Number(text.slice(0, start));
  return start > 0 && end <= text.length
    ? { json: text.slice(start, end), remainder: text.slice(end) }
    : null;
}
