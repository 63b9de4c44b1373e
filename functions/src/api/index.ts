import type { Subject } from '@server/pipeline/subject';
import { apiKeyHandlers } from './apiKeys';

export const api: Subject = { handlers: apiKeyHandlers };
