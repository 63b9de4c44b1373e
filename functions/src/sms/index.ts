import type { Subject } from '@server/pipeline/subject';
import { verificationHandlers } from './verification';

export const sms: Subject = { handlers: verificationHandlers };
