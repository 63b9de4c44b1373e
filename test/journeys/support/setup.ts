import { startStackWithApp } from '../../../dev/web/startStackWithApp';
import { provideStack } from '../../support/provideStack';
import { ensureChromium } from './chromium';

export default function setUpJourneys() {
  process.env.CHROMIUM_PATH = ensureChromium();
  return provideStack(() => startStackWithApp(0));
}
