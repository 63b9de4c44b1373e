import { AppRegistry } from 'react-native';
import { createTranslator } from '@i18n/translator';
import { captureProviderRedirect } from '@services/signIn/providerAuthorization.web';
import type { Services } from '@services/types';
import { createApp } from '../App';
import { name } from '../app.json';
import { loadSettings } from './loadSettings';

/** Settings are read at start, so that one build serves any host. */
export async function showApp(
  servicesFor: (settings: unknown) => Services,
): Promise<void> {
  captureProviderRedirect();
  const settings = await loadSettings();
  const translator = createTranslator();
  const declareLanguage = (): void => {
    document.documentElement.lang = translator.language;
  };
  declareLanguage();
  translator.on('languageChanged', declareLanguage);

  const App = createApp(servicesFor(settings), translator);
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  });
}
