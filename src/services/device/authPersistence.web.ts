import { indexedDBLocalPersistence, initializeAuth } from 'firebase/auth';
import type { OpenAuth } from './types';

export const openAuth: OpenAuth = app =>
  initializeAuth(app, { persistence: indexedDBLocalPersistence });
