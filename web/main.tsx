import { readSettings } from '@config/settings';
import { createServices } from '@services/createServices';
import { openFirebase } from '@services/server/openFirebase';
import { showApp } from './showApp';

void showApp(settings => createServices(openFirebase(readSettings(settings))));
