import { ensureChromium } from '../../journeys/support/chromium';

export default function setUpInstallTests() {
  process.env.CHROMIUM_PATH = ensureChromium();
}
