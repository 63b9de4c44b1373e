import type { Subject } from '@server/pipeline/subject';
import { endpointHandlers } from './endpointHandlers';

export const erp: Subject = { handlers: endpointHandlers };
