import { readSettings } from '@config/settings';
import { crashReporter } from '@services/crashReports/crashReporter';
import { createServices } from '@services/createServices';
import { openFirebase } from '@services/server/openFirebase';
import { showApp } from './showApp';

void showApp(json => {
  const settings = readSettings(json);
  crashReporter.start(settings.sentryDsn);
  return createServices(openFirebase(settings));
});
