import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createTranslator } from '@i18n/translator';

/** A different inset on each edge. */
export const INSETS = { top: 47, bottom: 34, left: 21, right: 13 };

const translator = createTranslator('en');

const Providers = ({ children }) => (
  <I18nextProvider i18n={translator}>
    <SafeAreaInsetsContext value={INSETS}>{children}</SafeAreaInsetsContext>
  </I18nextProvider>
);

/** Renders parts of src/ui without the rest of the app. */
export const renderUi = element => render(element, { wrapper: Providers });
