import type { Subject } from '@server/pipeline/subject';

export const tickets: Subject = {};
