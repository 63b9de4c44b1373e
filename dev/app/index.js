import '@services/device/polyfills';
import { AppRegistry } from 'react-native';
import { createApp } from '../../App';
import { name } from '../../app.json';
import { devServices } from './devServices';
import settings from './generated/settings.json';

const App = createApp(devServices(settings));

AppRegistry.registerComponent(name, () => App);
