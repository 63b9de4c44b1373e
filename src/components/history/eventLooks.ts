import { MAP_ICON } from '@components/decisionMaps/mapStyles';
import { ORDER_STYLES } from '@components/orders/OrderStatusPill';
import { ORDER_ICON } from '@components/parts/partIcons';
import { ERASURE_ICON } from '@components/privacy/privacyIcons';
import { REMOTE_ICONS } from '@components/remote/remoteIcons';
import { ALARM_ICON, ALARM_STYLES } from '@components/telemetry/telemetryIcons';
import { TRIAGE_ICON } from '@components/triage/triageLooks';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import { topicOf } from '@models/history/HistoryEvent';
import type { Happening } from '@models/history/Voice';
import { glyphs, type IconName, type Tone } from '@ui';

interface Look {
  icon: IconName;
  tone: Tone;
}

/** By the status reached, by kind, or by topic. */
const LOOKS: Record<string, Look> = {
  resolved: { icon: glyphs.success, tone: 'success' },
  closed: { icon: 'check-all', tone: 'success' },
  machine: { icon: glyphs.machine, tone: 'neutral' },
  'machine.confirmed': { icon: glyphs.success, tone: 'success' },
  'machine.personalDataErased': { icon: 'eraser', tone: 'neutral' },
  'machine.rejected': { icon: glyphs.error, tone: 'danger' },
  'machine.claimContested': { icon: glyphs.warning, tone: 'warning' },
  ticket: { icon: glyphs.ticket, tone: 'neutral' },
  'ticket.opened': { icon: glyphs.ticket, tone: 'info' },
  'ticket.assigned': { icon: glyphs.person, tone: 'neutral' },
  'ticket.statusChanged': { icon: 'swap-horizontal', tone: 'neutral' },
  'ticket.priorityChanged': { icon: 'flag-outline', tone: 'neutral' },
  'ticket.rated': { icon: 'star-outline', tone: 'info' },
  'ticket.redacted': { icon: 'eraser', tone: 'neutral' },
  'ticket.tagged': { icon: 'tag-outline', tone: 'neutral' },
  'ticket.callLogged': { icon: 'phone-outline', tone: 'info' },
  'ticket.callRequested': { icon: 'phone-incoming-outline', tone: 'info' },
  'ticket.callRequestCancelled': { icon: 'phone-off-outline', tone: 'neutral' },
  'ticket.videoCallStarted': { icon: REMOTE_ICONS.call, tone: 'info' },
  'ticket.videoCallMissed': { icon: REMOTE_ICONS.cameraOff, tone: 'warning' },
  'ticket.videoCallDeclined': { icon: REMOTE_ICONS.cameraOff, tone: 'neutral' },
  'ticket.videoCallEnded': { icon: REMOTE_ICONS.call, tone: 'info' },
  'ticket.videoCallAbandoned': { icon: REMOTE_ICONS.call, tone: 'warning' },
  'ticket.videoCallEdited': { icon: glyphs.edit, tone: 'info' },
  'ticket.videoCallRecordingAllowed': {
    icon: REMOTE_ICONS.record,
    tone: 'neutral',
  },
  'ticket.videoCallRecorded': { icon: REMOTE_ICONS.record, tone: 'info' },
  'ticket.escalated': { icon: 'bell-ring-outline', tone: 'danger' },
  'ticket.acknowledged': { icon: 'bell-check-outline', tone: 'success' },
  message: { icon: 'message-text-outline', tone: 'info' },
  'message.noted': { icon: glyphs.locked, tone: 'warning' },
  'message.acknowledged': { icon: glyphs.mail, tone: 'neutral' },
  'message.bounced': { icon: 'email-alert-outline', tone: 'danger' },
  mapRun: { icon: MAP_ICON, tone: 'info' },
  privacy: { icon: ERASURE_ICON, tone: 'warning' },
  triage: { icon: TRIAGE_ICON, tone: 'warning' },
  'triage.breach': { icon: glyphs.error, tone: 'danger' },
  sla: { icon: 'clock-alert-outline', tone: 'warning' },
  'sla.breach': { icon: glyphs.error, tone: 'danger' },
  order: { icon: ORDER_ICON, tone: 'info' },
  'order.confirmed': ORDER_STYLES.confirmed,
  'order.shipped': ORDER_STYLES.shipped,
  'order.cancelled': ORDER_STYLES.cancelled,
  alarm: { icon: ALARM_ICON, tone: 'neutral' },
  'alarm.raised': ALARM_STYLES.active,
  'alarm.recovered': ALARM_STYLES.recovered,
  workOrder: { icon: MAINTENANCE_ICONS.workOrder, tone: 'info' },
  'workOrder.completed': { icon: glyphs.success, tone: 'success' },
  maintenance: { icon: MAINTENANCE_ICONS.plan, tone: 'neutral' },
  planner: { icon: MAINTENANCE_ICONS.planner, tone: 'warning' },
  manual: { icon: glyphs.chat, tone: 'info' },
};

export const lookOf = ({ kind, changes }: Happening): Look =>
  LOOKS[String(changes.status?.to)] ??
  LOOKS[kind] ??
  LOOKS[topicOf(kind)] ?? { icon: glyphs.history, tone: 'neutral' };
