// Node has more of Intl than Hermes. Taking it away makes code that relies on it fail here too.
const MISSING_FROM_HERMES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const name of MISSING_FROM_HERMES) {
  Reflect.deleteProperty(Intl, name);
}

jest.requireActual('@services/device/polyfills');
