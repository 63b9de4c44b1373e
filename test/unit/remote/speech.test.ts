import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { selectCaptionText } from '@models/remote/Caption';
import { MAX_AUDIO_SECONDS } from '@models/remote/SpeechAudio';
import { SPOKEN_LANGUAGES } from '@models/remote/SpokenLanguage';
import { readSettings } from '@server/settings';
import { SpeechSegmenter } from '@services/remote/speechSegmenter';

/** Takes runs of [level, block count], with blocks of 100 ms. Returns each segment's seconds. */
function listSegmentSeconds(runs: number[][]) {
  const seconds: number[] = [];
  const segmenter = new SpeechSegmenter(blocks =>
    seconds.push(blocks.length / 10),
  );
  for (const [level, blockCount] of runs) {
    range(blockCount).forEach(() =>
      segmenter.addSamples(new Float32Array(1600).fill(level)),
    );
  }
  segmenter.flushSegment();
  return seconds;
}

// prettier-ignore
describe('the speech segmenter', () => {
  test.each([
    ['silence', [[0, 100]]],
    ['steady machine noise', [[0.2, 100]]],
    ['a click', [[0, 10], [0.5, 1], [0, 10]]],
  ])('drops %s', (_, runs) => {
    expect(listSegmentSeconds(runs)).toEqual([]);
  });

  test('keeps an utterance over noise, with its lead-in and its pause', () => {
    expect(listSegmentSeconds([[0.05, 50], [0.3, 10], [0.05, 50]])).toEqual([1.9]);
  });

  test('cuts continuous speech between words, within the limit of the server', () => {
    const seconds = listSegmentSeconds(range(60).flatMap(() => [[0, 1], [0.3, 4]]));
    expect(Math.max(...seconds)).toBeLessThan(MAX_AUDIO_SECONDS);
    expect(seconds.reduce((sum, value) => sum + value)).toBeCloseTo(30);
  });
});

test.each([
  ['es', { text: 'Hola', state: 'translated' }],
  ['en', { text: 'Hello', state: 'original' }],
  ['fr', { text: 'Hello', state: 'untranslated' }],
])(
  'a caption with a Spanish translation, read in "%s"',
  (viewerLanguage, expected) => {
    const caption = {
      language: 'en',
      text: 'Hello',
      translation: { language: 'es', text: 'Hola' },
    };
    expect(selectCaptionText(caption, viewerLanguage)).toEqual(expected);
  },
);

test('more than 120 languages have a name of their own', () => {
  expect(
    new Set(SPOKEN_LANGUAGES.map(({ nativeName }) => nativeName)).size,
  ).toBeGreaterThan(120);
});

test.each([
  [{ TURN_URLS: 'turn:turn.example.com' }, 'TURN_SECRET'],
  [{ TURN_RELAY_ONLY: 'true' }, 'TURN_URLS'],
  [{ STUN_URLS: 'https://turn.example.com' }, 'STUN_URLS'],
  [{ SPEECH_SERVER_URL: 'https://speech.example.com/v1' }, 'SPEECH_LANGUAGES'],
  [
    { TRANSLATION_SERVER_URL: 'http://translate.example.com' },
    'TRANSLATION_SERVER_URL',
  ],
])('the settings %o are rejected', (settings, name) => {
  const environment = {
    APP_URL: 'https://service.example.com',
    MAIL_FROM: 'service@example.com',
    SMTP_URL: 'smtps://mail.example.com',
    SIGNING_SECRET: 'x'.repeat(32),
    ...settings,
  };
  expect(() => readSettings(environment)).toThrow(name);
});
