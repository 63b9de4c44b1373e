// What browsers have and Hermes lacks. A phone entry imports this first.
import 'intl-pluralrules';
import 'react-native-get-random-values';
