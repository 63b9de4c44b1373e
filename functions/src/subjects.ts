import { academy } from './academy';
import { accounts } from './accounts';
import { alerts } from './alerts';
import { api } from './api';
import { calls } from './calls';
import { catalogues } from './catalogues';
import { contacts } from './contacts';
import { decisionMaps } from './decisionMaps';
import { effects } from './effects';
import { erp } from './erp';
import { history } from './history';
import { imports } from './imports';
import { knowledge } from './knowledge';
import { labels } from './labels';
import { machines } from './machines';
import { mail } from './mail';
import { maintenance } from './maintenance';
import { chat } from './manuals/chat';
import { library } from './manuals/library';
import { mediaFor } from './media';
import { onCall } from './onCall';
import { orders } from './orders';
import { parts } from './parts';
import type { Handler } from './pipeline/handler';
import type { Subject } from './pipeline/subject';
import { plans } from './plans';
import { prefetch } from './prefetch';
import { privacy } from './privacy';
import { remote } from './remote';
import { reports } from './reports';
import { signIn } from './signIn';
import { sms } from './sms';
import { telemetry } from './telemetry';
import { tickets } from './tickets';
import { triage } from './triage';
import { workOrders } from './workOrders';

const features: Subject[] = [
  academy,
  accounts,
  alerts,
  api,
  calls,
  catalogues,
  chat,
  contacts,
  decisionMaps,
  effects,
  erp,
  history,
  imports,
  knowledge,
  labels,
  library,
  machines,
  mail,
  maintenance,
  onCall,
  orders,
  parts,
  plans,
  prefetch,
  privacy,
  remote,
  reports,
  signIn,
  sms,
  telemetry,
  tickets,
  triage,
  workOrders,
];

export const subjects: Subject[] = [...features, mediaFor(features)];

const handlers = new Map(
  subjects
    .flatMap(subject => subject.handlers ?? [])
    .map(handler => [handler.operation.type, handler]),
);

export const handlerFor = (type: string): Handler | undefined =>
  handlers.get(type);
