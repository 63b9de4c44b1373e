// Node has more built-ins than Hermes. Removing them makes code that relies on one fail here too.
const MISSING_FROM_HERMES = [
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  // Missing on iOS only.
  [Intl.NumberFormat.prototype, ['formatToParts']],
  [Intl.DateTimeFormat.prototype, ['formatRange']],
  [Array.prototype, ['toSorted']],
  [Array, ['fromAsync']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    globalThis,
    [
      'FinalizationRegistry',
      'ReadableStream',
      'structuredClone',
      'TextDecoder',
    ],
  ],
];

for (const [owner, names] of MISSING_FROM_HERMES) {
  names.forEach(name => Reflect.deleteProperty(owner, name));
}

// React Native's own URL parses only part of what Node's does.
const { URL, URLSearchParams } = jest.requireActual(
  'react-native/Libraries/Blob/URL',
);
Object.assign(globalThis, { URL, URLSearchParams });

jest.requireActual('@services/device/polyfills');
