import { DAY, HOUR } from '@models/common/Time';
import type { Attempt } from '@server/pipeline/context';
import { type RateLimit, tryToSpendAll } from '@server/pipeline/rateLimit';
import type { Server } from '@server/server';
import { sign } from '@server/signature';

const ALERT_QUOTA = {
  numberPerHour: 15,
  numberPerDay: 60,
  userPerDay: 60,
  orgPerDay: 300,
};

/** Each purpose has its own counters, so that neither codes nor routine alerts can starve urgent ones. */
export const SMS_QUOTAS = {
  code: { numberPerHour: 3, numberPerDay: 6, userPerDay: 6, orgPerDay: 100 },
  routineAlert: ALERT_QUOTA,
  urgentAlert: ALERT_QUOTA,
};

const DEFAULT_HOST_QUOTA_PER_DAY = 1000;

export interface SmsUsage {
  purpose: keyof typeof SMS_QUOTAS;
  phone: string;
  userId: string;
  orgId: string;
}

export const getHostSmsLimit = (
  server: Server,
  purpose: SmsUsage['purpose'] | 'signIn',
): RateLimit => ({
  key: sign(server, ['sms', purpose, 'host']),
  most: server.settings.SMS_DAILY_LIMIT ?? DEFAULT_HOST_QUOTA_PER_DAY,
  perMs: DAY,
  exact: true,
});

function listRateLimits(server: Server, usage: SmsUsage): RateLimit[] {
  const quota = SMS_QUOTAS[usage.purpose];
  const defineLimit = (scope: string, most: number, perMs: number) => ({
    // Hashed, so that the counter's id does not reveal a phone number.
    key: sign(server, ['sms', usage.purpose, scope]),
    most,
    perMs,
    exact: true,
  });
  return [
    defineLimit(usage.phone, quota.numberPerHour, HOUR),
    defineLimit(usage.phone, quota.numberPerDay, DAY),
    defineLimit(`user:${usage.userId}`, quota.userPerDay, DAY),
    defineLimit(`org:${usage.orgId}`, quota.orgPerDay, DAY),
    getHostSmsLimit(server, usage.purpose),
  ];
}

/** Counts one SMS against every quota, or against none if any is exhausted. */
export const tryConsumeSmsQuota = (
  attempt: Attempt,
  usage: SmsUsage,
): Promise<boolean> =>
  tryToSpendAll(attempt, listRateLimits(attempt.server, usage));
