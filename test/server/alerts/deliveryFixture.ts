import {
  alertPreferences,
  DEFAULT_CHANNEL_SETTINGS,
} from '@models/alerts/AlertPreferences';
import { MINUTE } from '@models/common/Time';
import { eventsNewestFirst } from '@models/history/HistoryQueries';
import { sendSmsCode, verifySmsCode } from '@models/sms/SmsOperations';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { effects } from '@server/effects';
import { openServer } from '@server/openServer';
import { readPage } from '@server/pipeline/runQuery';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { runSweep } from '@server/sweep/runSweep';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { extractCode, generateMobileNumber } from '../../support/onCall';
import { openWorkshop } from '../../support/workshop';
import { at } from '../tickets/support';

/** A workshop in its own database, with a manual clock that starts at `at(0)`, and recorded mail and SMS. */
export async function createDeliveryFixture(adapters = {}) {
  let now = at(0);
  const sentMails = [];
  const sentSms = [];
  const server = openServer({
    db: isolatedDatabase(),
    now: () => now,
    mailer: { send: async mail => sentMails.push(mail) },
    smsSender: { send: async sms => sentSms.push(sms) },
    ...adapters,
  });
  const readRecord = (collection, id) =>
    new UnitOfWork(server.db).get(collection, id);
  const mergeRecord = (collection, id, fields) =>
    server.db.doc(`${collection.name}/${id}`).set(fields, { merge: true });

  /** No trigger fires in an isolated database. */
  const deliverEffects = () =>
    Promise.all(effects.sweeps.map(sweep => sweep(server)));

  return {
    ...(await openWorkshop(server)),
    sentMails,
    sentSms,
    readRecord,
    mergeRecord,
    deliverEffects,

    advanceClock(minutes) {
      now += minutes * MINUTE;
    },

    /** Runs `sweepCount` concurrent sweeps at this minute, and delivers their effects. */
    async sweepAtMinute(minute, sweepCount = 1) {
      now = at(minute);
      await Promise.all(
        Array.from({ length: sweepCount }, () => runSweep(server)),
      );
      await deliverEffects();
    },

    listSubjects: ({ email }, pattern = /^/) =>
      sentMails
        .filter(({ to, subject }) => to === email && pattern.test(subject))
        .map(({ subject }) => subject),

    listEvents: async refId =>
      (await readPage(server.db, eventsNewestFirst({ refId }))).reverse(),

    getEscalation: async ticketId =>
      (await readRecord(ticketInternals, ticketId)).escalation,

    setPreferences: ({ id }, settings) =>
      mergeRecord(alertPreferences, id, {
        id,
        userId: id,
        ...DEFAULT_CHANNEL_SETTINGS,
        ...settings,
      }),

    /** Removes the code's SMS from `sentSms`. */
    async verifyNumber(user, phone = generateMobileNumber()) {
      await user.run(sendSmsCode, { phone });
      await user.run(verifySmsCode, { code: extractCode(sentSms.pop().text) });
      return phone;
    },
  };
}
