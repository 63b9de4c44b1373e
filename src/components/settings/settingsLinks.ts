import type { i18n } from 'i18next';
import { API_KEY_ICON } from '@components/api/ApiKeyCard';
import type { ScreenLink } from '@components/common/ScreenLink';
import { ERP_ICON } from '@components/erp/EndpointEditor';
import { IMPORT_ICON, LABELS_ICON } from '@components/imports/importIcons';
import { PLAN_ICON, TERMS_ICON } from '@components/plans/planIcons';
import { ERASURE_ICON, PRIVACY_ICON } from '@components/privacy/privacyIcons';
import { METHOD_ICONS } from '@components/signIn/methodIcons';
import { glyphs } from '@ui';

export const SETTINGS_GROUPS = [
  'account',
  'organization',
  'service',
  'connections',
  'data',
] as const;
export type SettingsGroup = (typeof SETTINGS_GROUPS)[number];

export const MODULES_ICON = 'view-grid-outline';

export const getSettingsLinks = ({ t }: i18n): ScreenLink<SettingsGroup>[] => [
  {
    group: 'account',
    screen: 'Notifications',
    icon: glyphs.alerts,
    label: t('notifications:title'),
  },
  {
    group: 'account',
    screen: 'SignInMethods',
    icon: METHOD_ICONS.passkey,
    label: t('signIn:methods.title'),
  },
  {
    group: 'account',
    screen: 'Privacy',
    icon: PRIVACY_ICON,
    label: t('privacy:title'),
  },
  {
    group: 'organization',
    screen: 'People',
    icon: glyphs.people,
    label: t('people:title'),
  },
  {
    group: 'organization',
    screen: 'Invites',
    icon: glyphs.invite,
    label: t('accounts:invites.title'),
  },
  {
    group: 'organization',
    screen: 'Modules',
    icon: MODULES_ICON,
    label: t('settings:modules.title'),
  },
  {
    group: 'organization',
    screen: 'DeletionRequests',
    icon: ERASURE_ICON,
    label: t('privacy:requests.title'),
  },
  {
    group: 'service',
    screen: 'Models',
    icon: glyphs.machine,
    label: t('directory:model.many'),
  },
  {
    group: 'service',
    screen: 'Policy',
    icon: TERMS_ICON,
    label: t('sla:policy.title'),
  },
  {
    group: 'service',
    screen: 'Plans',
    icon: PLAN_ICON,
    label: t('sla:plan.many'),
  },
  {
    group: 'connections',
    screen: 'Mailbox',
    icon: glyphs.mail,
    label: t('mail:title'),
  },
  {
    group: 'connections',
    screen: 'Erp',
    icon: ERP_ICON,
    label: t('erp:title'),
  },
  {
    group: 'connections',
    screen: 'ApiKeys',
    icon: API_KEY_ICON,
    label: t('api:title'),
  },
  {
    group: 'data',
    screen: 'Imports',
    icon: IMPORT_ICON,
    label: t('imports:title'),
  },
  {
    group: 'data',
    screen: 'Labels',
    icon: LABELS_ICON,
    label: t('labels:title'),
  },
];
