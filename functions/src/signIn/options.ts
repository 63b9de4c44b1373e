import type { SignInOptions } from '@models/signIn/SignInMethod';
import type { Server } from '@server/server';
import { listAddressKinds } from './codeChannels';

export const getOptions = (server: Server): SignInOptions => ({
  addressKinds: listAddressKinds(server),
  providerName: server.settings.OIDC_NAME ?? null,
  passkeyPlatforms: server.settings.PASSKEY_PLATFORMS ?? [],
});
