import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { chunk } from 'es-toolkit';
import {
  buildWavHeader,
  BYTES_PER_SAMPLE,
  encodeWav,
  SPEECH_SAMPLE_RATE,
} from '@models/remote/SpeechAudio';
import { SpeechSegmenter } from '@services/remote/speechSegmenter';
import { debianEngines } from '../../dev/remote/debianEngines';
import {
  DESKTOP,
  expectCallStatus,
  expectFramesToArrive,
  getCallPath,
  listStats,
  openCallDevice,
  selectLanguage,
} from '../journeys/remote/support';
import { button } from '../journeys/support/signIn';
import { t } from '../journeys/support/strings';
import { test as base, expect } from '../journeys/support/test';
import { connectCall, getSession } from '../support/remote';
import { openWorkshop } from '../support/workshop';
import { startCoturn } from './support/coturn';

/** A person saying "go forward ten meters", as 16 kHz PCM. From the package pocketsphinx-testdata. */
const RECORDING = '/usr/share/pocketsphinx/test/data/goforward.raw';

/** Chromium's microphone plays the recording in a loop. */
const test = base.extend({
  launchOptions: [
    async ({ launchOptions }, provide, { project }) => {
      const pcm = readFileSync(RECORDING);
      const file = path.join(project.outputDir, 'microphone.wav');
      mkdirSync(project.outputDir, { recursive: true });
      writeFileSync(
        file,
        Buffer.concat([buildWavHeader(pcm.length / BYTES_PER_SAMPLE), pcm]),
      );
      const args = [
        ...launchOptions.args,
        `--use-file-for-fake-audio-capture=${file}`,
      ];
      await provide({ ...launchOptions, args });
    },
    { scope: 'worker' },
  ],
});

test('a segment of the recording keeps every word', async () => {
  const pcm = new Int16Array(new Uint8Array(readFileSync(RECORDING)).buffer);
  const segments = [];
  const segmenter = new SpeechSegmenter(blocks =>
    segments.push(encodeWav(blocks)),
  );
  for (const block of chunk([...pcm], SPEECH_SAMPLE_RATE / 10)) {
    segmenter.addSamples(Float32Array.from(block, sample => sample / 0x8000));
  }
  segmenter.flushSegment();
  expect(segments).toHaveLength(1);
  expect(await debianEngines.transcribe(Buffer.from(segments[0]), 'en')).toBe(
    'go forward ten meters',
  );
});

let stopCoturn;
test.afterEach(() => stopCoturn?.());

test('a relay-only call through coturn, captioned by pocketsphinx and apertium', async ({
  page: phone,
  openPhone,
  showPlate,
}) => {
  test.slow();
  const workshop = await openWorkshop();
  const call = await connectCall(workshop, 'en');
  const desktop = await openPhone(DESKTOP);
  await showPlate(phone, 'SN-001');
  await Promise.all([
    openCallDevice(desktop, workshop.agent, getCallPath(call)),
    openCallDevice(phone, workshop.operator, getCallPath(call)),
  ]);
  await button(phone, t('remote:mute')).click();
  await selectLanguage(phone, 'espanol');
  stopCoturn = await startCoturn();

  await test.step('both ends use a relay candidate', async () => {
    for (const page of [desktop, phone]) {
      await expectCallStatus(page, 'connected');
      const stats = await listStats(page);
      const findStat = statId => stats.find(({ id }) => id === statId);
      const transport = stats.find(({ type }) => type === 'transport');
      const pair = findStat(transport.selectedCandidatePairId);
      expect(findStat(pair.localCandidateId).candidateType).toBe('relay');
    }
  });

  await test.step('spoken English arrives as Spanish text, with the original a tap away', async () => {
    // After the browser's gain control and noise suppression, pocketsphinx mishears the last two words.
    await expect(phone.getByTestId('caption-bar')).toContainText(
      'Va de frente',
      { timeout: 120_000 },
    );
    const captions = phone.getByTestId('caption');
    const translated = captions.filter({ hasText: /Va de frente/ }).last();
    await expect(translated).toContainText(workshop.agent.displayName);
    await button(desktop, t('remote:mute')).click();
    await translated.click();
    await expect(captions.filter({ hasText: /go forward/ })).toHaveCount(1);
  });

  await test.step('video resumes after the relay is killed and restarted', async () => {
    await button(phone, t('remote:camera.share')).click();
    await expectFramesToArrive(desktop);
    await stopCoturn();
    await expectCallStatus(desktop, 'reconnecting');
    stopCoturn = await startCoturn();
    await expectCallStatus(desktop, 'connected');
    await expectFramesToArrive(desktop);
  });

  await test.step('the transcript has both languages', async () => {
    await button(desktop, t('remote:hangUp')).click();
    const getTranscript = async () =>
      (await getSession(call.sessionId)).transcript;
    await expect
      .poll(getTranscript)
      .toMatch(/Service agent: go forward.*\n\(es\) Va de frente/);
  });
});
