import { z } from 'zod';
import { MODULES } from '@models/accounts/Organization';
import { STAFF_ROLES } from '@models/accounts/User';
import { idSchema, lineSchema, nameSchema } from '@models/common/Fields';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@models/common/Language';
import {
  amountSchema,
  currencySchema,
  exactAmount,
} from '@models/common/Money';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { businessCalendarSchema } from '@models/sla/BusinessCalendar';
import { slaRulesSchema } from '@models/sla/SlaPolicy';
import {
  countryHolidaySchema,
  MOST_OWN_HOLIDAYS,
  ownHolidays,
} from './CountryHolidays';

export type PlanRefusal =
  | 'editedMeanwhile'
  | 'unknownCountry'
  | 'planNameTaken'
  | 'tooManyPlans'
  | 'planInUse';

const roles = ['admin'] as const;
const language = z.enum(LANGUAGES).default(DEFAULT_LANGUAGE);
const modulesSchema = z
  .array(z.enum(MODULES))
  .overwrite(modules => [...new Set(modules)]);
const choicesSchema = z.array(
  z.object({
    value: z.string(),
    label: z.string(),
    detail: z.string().optional(),
  }),
);

export type Choices = z.infer<typeof choicesSchema>;

export const placeSchema = businessCalendarSchema.shape.holidayCountry.unwrap();

/** The server works out the country's dates itself, and ignores any that are sent. */
export const editedRulesSchema = slaRulesSchema.refine(
  ({ calendar }) =>
    ownHolidays(calendar?.holidays ?? []).length <= MOST_OWN_HOLIDAYS,
  { error: 'tooManyHolidays', path: ['calendar', 'holidays'] },
);

export const savePolicy = defineCommand({
  type: 'policy.save',
  roles,
  payload: z.object({
    policyId: idSchema,
    revision: idSchema,
    rules: editedRulesSchema,
    workedHolidays: z.array(lineSchema(200)).max(200).default([]),
    holidayLanguage: language,
  }),
  result: z.null(),
});

export const listCalendarChoices = defineRequest({
  type: 'policy.listChoices',
  roles,
  perMinute: 60,
  payload: z.object({ language }),
  result: z.object({ zones: choicesSchema, countries: choicesSchema }),
});

export const listHolidays = defineRequest({
  type: 'policy.listHolidays',
  roles,
  perMinute: 60,
  payload: z.object({ place: placeSchema, language }),
  result: z.object({
    regions: choicesSchema,
    holidays: z.array(countryHolidaySchema),
  }),
});

export const listCurrencies = defineRequest({
  type: 'plan.listCurrencies',
  roles: STAFF_ROLES,
  perMinute: 60,
  payload: z.object({ language }),
  result: choicesSchema,
});

export const savePlan = defineCommand({
  type: 'plan.save',
  roles,
  payload: z
    .object({
      /** Null adds a plan. */
      planId: idSchema.nullable().default(null),
      revision: idSchema.nullable().default(null),
      name: nameSchema,
      coveredModules: modulesSchema,
      /** Covered modules to take out of the free set in the same step. */
      withdrawn: modulesSchema.default([]),
      ownPolicy: z.boolean(),
      monthlyFee: amountSchema,
      currency: currencySchema,
    })
    .transform((plan, context) => {
      const monthlyFee = exactAmount(plan.monthlyFee, plan.currency);
      if (monthlyFee === null) {
        context.addIssue({
          code: 'custom',
          message: 'tooManyDecimals',
          path: ['monthlyFee'],
        });
        return z.NEVER;
      }
      return { ...plan, monthlyFee };
    }),
  result: z.object({ planId: idSchema }),
});

export const deletePlan = defineCommand({
  type: 'plan.delete',
  roles,
  payload: z.object({ planId: idSchema }),
  result: z.null(),
});

/** A null plan takes the machine off the one it has. */
export const assignPlan = defineCommand({
  type: 'plan.assign',
  roles,
  payload: z.object({ machineId: idSchema, planId: idSchema.nullable() }),
  result: z.null(),
});

export const setModuleFree = defineCommand({
  type: 'plan.setModuleFree',
  roles,
  payload: z.object({ module: z.enum(MODULES), free: z.boolean() }),
  result: z.null(),
});
