import { expect, test } from 'vitest';
import {
  listCalendarChoices,
  listHolidays,
  savePolicy,
} from '@models/plans/PlanOperations';
import { officeCalendar } from '@models/plans/PolicyDraft';
import { slaPolicies } from '@models/plans/Subscription';
import { DEFAULT_SLA_RULES } from '@models/sla/SlaPolicy';
import { openServer } from '@server/openServer';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { runSweep } from '@server/sweep/runSweep';
import { foundOrganization } from '../../../dev/sample/actors';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { person } from '../../support/workshop';
import { addPlan } from './support';

const at = Date.UTC(2027, 2, 1);
const STOCKTAKING = {
  date: '2027-12-28',
  name: 'Stocktaking',
  fromCountry: false,
};

async function bavarianService() {
  const db = isolatedDatabase();
  const admin = await foundOrganization(
    openServer({ db }),
    'Example Machines',
    person('Service Lead'),
  );
  const policy = async (id = admin.orgId) =>
    (await new UnitOfWork(db).get(slaPolicies, id))!;
  const calendar = {
    ...officeCalendar('Europe/Berlin'),
    holidayCountry: 'DE-BY',
    holidays: [
      STOCKTAKING,
      { date: '2027-07-07', name: 'Made up', fromCountry: true },
    ],
  };
  await admin.run(
    savePolicy,
    {
      policyId: admin.orgId,
      revision: (await policy()).revision,
      rules: { ...DEFAULT_SLA_RULES, calendar },
      workedHolidays: ['Epiphany'],
      holidayLanguage: 'de',
    },
    { at },
  );
  const closedOn = async (date: string, id?: string) =>
    (await policy(id)).rules.calendar?.holidays.find(day => day.date === date)
      ?.name;
  const sweepIn = (year: number) =>
    runSweep(openServer({ db, now: () => Date.UTC(year, 5, 1) }));
  return { admin, policy, closedOn, sweepIn };
}

test("the server adds a region's holidays, apart from those that are worked", async () => {
  const { closedOn } = await bavarianService();

  expect(await closedOn('2027-05-27')).toBe('Fronleichnam');
  expect(await closedOn('2030-11-01')).toBe('Allerheiligen');
  expect(await closedOn(STOCKTAKING.date)).toBe('Stocktaking');
  expect(await closedOn('2028-01-06')).toBeUndefined();
  expect(await closedOn('2027-07-07')).toBeUndefined();
});

test('the sweep tops holidays up, however late, and a removed one stays removed', async () => {
  const { admin, policy, closedOn, sweepIn } = await bavarianService();
  const planId = await addPlan(admin, { ownPolicy: true });
  const saved = await policy();
  await sweepIn(2027);
  expect(await policy()).toEqual(saved);

  await sweepIn(2033);

  for (const id of [admin.orgId, planId]) {
    expect(await closedOn('2036-11-01', id)).toBe('Allerheiligen');
    expect(await closedOn('2036-01-06', id)).toBeUndefined();
    expect(await closedOn(STOCKTAKING.date, id)).toBe('Stocktaking');
  }
  expect(await policy()).toMatchObject({
    revision: saved.revision,
    topUpAt: Date.UTC(2034, 0, 1),
  });
});

test('giving up the country drops its dates and ends the top-ups', async () => {
  const { admin, policy } = await bavarianService();
  const { id: policyId, revision, rules } = await policy();
  const calendar = { ...rules.calendar!, holidayCountry: null };

  await admin.run(savePolicy, {
    policyId,
    revision,
    rules: { ...rules, calendar },
  });

  expect(await policy()).toMatchObject({
    topUpAt: null,
    rules: { calendar: { holidays: [STOCKTAKING] } },
  });
});

test("the pickers' lists come in the admin's language", async () => {
  const { admin } = await bavarianService();
  const { zones, countries } = await admin.run(
    listCalendarChoices,
    { language: 'de' },
    { at },
  );
  const { regions, holidays } = await admin.run(
    listHolidays,
    { place: 'DE-BY', language: 'de' },
    { at },
  );

  expect(countries).toContainEqual({ value: 'IT', label: 'Italien' });
  expect(zones).toContainEqual({
    value: 'America/New_York',
    label: 'America/New York',
    detail: expect.stringContaining('UTC-05:00'),
  });
  expect(regions).toContainEqual({ value: 'DE-SN', label: 'Sachsen' });
  expect(holidays).toContainEqual({
    key: 'Epiphany',
    name: 'Heilige Drei Könige',
    dates: expect.arrayContaining(['2028-01-06']),
  });
});
