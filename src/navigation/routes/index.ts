import type { RouteTable } from '@navigation/Route';
import { type AccountParams, accountRoutes } from './accountRoutes';
import { type ApiParams, apiRoutes } from './apiRoutes';
import { type ChatParams, chatRoutes } from './chatRoutes';
import { type DocumentParams, documentRoutes } from './documentRoutes';
import { type HistoryParams, historyRoutes } from './historyRoutes';
import { type KnowledgeParams, knowledgeRoutes } from './knowledgeRoutes';
import { type MachineParams, machineRoutes } from './machineRoutes';
import { type MailParams, mailRoutes } from './mailRoutes';
import { type OnCallParams, onCallRoutes } from './onCallRoutes';
import { type PlanParams, planRoutes } from './planRoutes';
import { type ReportParams, reportRoutes } from './reportRoutes';
import { type TelemetryParams, telemetryRoutes } from './telemetryRoutes';
import { type ThreadParams, threadRoutes } from './threadRoutes';
import { type TicketParams, ticketRoutes } from './ticketRoutes';
import { type WorkOrderParams, workOrderRoutes } from './workOrderRoutes';

/** Screens are given ids, never records, so what they show cannot go stale. */
export type RouteParams = AccountParams &
  MachineParams &
  TicketParams &
  ThreadParams &
  MailParams &
  OnCallParams &
  PlanParams &
  ReportParams &
  ApiParams &
  TelemetryParams &
  WorkOrderParams &
  HistoryParams &
  DocumentParams &
  ChatParams &
  KnowledgeParams;

export const routes: RouteTable<RouteParams> = {
  ...accountRoutes,
  ...machineRoutes,
  ...ticketRoutes,
  ...threadRoutes,
  ...mailRoutes,
  ...onCallRoutes,
  ...planRoutes,
  ...reportRoutes,
  ...apiRoutes,
  ...telemetryRoutes,
  ...workOrderRoutes,
  ...historyRoutes,
  ...documentRoutes,
  ...chatRoutes,
  ...knowledgeRoutes,
};
