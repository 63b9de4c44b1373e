import { closedDays } from '@models/plans/CountryHolidays';
import { savePolicy } from '@models/plans/PlanOperations';
import { policiesByTopUp } from '@models/plans/PlanQueries';
import { slaPolicies, type SlaPolicy } from '@models/plans/Subscription';
import { atomically } from '@server/pipeline/atomically';
import { loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { publicHolidays } from './publicHolidays';
import { nextRevision } from './revisions';

async function withCountryDates(
  policy: SlaPolicy,
  now: number,
): Promise<SlaPolicy> {
  const { rules, holidayLanguage, workedHolidays } = policy;
  const { calendar } = rules;
  const place = calendar?.holidayCountry;
  const country = place
    ? await publicHolidays(place, holidayLanguage, now)
    : [];
  return {
    ...policy,
    rules: {
      ...rules,
      calendar: calendar && {
        ...calendar,
        holidays: closedDays(calendar.holidays, country, workedHolidays),
      },
    },
    topUpAt: place ? Date.UTC(new Date(now).getUTCFullYear() + 1) : null,
  };
}

export const policyHandlers = [
  handle(savePolicy, {
    reads: ({ policyId }) => [[slaPolicies, policyId]],
    async apply(context, { policyId, revision, ...fields }) {
      const policy = await loadInOrganization(context, slaPolicies, policyId);
      const edited = {
        ...policy,
        ...fields,
        revision: nextRevision(policy, revision),
      };
      context.work.put(
        slaPolicies,
        await withCountryDates(edited, context.now),
      );
      return null;
    },
  }),
];

/** Keeps the revision, since it changes nothing that an open editor could overwrite. */
export const topUpHolidays = (server: Server): Promise<void> =>
  forEachDue(server, policiesByTopUp, ({ id }) =>
    atomically(server.db, async work => {
      const policy = await work.get(slaPolicies, id);
      if (policy) {
        work.put(slaPolicies, await withCountryDates(policy, server.now()));
      }
    }),
  );
