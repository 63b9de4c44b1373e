import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { SIGN_IN_CODE } from '@models/signIn/SignInMethod';
import { smsNumbers } from '@models/sms/SmsNumber';
import {
  getSmsAvailability,
  removeSmsNumber,
  sendSmsCode,
  verifySmsCode,
} from '@models/sms/SmsOperations';
import { SMS_QUOTAS } from '@server/sms/smsQuota';
import {
  extractCode,
  generateMobileNumber,
  HOTLINE,
} from '../../support/onCall';
import { raise } from '../../support/tickets';
import { refusalOf } from '../../support/workshop';
import { createDeliveryFixture } from './deliveryFixture';

const PHONE = generateMobileNumber();

let fixture, admin, server;
beforeEach(async () => {
  fixture = await createDeliveryFixture();
  ({ admin, server } = fixture);
});

const trySendCode = (user, phone = PHONE) =>
  refusalOf(user.run(sendSmsCode, { phone }));

async function receiveCode(phone = PHONE) {
  await admin.run(sendSmsCode, { phone });
  return extractCode(fixture.sentSms.pop().text);
}

/** With no rota, it alerts the admin at once. */
async function openCriticalTicket() {
  await raise(fixture.operator, fixture.machineId, { priority: 'critical' });
  await fixture.deliverEffects();
}

const failNextSms = () =>
  vi.spyOn(server.smsSender, 'send').mockRejectedValueOnce(new Error('503'));

describe('verification', () => {
  test('a number gets no alert until its code is entered', async () => {
    const code = await receiveCode();
    await openCriticalTicket();
    expect(fixture.sentSms).toEqual([]);

    await admin.run(verifySmsCode, { code });
    await openCriticalTicket();
    expect(fixture.sentSms).toMatchObject([{ to: PHONE }]);
  });

  test('the code for one number does not verify a number requested later', async () => {
    const code = await receiveCode();
    await receiveCode(generateMobileNumber());
    expect(await admin.run(verifySmsCode, { code })).toEqual({
      verified: false,
    });
    expect(await fixture.readRecord(smsNumbers, admin.id)).toBeNull();
  });

  test('the right code is refused after too many wrong ones', async () => {
    const code = await receiveCode();
    const wrongCode = code === '000000' ? '000001' : '000000';
    await Promise.all(
      range(SIGN_IN_CODE.tries).map(() =>
        admin.run(verifySmsCode, { code: wrongCode }),
      ),
    );
    expect(await refusalOf(admin.run(verifySmsCode, { code }))).toBe(
      'smsCodeExpired',
    );
  });

  test('a code expires', async () => {
    const code = await receiveCode();
    fixture.advanceClock(SIGN_IN_CODE.minutes);
    expect(await refusalOf(admin.run(verifySmsCode, { code }))).toBe(
      'smsCodeExpired',
    );
  });

  test('landline, premium-rate and malformed numbers get no code', async () => {
    expect(await trySendCode(admin, HOTLINE)).toBe('notMobileNumber');
    expect(await trySendCode(admin, '+499001234567')).toBe('notMobileNumber');
    expect(await trySendCode(admin, '0176 123')).toBe('invalid');
    expect(fixture.sentSms).toEqual([]);
  });

  test('SMS_COUNTRIES restricts the destination', async () => {
    server.settings.SMS_COUNTRIES = 'AT,CH';
    expect(await trySendCode(admin)).toBe('smsCountryBlocked');
  });

  test('a gateway failure is reported to the user', async () => {
    failNextSms();
    expect(await trySendCode(admin)).toBe('smsNotSent');
  });

  test('without a gateway, SMS is not offered', async () => {
    server.smsSender = null;
    expect(await admin.run(getSmsAvailability, {})).toEqual({
      available: false,
    });
    expect(await trySendCode(admin)).toBe('smsUnavailable');
  });
});

describe('quotas', () => {
  test('codes to one number are limited across accounts, also under a race', async () => {
    const { agent, operator, other } = fixture;
    const refusals = await Promise.all(
      [admin, agent, operator, other.operator].map(user => trySendCode(user)),
    );
    expect(fixture.sentSms).toHaveLength(SMS_QUOTAS.code.numberPerHour);
    expect(refusals.filter(Boolean)).toEqual(['tooManySmsCodes']);
  });

  test('codes from one account are limited across numbers', async () => {
    for (let count = 0; count < SMS_QUOTAS.code.userPerDay; count++) {
      await receiveCode(generateMobileNumber());
    }
    expect(await trySendCode(admin)).toBe('tooManySmsCodes');
  });

  test('past SMS_DAILY_LIMIT an alert is still mailed', async () => {
    server.settings.SMS_DAILY_LIMIT = 1;
    await fixture.verifyNumber(admin);
    await openCriticalTicket();
    await openCriticalTicket();
    expect(fixture.sentSms).toHaveLength(1);
    expect(fixture.listSubjects(admin)).toHaveLength(2);
  });
});

describe('after a gateway failure', () => {
  beforeEach(async () => {
    await fixture.verifyNumber(admin);
    failNextSms();
    await openCriticalTicket();
  });

  async function countSmsAfter(minutes) {
    fixture.advanceClock(minutes);
    await Promise.all([fixture.deliverEffects(), fixture.deliverEffects()]);
    return fixture.sentSms.length;
  }

  test('the alert is retried once', async () => {
    expect(await countSmsAfter(5)).toBe(1);
  });

  test('the alert is discarded after an hour', async () => {
    expect(await countSmsAfter(61)).toBe(0);
  });

  test('the alert is discarded if the user removes the number', async () => {
    await admin.run(removeSmsNumber, {});
    expect(await countSmsAfter(5)).toBe(0);
  });
});
