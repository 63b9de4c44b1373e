import type { ComponentType, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '@context/ServicesContext';
import { createTranslator } from '@i18n/translator';
import CrashBoundary from '@navigation/CrashBoundary';
import StageSwitch from '@navigation/StageSwitch';
import type { Services } from '@services/types';
import { syncCrashReportUser } from '@store/crashReportUser';
import { SessionKeeper } from '@store/sessionKeeper';
import { createStore } from '@store/store';

export function createApp(
  services: Services,
  translator = createTranslator(),
): ComponentType {
  const store = createStore();
  syncCrashReportUser(store);
  const running = { ...services, sessions: new SessionKeeper(store, services) };

  return function App(): ReactElement {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <I18nextProvider i18n={translator}>
            <Provider store={store}>
              <ServicesContext value={running}>
                <CrashBoundary>
                  <StageSwitch />
                </CrashBoundary>
              </ServicesContext>
            </Provider>
          </I18nextProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
