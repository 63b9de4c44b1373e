import { organizations } from '@models/accounts/Organization';
import { alerts } from '@models/alerts/Alert';
import type { Collection, Stored } from '@models/common/Collection';
import { webhookDeliveries } from '@models/erp/WebhookDelivery';
import { dataExports } from '@models/privacy/DataExport';
import { arSignals } from '@models/remote/ArSignal';
import { presence } from '@models/tickets/Presence';
import { cadJobs } from '@server/catalogues/cadJobs';
import { type EffectTask, pendingEffects } from '@server/effects/effect';
import { importJobs } from '@server/imports/importJobs';
import { uploads } from '@server/media/upload';
import { erasureJobs } from '@server/privacy/erasure/erasureJobs';
import { isAttachment } from '@server/privacy/export/exportSource';
import { smsChallenges } from '@server/sms/verification';

/** A message that was pending at the read time has probably been sent since, so it is never resumed. */
const IS_EFFECT_RESUMED: Record<EffectTask['kind'], boolean> = {
  erasure: true,
  modelPlans: true,
  offboarding: true,
  restamp: true,
  dataExport: false,
  mail: false,
  sms: false,
  ticketMail: false,
  webhook: false,
};

type Conversion<T = Stored> = (record: T) => T | null;

const defineConversion = <T extends Stored>(
  collection: Collection<T>,
  convert: Conversion<NoInfer<T>>,
): [Collection, Conversion] => [collection, record => convert(record as T)];

const omitRecord = (): null => null;

const CONVERSIONS = new Map([
  defineConversion(arSignals, omitRecord),
  defineConversion(dataExports, omitRecord),
  defineConversion(presence, omitRecord),
  defineConversion(smsChallenges, omitRecord),
  // The sweep replaces these two when their run's lease has ended.
  defineConversion(cadJobs, omitRecord),
  defineConversion(importJobs, omitRecord),
  defineConversion(uploads, upload => (isAttachment(upload) ? upload : null)),
  defineConversion(pendingEffects, effect =>
    IS_EFFECT_RESUMED[effect.task.kind] ? effect : null,
  ),
  defineConversion(alerts, alert =>
    alert.deliverAt ? { ...alert, deliverAt: null } : alert,
  ),
  defineConversion(erasureJobs, job => ({ ...job, skipsConfirmation: true })),
  // The sweep would otherwise delete the restored organisation at once.
  defineConversion(organizations, organization =>
    organization.deletionDueAt
      ? { ...organization, deletionDueAt: null, deletionResumeAt: null }
      : organization,
  ),
  // An admin can resend failed deliveries.
  defineConversion(webhookDeliveries, delivery =>
    delivery.state === 'pending'
      ? { ...delivery, state: 'failed' as const, nextAttemptAt: null }
      : delivery,
  ),
]);

/** Returns `record` as a restore must write it, or null if it does not belong in a backup. */
export function prepareRecord(
  collection: Collection,
  record: Stored,
): Stored | null {
  const convert = CONVERSIONS.get(collection);
  return convert ? convert(record) : record;
}
