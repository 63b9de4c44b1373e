import { DAY, HOUR } from '@models/common/Time';
import type { Attempt } from '@server/pipeline/context';
import {
  type RateLimit,
  rateWindowOf,
  rateWindows,
  tryToSpend,
} from '@server/pipeline/rateLimit';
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

function listRateLimits(server: Server, usage: SmsUsage): RateLimit[] {
  const quota = SMS_QUOTAS[usage.purpose];
  const hostQuota =
    server.settings.SMS_DAILY_LIMIT ?? DEFAULT_HOST_QUOTA_PER_DAY;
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
    defineLimit('host', hostQuota, DAY),
  ];
}

/** Counts one SMS against every quota, or against none if any is exhausted. */
export async function tryConsumeSmsQuota(
  attempt: Attempt,
  usage: SmsUsage,
): Promise<boolean> {
  const limits = listRateLimits(attempt.server, usage);
  const hasCapacity = await Promise.all(
    limits.map(async limit => {
      const [, windowId] = rateWindowOf(limit, attempt.now);
      const window = await attempt.work.get(rateWindows, windowId);
      return (window?.count ?? 0) < limit.most;
    }),
  );
  if (hasCapacity.includes(false)) {
    return false;
  }
  await Promise.all(limits.map(limit => tryToSpend(attempt, limit)));
  return true;
}
