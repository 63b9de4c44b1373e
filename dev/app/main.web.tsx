import { showApp } from '../../web/showApp';
import { devServices } from './devServices';

void showApp(devServices);
