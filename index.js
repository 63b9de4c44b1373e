import '@services/device/polyfills';
import { AppRegistry } from 'react-native';
import { readSettings } from '@config/settings';
import { createServices } from '@services/createServices';
import { openFirebase } from '@services/server/openFirebase';
import { createApp } from './App';
import { name } from './app.json';
import settings from './settings.json';

const App = createApp(createServices(openFirebase(readSettings(settings))));

AppRegistry.registerComponent(name, () => App);
