import type { RefusalCode } from '@models/common/Refusal';
import { DAY, HOUR } from '@models/common/Time';
import {
  ADDRESS_KINDS,
  type AddressKind,
  describeRecipient,
  type Recipient,
} from '@models/signIn/SignInMethod';
import type { RateLimit } from '@server/pipeline/rateLimit';
import type { Server } from '@server/server';
import { sign } from '@server/signature';
import { requireSmsDestination } from '@server/sms/destination';
import { getHostSmsLimit } from '@server/sms/smsQuota';
import {
  type CodeMessage,
  composeCodeMail,
  composeCodeSms,
} from './codeMessages';
import { getNetworkKey } from './networkLimits';

export const CODE_LIMITS = {
  email: { addressPerHour: 6, addressPerDay: 20, networkPerHour: 600 },
  phone: {
    addressPerHour: 3,
    addressPerDay: 6,
    networkPerHour: 30,
    networkPerDay: 60,
  },
};

/** What differs between codes by mail and by SMS. */
export interface CodeChannel {
  /** Refuses an address that the host does not send to. */
  validateAddress?(address: string): Promise<void>;
  /** The limits that apply across addresses. */
  listSenderLimits(ipAddress: string): RateLimit[];
  send(message: CodeMessage): Promise<void>;
  failureCode: RefusalCode;
}

function createMailChannel(server: Server): CodeChannel | null {
  const { mailer } = server;
  if (!mailer) {
    return null;
  }
  return {
    listSenderLimits: ipAddress => [
      {
        key: getNetworkKey(server, 'email', ipAddress),
        most: CODE_LIMITS.email.networkPerHour,
        perMs: HOUR,
      },
    ],
    send: message => mailer.send(composeCodeMail(message), message.challengeId),
    failureCode: 'mailUnavailable',
  };
}

function createSmsChannel(server: Server): CodeChannel | null {
  const { smsSender, settings } = server;
  if (!smsSender || !settings.SMS_SIGN_IN_COUNTRIES) {
    return null;
  }
  return {
    validateAddress: phone =>
      requireSmsDestination(phone, settings.SMS_SIGN_IN_COUNTRIES),
    listSenderLimits(ipAddress) {
      const key = getNetworkKey(server, 'phone', ipAddress);
      const { networkPerHour, networkPerDay } = CODE_LIMITS.phone;
      return [
        { key, most: networkPerHour, perMs: HOUR, exact: true },
        { key, most: networkPerDay, perMs: DAY, exact: true },
        getHostSmsLimit(server, 'signIn'),
      ];
    },
    send: message => smsSender.send(composeCodeSms(message)),
    failureCode: 'smsNotSent',
  };
}

/** Null unless the host has configured sign-in by `kind`. */
export const findCodeChannel = (
  server: Server,
  kind: AddressKind,
): CodeChannel | null =>
  kind === 'email' ? createMailChannel(server) : createSmsChannel(server);

export const listAddressKinds = (server: Server): AddressKind[] =>
  ADDRESS_KINDS.filter(kind => findCodeChannel(server, kind));

/** The limits on short codes, which bound the guesses against one address. */
export function listAddressLimits(
  server: Server,
  recipient: Recipient,
): RateLimit[] {
  const { kind, address } = describeRecipient(recipient);
  const key = sign(server, ['signInAddress', address]);
  const { addressPerHour, addressPerDay } = CODE_LIMITS[kind];
  return [
    { key, most: addressPerHour, perMs: HOUR, exact: true },
    { key, most: addressPerDay, perMs: DAY, exact: true },
  ];
}
