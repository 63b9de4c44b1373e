import { randomBytes, randomUUID } from 'node:crypto';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
  vi,
} from 'vitest';
import { MINUTE } from '@models/common/Time';
import { captionsNewestFirst } from '@models/remote/Caption';
import {
  captionSpeech,
  getLanguageCoverage,
  leaveCall,
  setCallLanguage,
  translateMessage,
} from '@models/remote/RemoteOperations';
import { startLanguageServer } from '../../../dev/remote/languageServer';
import { createStandInEngines, PHRASES } from '../../support/languageEngines';
import {
  connectCall,
  createAudio,
  getSession,
  sweepCallAt,
  withSettings,
} from '../../support/remote';
import { eventsOf, reply } from '../../support/tickets';
import { openWorkshop, refusalOf, storedAll } from '../../support/workshop';

const engines = createStandInEngines();
let languageServer, workshop, agent, call;
beforeAll(async () => {
  languageServer = await startLanguageServer(engines);
});
beforeEach(async () => {
  Object.assign(engines, createStandInEngines());
  workshop = await openWorkshop();
  agent = withSettings(workshop.agent, languageServer.settings);
  call = await connectCall(workshop);
});
afterAll(() => languageServer.stop());

const sendSpeech = (fields = {}, speaker = agent, options = {}) =>
  speaker.run(
    captionSpeech,
    {
      ...call,
      machineId: workshop.machineId,
      segmentId: randomUUID(),
      audio: createAudio(),
      ...fields,
    },
    options,
  );

const listCaptions = () =>
  storedAll(captionsNewestFirst({ sessionId: call.sessionId }));

const rejectRequest = () => Promise.reject(new Error('Engine failure'));

describe('a caption', () => {
  test("is translated into the listener's language", async () => {
    await sendSpeech();
    expect(await listCaptions()).toMatchObject([
      {
        speakerId: agent.id,
        text: PHRASES.en,
        translation: { language: 'es', text: PHRASES.es },
      },
    ]);
  });

  test("follows the listener's change to a language that the server lists as a variant", async () => {
    await workshop.operator.run(setCallLanguage, { ...call, language: 'zh' });
    await sendSpeech();
    expect(await listCaptions()).toMatchObject([
      { translation: { language: 'zh', text: PHRASES['zh-Hans'] } },
    ]);
  });

  test('is stored once if its request is repeated', async () => {
    const segment = { segmentId: randomUUID() };
    await Promise.all([sendSpeech(segment), sendSpeech(segment)]);
    expect(await listCaptions()).toHaveLength(1);
  });

  test.each([
    ['fails', rejectRequest],
    ['echoes the text', async text => text.toUpperCase()],
  ])('has no translation if the engine %s', async (_, translate) => {
    engines.translate = translate;
    await sendSpeech();
    expect(await listCaptions()).toMatchObject([
      { text: PHRASES.en, translation: null },
    ]);
  });

  test('is not stored for audio without speech', async () => {
    engines.transcribe = async () => ' [BLANK_AUDIO]\n';
    expect(await sendSpeech()).toEqual({ failure: null });
    expect(await listCaptions()).toEqual([]);
  });

  test('enters the history of an abandoned call as a sealed transcript', async () => {
    const { answeredAt } = await getSession(call.sessionId);
    await sendSpeech({}, agent, { at: answeredAt + 65_000 });
    await sweepCallAt(call.sessionId, answeredAt + 5 * MINUTE);
    const { texts, ...unsealed } = (await eventsOf(call.ticketId)).at(-1);
    expect(texts.transcript.value).toBe(
      `01:05 Service agent: ${PHRASES.en}\n(es) ${PHRASES.es}`,
    );
    expect(JSON.stringify(unsealed)).not.toMatch(/valve|Technician/);
  });

  test('is deleted by the sweep after the call', async () => {
    await sendSpeech();
    await agent.run(leaveCall, call);
    await sweepCallAt(call.sessionId, Date.now() + 5 * MINUTE);
    expect(await listCaptions()).toEqual([]);
    expect((await getSession(call.sessionId)).nextCheckAt).toBeNull();
  });
});

describe('a failure', () => {
  test('oversized and malformed audio never reaches the engine, and the next segment does', async () => {
    const transcribe = vi.spyOn(engines, 'transcribe');
    const inputs = [
      createAudio(11),
      randomBytes(5000).toString('base64'),
      createAudio().slice(0, 4000),
      'not base64!',
      '',
      createAudio(10),
    ];
    const codes = await Promise.all(
      inputs.map(audio => refusalOf(sendSpeech({ audio }))),
    );
    expect(codes).toEqual([
      'audioTooLong',
      ...Array(4).fill('audioUnreadable'),
      null,
    ]);
    expect(transcribe).toHaveBeenCalledOnce();
  });

  test.each([
    ['an error body with HTTP 200', async () => null, 'audioUnreadable'],
    ['HTTP 500', rejectRequest, 'speechUnavailable'],
  ])(
    '%s from the speech server is reported',
    async (_, transcribe, failure) => {
      engines.transcribe = transcribe;
      expect(await sendSpeech()).toEqual({ failure });
    },
  );

  test('a speech server that never answers times out', async () => {
    engines.transcribe = () => new Promise(() => {});
    const speaker = withSettings(agent, {
      ...languageServer.settings,
      SPEECH_TIMEOUT_MS: '50',
    });
    expect(await sendSpeech({}, speaker)).toEqual({
      failure: 'speechUnavailable',
    });
  });

  test('speech in a language that the host has not listed is refused', async () => {
    await agent.run(setCallLanguage, { ...call, language: 'sw' });
    expect(await refusalOf(sendSpeech())).toBe('speechNotCovered');
  });
});

describe('a ticket message', () => {
  async function sendTranslation(target, options = {}) {
    const message = await reply(workshop.operator, call.ticketId, PHRASES.es);
    return agent.run(translateMessage, { ...message, target }, options);
  }

  test('is translated from a detected language', async () => {
    const translate = vi.spyOn(engines, 'translate');
    expect(await sendTranslation('de')).toEqual({
      text: PHRASES.de,
      failure: null,
    });
    expect(translate).toHaveBeenCalledWith(PHRASES.es, 'auto', 'de');
  });

  test.each([
    ['es', 'translationUnchanged'],
    ['sw', 'translationNotCovered'],
  ])('is not passed off as translated into "%s"', async (target, failure) => {
    expect(await sendTranslation(target)).toEqual({ text: null, failure });
  });

  test('failed translations count against the rate limit', async () => {
    engines.translate = async () => '';
    const request = { ...call, messageId: null, target: 'es' };
    const options = { at: Date.now() };
    for (let count = 0; count < translateMessage.perMinute; count++) {
      await agent.run(translateMessage, request, options);
    }
    expect(await refusalOf(agent.run(translateMessage, request, options))).toBe(
      'rateLimited',
    );
  });
});

test('coverage lists the languages of each server', async () => {
  const { speech, translation } = await agent.run(getLanguageCoverage, {});
  expect(speech).toEqual(['en', 'es', 'de']);
  expect(translation.sort()).toEqual(['de', 'en', 'es', 'fr', 'it', 'zh']);
});
