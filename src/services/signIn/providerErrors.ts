import { Refusal } from '@models/common/Refusal';

/** `errorCode` is the `error` parameter of RFC 6749, section 4.1.2.1, or a code of the native library. */
export const createProviderRefusal = (errorCode: string | null): Refusal =>
  new Refusal(
    errorCode === 'server_error' || errorCode === 'temporarily_unavailable'
      ? 'providerUnavailable'
      : 'providerRefused',
  );
