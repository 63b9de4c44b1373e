import { NativeModules, Platform } from 'react-native';
import { Refusal } from '@models/common/Refusal';
import { parseEvents, TICKET_TEXT } from '../../support/sentry';

// The real JavaScript SDK, above a mock of its native module.
jest.unmock('@sentry/react-native');
jest.useFakeTimers();

const BUNDLE = Platform.select({
  ios: 'main.jsbundle',
  android: 'index.android.bundle',
});
const BUNDLE_PATH = Platform.select({
  ios: `/var/containers/Bundle/Application/1/Serialwright.app/${BUNDLE}`,
  android: BUNDLE,
});

const nativeSdk = {
  initNativeSdk: jest.fn(async () => true),
  captureEnvelope: jest.fn(async () => true),
  fetchNativeRelease: async () => ({ id: 'app', version: '1.0', build: '1' }),
  fetchNativeDeviceContexts: async () => ({
    contexts: { device: { name: TICKET_TEXT.title, model: 'Phone 1' } },
    breadcrumbs: [{ message: TICKET_TEXT.title }],
  }),
};
NativeModules.RNSentry = new Proxy(nativeSdk, {
  get: (methods, name) => methods[name] ?? (async () => null),
});
const { crashReporter } = jest.requireActual(
  '@services/crashReports/crashReporter',
);

/** Raises `error` as React Native does for an uncaught one, and returns the envelope handed to the native SDK. */
async function captureEnvelope(error) {
  error.stack = `${error}\n    at renderRow (address at ${BUNDLE_PATH}:1:42)`;
  nativeSdk.captureEnvelope.mockClear();
  ErrorUtils.getGlobalHandler()(error, true);
  await jest.advanceTimersByTimeAsync(5000);
  return Buffer.from(
    nativeSdk.captureEnvelope.mock.lastCall[0],
    'base64',
  ).toString();
}

test('without a DSN the SDK is not started', async () => {
  crashReporter.start(undefined);
  crashReporter.captureError(new Error('Failure'));
  await jest.advanceTimersByTimeAsync(5000);

  expect(nativeSdk.initNativeSdk).not.toHaveBeenCalled();
  expect(nativeSdk.captureEnvelope).not.toHaveBeenCalled();
});

describe('with a DSN, in a release build', () => {
  beforeAll(() => {
    globalThis.__DEV__ = false;
    // On any other engine, the SDK replaces the global Promise.
    globalThis.HermesInternal = {
      hasPromise: () => true,
      enablePromiseRejectionTracker: jest.fn(),
    };
    ErrorUtils.setGlobalHandler(jest.fn());
    crashReporter.start('https://key@sentry.example.test/1');
    crashReporter.setUser('operator', 'org');
  });

  test('an envelope holds no ticket text', async () => {
    const error = new TypeError(TICKET_TEXT.description, {
      cause: new Error(TICKET_TEXT.title),
    });
    error.name = TICKET_TEXT.title;

    expect(await captureEnvelope(error)).not.toMatch(TICKET_TEXT.marker);
  });

  test('an event holds the ids, the device model and the frames of the bundle', async () => {
    const envelope = await captureEnvelope(new RangeError('Failure'));
    const frames = [{ function: 'renderRow', filename: `app:///${BUNDLE}` }];

    expect(parseEvents([envelope])).toMatchObject([
      {
        level: 'fatal',
        user: { id: 'operator' },
        tags: { orgId: 'org' },
        contexts: { device: { model: 'Phone 1' } },
        exception: { values: [{ type: 'RangeError', stacktrace: { frames } }] },
      },
    ]);
  });

  test("a refusal's code replaces its message", async () => {
    const [event] = parseEvents([
      await captureEnvelope(new Refusal('notFound')),
    ]);

    expect(event.exception.values).toMatchObject([{ value: 'notFound' }]);
  });

  test('the native SDK reports no crash of its own', () => {
    expect(nativeSdk.initNativeSdk.mock.lastCall[0]).toMatchObject({
      enableNativeCrashHandling: false,
      enableCaptureFailedRequests: false,
    });
  });

  test('an event after signing out holds no id', async () => {
    crashReporter.setUser(null, null);

    expect(await captureEnvelope(new Error('Failure'))).not.toMatch(
      /"(operator|org)"/,
    );
  });
});
