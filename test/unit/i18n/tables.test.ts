import { flattenObject, isString, mapValues, pickBy, uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { createTranslator } from '@i18n/translator';
import { LANGUAGES } from '@models/common/Language';

const translator = createTranslator();

/** Every registered string of `language`, by a key such as `tickets.list.title`. */
const getStrings = language =>
  pickBy(flattenObject(translator.getDataByLanguage(language)), isString);

/** A singular or zero form may spell its count out. */
const listPlaceholders = (text, key) =>
  uniq(text.match(/{{.*?}}/g) ?? [])
    .filter(
      placeholder =>
        !(/_(one|zero)$/.test(key) && /^{{count\b/.test(placeholder)),
    )
    .sort();

const english = getStrings('en');

test('every plural has the forms "one" and "other"', () => {
  const missingKeys = Object.keys(english)
    .flatMap(key => key.match(/^.+_(?=(?:zero|one|other)$)/) ?? [])
    .flatMap(prefix => [`${prefix}one`, `${prefix}other`])
    .filter(key => !(key in english));
  expect(missingKeys).toEqual([]);
});

describe.each(LANGUAGES.filter(language => language !== 'en'))(
  'the tables of "%s"',
  language => {
    const strings = getStrings(language);

    test('have the English keys', () => {
      expect(Object.keys(strings).sort()).toEqual(Object.keys(english).sort());
    });

    test('have the English placeholders', () => {
      expect(mapValues(strings, listPlaceholders)).toEqual(
        mapValues(english, listPlaceholders),
      );
    });

    test('have no blank string', () => {
      const blankKeys = Object.keys(strings).filter(
        key => !strings[key].trim(),
      );
      expect(blankKeys).toEqual([]);
    });
  },
);

test.each([
  ['es', '1000000 alarmas'],
  ['fr', '1000000 alarmes'],
  ['it', '1000000 allarmi'],
])('a count of one million stays in "%s"', (language, expected) => {
  const { t } = createTranslator(language);
  expect(t('telemetry:status.alarms', { count: 1_000_000 })).toBe(expected);
});
