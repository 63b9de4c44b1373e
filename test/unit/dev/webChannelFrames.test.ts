import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { mapMessages } from '../../../dev/stack/webChannelFrames';

const toFrame = (json: string) => `${json.length}\n${json}`;

const uppercaseWords = (chunks: string[]) =>
  text(
    mapMessages(Readable.from(chunks), ({ word }) => ({
      word: word.toUpperCase(),
    })),
  );

const FRAMES = ['[[1,[{"word":"grüße 🔧"}]]]', '[[2,[{"word":"b"}]]]'];
const EXPECTED = ['[[1,[{"word":"GRÜSSE 🔧"}]]]', '[[2,[{"word":"B"}]]]'];

test('each frame of a chunk is transformed and gets its new length', async () => {
  expect(await uppercaseWords([FRAMES.map(toFrame).join('')])).toBe(
    EXPECTED.map(toFrame).join(''),
  );
});

test('a frame can arrive one character at a time', async () => {
  expect(await uppercaseWords([...FRAMES.map(toFrame).join('')])).toBe(
    EXPECTED.map(toFrame).join(''),
  );
});

test('a control payload is unchanged', async () => {
  const frame = toFrame('[[3,["noop"]]]');

  expect(await uppercaseWords([frame])).toBe(frame);
});
