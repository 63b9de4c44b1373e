import type { i18n } from 'i18next';
import type { z } from 'zod';
import type { RefusalReason } from '@models/common/Refusal';
import en from './en';

type Tables = typeof en;
type Section = 'refusals' | 'validation';

type KeysIn<S extends Section> = {
  [Name in keyof Tables]: Tables[Name] extends Record<S, infer Messages>
    ? keyof Messages
    : never;
}[keyof Tables];

/** Each subject words its own refusals and validation errors, so every table is searched. */
function lookUp({ t }: i18n, keys: string[], values: object = {}): string {
  return t(keys, {
    ns: Object.keys(en) as (keyof Tables)[],
    replace: values,
    defaultValue: '',
  });
}

export function refusalText(
  translator: i18n,
  { code, values }: RefusalReason,
): string {
  // Fails to compile when a code has no wording. A newer server may still send one.
  const worded: KeysIn<'refusals'> = code;
  return lookUp(
    translator,
    [`refusals.${worded}`, 'refusals.unexpected'],
    values,
  );
}

function describeIssue(
  issue: z.core.$ZodIssue,
): [key: KeysIn<'validation'>, limit?: number] {
  const isNumber =
    'origin' in issue && issue.origin !== 'string' && issue.origin !== 'array';
  if (issue.code === 'too_big') {
    const sizeKey = issue.origin === 'array' ? 'tooMany' : 'tooLong';
    return [isNumber ? 'tooBig' : sizeKey, Number(issue.maximum)];
  }
  if (issue.code === 'too_small') {
    return isNumber ? ['tooSmall', Number(issue.minimum)] : ['required'];
  }
  if ((issue.input ?? '') === '') {
    return ['required'];
  }
  return [
    issue.code === 'invalid_format' && issue.format === 'email'
      ? 'email'
      : 'invalid',
  ];
}

/** A schema names its own wording by giving a key as the message. */
export function validationText(
  translator: i18n,
  issue: z.core.$ZodIssue,
): string {
  const [key, limit] = describeIssue(issue);
  const ownKeys = /^\w+$/.test(issue.message) ? [issue.message] : [];
  return lookUp(
    translator,
    [...ownKeys, key].map(name => `validation.${name}`),
    { limit },
  );
}
