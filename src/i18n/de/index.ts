import academy from './academy';
import accounts from './accounts';
import alerts from './alerts';
import api from './api';
import calls from './calls';
import catalogues from './catalogues';
import chat from './chat';
import common from './common';
import contacts from './contacts';
import decisionMaps from './decisionMaps';
import directory from './directory';
import crash from './crash';
import documents from './documents';
import erp from './erp';
import history from './history';
import home from './home';
import imports from './imports';
import knowledge from './knowledge';
import labels from './labels';
import machines from './machines';
import mail from './mail';
import maintenance from './maintenance';
import media from './media';
import notifications from './notifications';
import onCall from './onCall';
import orders from './orders';
import parts from './parts';
import people from './people';
import privacy from './privacy';
import remote from './remote';
import reports from './reports';
import settings from './settings';
import signIn from './signIn';
import sla from './sla';
import telemetry from './telemetry';
import thread from './thread';
import tickets from './tickets';
import triage from './triage';
import ui from './ui';
import workOrders from './workOrders';

export default {
  academy,
  accounts,
  alerts,
  api,
  calls,
  catalogues,
  chat,
  common,
  contacts,
  decisionMaps,
  directory,
  crash,
  documents,
  erp,
  history,
  home,
  imports,
  knowledge,
  labels,
  machines,
  mail,
  maintenance,
  media,
  notifications,
  onCall,
  orders,
  parts,
  people,
  privacy,
  remote,
  reports,
  settings,
  signIn,
  sla,
  telemetry,
  thread,
  tickets,
  triage,
  ui,
  workOrders,
};
