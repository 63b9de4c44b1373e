import type { RouteTable } from '@navigation/Route';
import { type AcademyParams, academyRoutes } from './academyRoutes';
import { type AccountParams, accountRoutes } from './accountRoutes';
import { type ApiParams, apiRoutes } from './apiRoutes';
import { type CatalogueParams, catalogueRoutes } from './catalogueRoutes';
import { type ChatParams, chatRoutes } from './chatRoutes';
import { type DecisionMapParams, decisionMapRoutes } from './decisionMapRoutes';
import { type DocumentParams, documentRoutes } from './documentRoutes';
import { type ErpParams, erpRoutes } from './erpRoutes';
import { type HistoryParams, historyRoutes } from './historyRoutes';
import { type ImportParams, importRoutes } from './importRoutes';
import { type KnowledgeParams, knowledgeRoutes } from './knowledgeRoutes';
import { type MachineParams, machineRoutes } from './machineRoutes';
import { type MailParams, mailRoutes } from './mailRoutes';
import { type OnCallParams, onCallRoutes } from './onCallRoutes';
import { type OrderParams, orderRoutes } from './orderRoutes';
import { type PartParams, partRoutes } from './partRoutes';
import { type PlanParams, planRoutes } from './planRoutes';
import { type PrivacyParams, privacyRoutes } from './privacyRoutes';
import { type RemoteParams, remoteRoutes } from './remoteRoutes';
import { type ReportParams, reportRoutes } from './reportRoutes';
import { type TelemetryParams, telemetryRoutes } from './telemetryRoutes';
import { type ThreadParams, threadRoutes } from './threadRoutes';
import { type TicketParams, ticketRoutes } from './ticketRoutes';
import { type WorkOrderParams, workOrderRoutes } from './workOrderRoutes';

/** Screens are given ids, never records, so what they show cannot go stale. */
export type RouteParams = AccountParams &
  MachineParams &
  ImportParams &
  TicketParams &
  ThreadParams &
  MailParams &
  OnCallParams &
  ErpParams &
  OrderParams &
  PartParams &
  CatalogueParams &
  PlanParams &
  PrivacyParams &
  RemoteParams &
  ReportParams &
  ApiParams &
  TelemetryParams &
  WorkOrderParams &
  HistoryParams &
  AcademyParams &
  DecisionMapParams &
  DocumentParams &
  ChatParams &
  KnowledgeParams;

export const routes: RouteTable<RouteParams> = {
  ...accountRoutes,
  ...machineRoutes,
  ...importRoutes,
  ...ticketRoutes,
  ...threadRoutes,
  ...mailRoutes,
  ...onCallRoutes,
  ...erpRoutes,
  ...orderRoutes,
  ...partRoutes,
  ...catalogueRoutes,
  ...planRoutes,
  ...privacyRoutes,
  ...remoteRoutes,
  ...reportRoutes,
  ...apiRoutes,
  ...telemetryRoutes,
  ...workOrderRoutes,
  ...historyRoutes,
  ...academyRoutes,
  ...decisionMapRoutes,
  ...documentRoutes,
  ...chatRoutes,
  ...knowledgeRoutes,
};
