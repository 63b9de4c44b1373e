import { accounts } from './accounts';
import { alerts } from './alerts';
import { api } from './api';
import { calls } from './calls';
import { contacts } from './contacts';
import { effects } from './effects';
import { history } from './history';
import { knowledge } from './knowledge';
import { machines } from './machines';
import { mail } from './mail';
import { chat } from './manuals/chat';
import { library } from './manuals/library';
import { mediaFor } from './media';
import { onCall } from './onCall';
import type { Handler } from './pipeline/handler';
import type { Subject } from './pipeline/subject';
import { plans } from './plans';
import { reports } from './reports';
import { sms } from './sms';
import { telemetry } from './telemetry';
import { tickets } from './tickets';
import { triage } from './triage';

const features: Subject[] = [
  accounts,
  alerts,
  api,
  calls,
  chat,
  contacts,
  effects,
  history,
  knowledge,
  library,
  machines,
  mail,
  onCall,
  plans,
  reports,
  sms,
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
