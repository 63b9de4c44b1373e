import { Platform } from 'react-native';
import { platformSchema } from '@models/signIn/SignInMethod';

export const APP_PLATFORM = platformSchema.parse(Platform.OS);
