import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import ContactsScreen from '@views/contacts/ContactsScreen';
import MailboxScreen from '@views/mail/MailboxScreen';
import TriageItemScreen from '@views/triage/TriageItemScreen';
import TriageScreen from '@views/triage/TriageScreen';

export type MailParams = {
  Contacts: undefined;
  Triage: undefined;
  TriageItem: { itemId: string };
  Mailbox: undefined;
};

export const mailRoutes: RouteTable<MailParams> = {
  Contacts: { screen: ContactsScreen, path: 'contacts', roles: STAFF_ROLES },
  Triage: { screen: TriageScreen, path: 'triage', roles: STAFF_ROLES },
  TriageItem: {
    screen: TriageItemScreen,
    path: 'triage/:itemId',
    roles: STAFF_ROLES,
  },
  Mailbox: { screen: MailboxScreen, path: 'service-mailbox', roles: ['admin'] },
};
