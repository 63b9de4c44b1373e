import '@services/device/polyfills';
import { AppRegistry } from 'react-native';
import { readSettings } from '@config/settings';
import { crashReporter } from '@services/crashReports/crashReporter';
import { createServices } from '@services/createServices';
import { openFirebase } from '@services/server/openFirebase';
import { createApp } from './App';
import { name } from './app.json';
import settingsJson from './settings.json';

const settings = readSettings(settingsJson);
crashReporter.start(settings.sentryDsn);
const App = createApp(createServices(openFirebase(settings)));

AppRegistry.registerComponent(name, () => App);
