import { accounts } from './accounts';
import { effects } from './effects';
import { machines } from './machines';
import { mediaFor } from './media';
import type { Handler } from './pipeline/handler';
import type { Subject } from './pipeline/subject';

const features: Subject[] = [accounts, effects, machines];

export const subjects: Subject[] = [...features, mediaFor(features)];

const handlers = new Map(
  subjects
    .flatMap(subject => subject.handlers ?? [])
    .map(handler => [handler.operation.type, handler]),
);

export const handlerFor = (type: string): Handler | undefined =>
  handlers.get(type);
