import { noop } from 'es-toolkit';
import { afterEach, expect, test, vi } from 'vitest';
import { WEB_REDIRECT_PATH } from '@models/signIn/OpenId';
import {
  captureProviderRedirect,
  providerAuthorization,
} from '@services/signIn/providerAuthorization.web';

afterEach(() => {
  vi.unstubAllGlobals();
});

function captureRedirect(intent: string) {
  const pending = { intent, flowId: 'flow', state: 'state', returnUrl: '/' };
  vi.stubGlobal('sessionStorage', {
    getItem: () => JSON.stringify(pending),
    removeItem: noop,
  });
  vi.stubGlobal('window', {
    location: { pathname: WEB_REDIRECT_PATH, search: '?state=state&code=K7' },
    history: { replaceState: noop },
  });
  captureProviderRedirect();
}

test.each(['link', 'reauthenticate'])(
  'the sign-in screen discards a redirect with the intent %s',
  intent => {
    captureRedirect(intent);

    expect(providerAuthorization.takeRedirect('signIn')).toBeNull();

    expect(providerAuthorization.takeRedirect(intent)).toBeNull();
  },
);

test("a signed-in user's redirect is kept until its intent is requested", async () => {
  captureRedirect('link');

  expect(providerAuthorization.takeRedirect('reauthenticate')).toBeNull();

  expect(await providerAuthorization.takeRedirect('link')).toMatchObject({
    code: 'K7',
  });
});
