import type { Subject } from '@server/pipeline/subject';

export const knowledge: Subject = {};
