import type { Subject } from '@server/pipeline/subject';

export const chat: Subject = {};
