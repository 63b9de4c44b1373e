import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import ContactsScreen from '@views/contacts/ContactsScreen';

export type MailParams = {
  Contacts: undefined;
};

export const mailRoutes: RouteTable<MailParams> = {
  Contacts: { screen: ContactsScreen, path: 'contacts', roles: STAFF_ROLES },
};
