import { accounts } from './accounts';
import { api } from './api';
import { contacts } from './contacts';
import { effects } from './effects';
import { history } from './history';
import { knowledge } from './knowledge';
import { machines } from './machines';
import { mail } from './mail';
import { chat } from './manuals/chat';
import { library } from './manuals/library';
import { mediaFor } from './media';
import type { Handler } from './pipeline/handler';
import type { Subject } from './pipeline/subject';
import { plans } from './plans';
import { telemetry } from './telemetry';
import { tickets } from './tickets';
import { triage } from './triage';

const features: Subject[] = [
  accounts,
  api,
  chat,
  contacts,
  effects,
  history,
  knowledge,
  library,
  machines,
  mail,
  plans,
  telemetry,
  tickets,
  triage,
];

export const subjects: Subject[] = [...features, mediaFor(features)];

const handlers = new Map(
  subjects
    .flatMap(subject => subject.handlers ?? [])
    .map(handler => [handler.operation.type, handler]),
);

export const handlerFor = (type: string): Handler | undefined =>
  handlers.get(type);
