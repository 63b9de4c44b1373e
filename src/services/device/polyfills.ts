// What browsers have and Hermes lacks. A phone entry imports this first.
import 'intl-pluralrules';
import 'react-native-get-random-values';
import structuredClone from '@ungap/structured-clone';

// For dagre.
if (!('structuredClone' in globalThis)) {
  Object.assign(globalThis, { structuredClone });
}
