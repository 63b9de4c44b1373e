import accounts from './accounts';
import alerts from './alerts';
import api from './api';
import calls from './calls';
import chat from './chat';
import common from './common';
import contacts from './contacts';
import documents from './documents';
import history from './history';
import home from './home';
import knowledge from './knowledge';
import machines from './machines';
import mail from './mail';
import media from './media';
import notifications from './notifications';
import onCall from './onCall';
import reports from './reports';
import sla from './sla';
import telemetry from './telemetry';
import thread from './thread';
import tickets from './tickets';
import triage from './triage';
import ui from './ui';
import workOrders from './workOrders';

export default {
  accounts,
  alerts,
  api,
  calls,
  chat,
  common,
  contacts,
  documents,
  history,
  home,
  knowledge,
  machines,
  mail,
  media,
  notifications,
  onCall,
  reports,
  sla,
  telemetry,
  thread,
  tickets,
  triage,
  ui,
  workOrders,
};
