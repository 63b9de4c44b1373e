import type { SystemSettings } from './types';

export const systemSettings: SystemSettings = { open: null };
