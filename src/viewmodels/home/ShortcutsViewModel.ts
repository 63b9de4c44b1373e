import type { Module } from '@models/accounts/Organization';
import { type Role, STAFF_ROLES } from '@models/accounts/User';
import { useNavigator } from '@navigation/hooks';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';

export type ShortcutScreen =
  | 'Tickets'
  | 'Machines'
  | 'Contacts'
  | 'Triage'
  | 'Mailbox'
  | 'ManualChat'
  | 'Documents'
  | 'Articles'
  | 'Alarms'
  | 'ApiKeys'
  | 'OnCall'
  | 'LogCall'
  | 'QuestionGroups'
  | 'Reports'
  | 'Policy'
  | 'Plans'
  | 'Invites';

const SHORTCUTS: {
  screen: ShortcutScreen;
  roles?: readonly Role[];
  module?: Module;
}[] = [
  { screen: 'Tickets' },
  { screen: 'Triage', roles: STAFF_ROLES },
  { screen: 'Machines' },
  { screen: 'ManualChat', module: 'manuals' },
  { screen: 'Documents', module: 'manuals', roles: STAFF_ROLES },
  { screen: 'Articles', module: 'knowledge' },
  { screen: 'QuestionGroups', module: 'manuals', roles: STAFF_ROLES },
  { screen: 'Reports' },
  { screen: 'Contacts', roles: STAFF_ROLES },
  { screen: 'Alarms', module: 'iot', roles: STAFF_ROLES },
  { screen: 'Mailbox', roles: ['admin'] },
  { screen: 'OnCall', module: 'onCall' },
  { screen: 'LogCall', roles: STAFF_ROLES },
  { screen: 'Policy', roles: ['admin'] },
  { screen: 'Plans', roles: ['admin'] },
  { screen: 'Invites', roles: ['admin'] },
  { screen: 'ApiKeys', roles: ['admin'] },
];

export interface Shortcut {
  screen: ShortcutScreen;
  open(): void;
}

export function useShortcuts(): Shortcut[] {
  const navigator = useNavigator();
  const { role } = useMember();
  const enabledModules = useOrganization()?.enabledModules ?? [];
  return SHORTCUTS.filter(({ roles }) => !roles || roles.includes(role))
    .filter(({ module }) => !module || enabledModules.includes(module))
    .map(({ screen }) => ({ screen, open: () => navigator.navigate(screen) }));
}
