import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { API_KEY_ICON } from '@components/api/ApiKeyCard';
import { CALL_ICONS } from '@components/calls/callIcons';
import { REVIEW_ICON } from '@components/knowledge/knowledgeIcons';
import { PLAN_ICON, TERMS_ICON } from '@components/plans/planIcons';
import { REPORT_ICON } from '@components/reports/ReportBody';
import { ALARM_ICON } from '@components/telemetry/telemetryIcons';
import { TRIAGE_ICON } from '@components/triage/triageLooks';
import { glyphs, type IconName, TileGrid } from '@ui';
import {
  type ShortcutScreen,
  useShortcuts,
} from '@viewmodels/home/ShortcutsViewModel';

const ICONS: Record<ShortcutScreen, IconName> = {
  Tickets: glyphs.ticket,
  Machines: glyphs.machine,
  Triage: TRIAGE_ICON,
  Mailbox: glyphs.mail,
  Contacts: 'card-account-mail-outline',
  ManualChat: glyphs.chat,
  Documents: glyphs.manual,
  Articles: glyphs.article,
  Alarms: ALARM_ICON,
  ApiKeys: API_KEY_ICON,
  OnCall: CALL_ICONS.onCall,
  LogCall: CALL_ICONS.log,
  QuestionGroups: REVIEW_ICON,
  Reports: REPORT_ICON,
  Policy: TERMS_ICON,
  Plans: PLAN_ICON,
  Invites: 'account-plus-outline',
};

export default function ShortcutTiles(): ReactElement {
  const { t } = useTranslation('home');
  const tiles = useShortcuts().map(({ screen, open }) => ({
    label: t(`shortcut.${screen}`),
    icon: ICONS[screen],
    onPress: open,
  }));
  return <TileGrid tiles={tiles} />;
}
