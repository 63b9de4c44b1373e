import type { i18n } from 'i18next';
import { ACADEMY_ICONS } from '@components/academy/academyIcons';
import { CALL_ICONS } from '@components/calls/callIcons';
import { CATALOGUE_ICONS } from '@components/catalogues/catalogueStyles';
import type { ScreenLink } from '@components/common/ScreenLink';
import { MAP_ICON } from '@components/decisionMaps/mapStyles';
import { REVIEW_ICON } from '@components/knowledge/knowledgeIcons';
import { ORDER_ICON, STOCK_ICON } from '@components/parts/partIcons';
import { REPORT_ICON } from '@components/reports/ReportBody';
import { ALARM_ICON } from '@components/telemetry/telemetryIcons';
import { TRIAGE_ICON } from '@components/triage/triageLooks';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import { glyphs } from '@ui';

/** `tiles` is for daily work and holds at most six links. Set-up screens belong in Settings. */
export type HomeGroup = 'tiles' | 'service' | 'library';

export const getHomeLinks = ({ t }: i18n): ScreenLink<HomeGroup>[] => [
  {
    group: 'tiles',
    screen: 'Tickets',
    icon: glyphs.ticket,
    label: t('home:shortcut.Tickets'),
  },
  {
    group: 'tiles',
    screen: 'Machines',
    icon: glyphs.machine,
    label: t('home:shortcut.Machines'),
  },
  {
    group: 'tiles',
    screen: 'Planner',
    icon: MAINTENANCE_ICONS.planner,
    label: t('maintenance:title'),
  },
  {
    group: 'tiles',
    screen: 'ManualChat',
    icon: glyphs.chat,
    label: t('home:shortcut.ManualChat'),
  },
  {
    group: 'tiles',
    screen: 'Orders',
    icon: ORDER_ICON,
    label: t('orders:title'),
  },
  {
    group: 'tiles',
    screen: 'LogCall',
    icon: CALL_ICONS.log,
    label: t('home:shortcut.LogCall'),
  },
  {
    group: 'service',
    screen: 'Triage',
    icon: TRIAGE_ICON,
    label: t('home:shortcut.Triage'),
  },
  {
    group: 'service',
    screen: 'Alarms',
    icon: ALARM_ICON,
    label: t('home:shortcut.Alarms'),
  },
  {
    group: 'service',
    screen: 'OnCall',
    icon: CALL_ICONS.onCall,
    label: t('home:shortcut.OnCall'),
  },
  {
    group: 'service',
    screen: 'Parts',
    icon: STOCK_ICON,
    label: t('parts:title'),
  },
  {
    group: 'service',
    screen: 'Customers',
    icon: glyphs.company,
    label: t('directory:customer.many'),
  },
  {
    group: 'service',
    screen: 'Contacts',
    icon: 'card-account-mail-outline',
    label: t('home:shortcut.Contacts'),
  },
  {
    group: 'service',
    screen: 'Reports',
    icon: REPORT_ICON,
    label: t('home:shortcut.Reports'),
  },
  {
    group: 'library',
    screen: 'Documents',
    icon: glyphs.manual,
    label: t('home:shortcut.Documents'),
  },
  {
    group: 'library',
    screen: 'Articles',
    icon: glyphs.article,
    label: t('home:shortcut.Articles'),
  },
  {
    group: 'library',
    screen: 'DecisionMaps',
    icon: MAP_ICON,
    label: t('decisionMaps:title'),
  },
  {
    group: 'library',
    screen: 'Catalogues',
    icon: CATALOGUE_ICONS.catalogue,
    label: t('catalogues:listTitle'),
  },
  {
    group: 'library',
    screen: 'Academy',
    icon: ACADEMY_ICONS.course,
    label: t('academy:title'),
  },
  {
    group: 'library',
    screen: 'QuestionGroups',
    icon: REVIEW_ICON,
    label: t('home:shortcut.QuestionGroups'),
  },
];
