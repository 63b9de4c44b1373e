import { beforeAll, describe, expect, test } from 'vitest';
import { MINUTE } from '@models/common/Time';
import { assignPlan, savePlan, savePolicy } from '@models/plans/PlanOperations';
import { officeCalendar, withHours } from '@models/plans/PolicyDraft';
import { slaPolicies, subscriptions } from '@models/plans/Subscription';
import { WEEKDAYS } from '@models/sla/BusinessCalendar';
import { DEFAULT_SLA_RULES } from '@models/sla/SlaPolicy';
import { datesFrom } from '@models/plans/CountryHolidays';
import { raise, reply, ticketOf } from '../../support/tickets';
import {
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';
import { addPlan, PREMIUM, respondingIn, setPolicy } from './support';

async function responseMinutesOf(ticketId: string) {
  const { responseDueAt, createdAt } = await ticketOf(ticketId);
  return (responseDueAt - createdAt) / MINUTE;
}

test("a plan's policy overrides the organisation's on new tickets, and old tickets keep theirs", async () => {
  const { admin, operator, machineId, other } = await openWorkshop();
  await setPolicy(admin, respondingIn(90));
  const beforePlan = await raise(operator, machineId);

  const planId = await addPlan(admin, { ownPolicy: true });
  await admin.run(assignPlan, { machineId, planId });
  const onCopy = await raise(operator, machineId);
  await setPolicy(admin, respondingIn(20), { planId });
  await setPolicy(admin, respondingIn(300));
  const onPlan = await raise(operator, machineId);
  const elsewhere = await raise(other.operator, other.machineId);

  const { revision } = (await stored(subscriptions, planId))!;
  await admin.run(savePlan, { ...PREMIUM, planId, revision, ownPolicy: false });
  const afterwards = await raise(operator, machineId);
  await reply(operator, beforePlan, 'Any news?');
  await reply(operator, onPlan, 'Any news?');

  expect(
    await Promise.all(
      [beforePlan, onCopy, onPlan, elsewhere, afterwards].map(
        responseMinutesOf,
      ),
    ),
  ).toEqual([90, 90, 20, 300, 300]);
  expect((await ticketOf(onPlan)).course.terms).toMatchObject({
    policyId: planId,
    planId,
    planName: 'Premium',
  });
  expect(await stored(slaPolicies, planId)).toBeNull();
});

test('of several admins saving from one revision, one wins and the rest are told', async () => {
  const { admin, orgId } = await openWorkshop();
  const { revision } = (await stored(slaPolicies, orgId))!;
  const edits = [10, 20, 30, 40].map(respondingIn);

  const outcomes = await Promise.all(
    edits.map(rules =>
      refusalOf(admin.run(savePolicy, { policyId: orgId, revision, rules })),
    ),
  );

  expect(outcomes.filter(code => code === 'editedMeanwhile')).toHaveLength(3);
  expect((await stored(slaPolicies, orgId))?.rules).toEqual(
    edits[outcomes.indexOf(null)],
  );
});

describe('a policy is refused, and the stored one stays,', () => {
  const office = officeCalendar('Europe/Rome');
  const calendarWith = (fields: Partial<typeof office>) => ({
    calendar: { ...office, ...fields },
  });
  const holidays = datesFrom('2027-01-01', 251).map(date => ({
    date,
    name: '',
    fromCountry: false,
  }));
  let shop: Workshop;
  beforeAll(async () => {
    shop = await openWorkshop();
  });

  test.each([
    [
      'no open time',
      'invalid',
      calendarWith({ week: withHours(office.week, WEEKDAYS, []) }),
    ],
    [
      'an unknown zone',
      'invalid',
      calendarWith({ timeZone: 'Europe/Atlantis' }),
    ],
    ['251 closed days', 'invalid', calendarWith({ holidays })],
    [
      'an unknown country',
      'unknownCountry',
      calendarWith({ holidayCountry: 'ZZ' }),
    ],
    [
      'an unknown region',
      'unknownCountry',
      calendarWith({ holidayCountry: 'DE-XX' }),
    ],
    [
      'a region named like a method',
      'unknownCountry',
      calendarWith({ holidayCountry: 'DE-valueOf' }),
    ],
    ['a target of nothing', 'invalid', respondingIn(0)],
    ['a part of a minute', 'invalid', respondingIn(1.5)],
  ])('with %s', async (_what, code, rules) => {
    expect(await refusalOf(setPolicy(shop.admin, rules))).toBe(code);
    expect((await stored(slaPolicies, shop.orgId))?.rules).toEqual(
      DEFAULT_SLA_RULES,
    );
  });
});
