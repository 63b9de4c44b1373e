import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { renameOrganization } from '@models/accounts/OrganizationOperations';
import {
  getUserAddress,
  profiles,
  type Role,
  users,
} from '@models/accounts/User';
import { type Language, supportedLanguage } from '@models/common/Language';
import { mayRun } from '@models/common/Operation';
import { customers } from '@models/machines/Customer';
import { useNavigator } from '@navigation/hooks';
import { appInfo } from '@services/device/appInfo';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import {
  type NameEditor,
  useNameEditor,
} from '@viewmodels/common/DialogFormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useOwnWrite } from '@viewmodels/common/OwnWriteViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { type TimeZoneEditor, useTimeZoneEditor } from './TimeZoneViewModel';

interface LanguagePicker {
  value: Language;
  isOpen: boolean;
  error: string | undefined;
  setIsOpen(isOpen: boolean): void;
  choose(language: Language): void;
}

export interface Settings {
  userName: string;
  address: string;
  role: Role;
  organizationName: string;
  /** Empty for staff. */
  customerName: string;
  version: string;
  userNameEditor: NameEditor;
  /** Null for a member who may not rename the organisation. */
  organizationNameEditor: NameEditor | null;
  timeZoneEditor: TimeZoneEditor | null;
  language: LanguagePicker;
  goBack(): void;
}

function useUserNameEditor(id: string, userName: string): NameEditor {
  const write = useOwnWrite();
  return useNameEditor(userName, {
    ...write,
    run: ({ name: displayName }) =>
      write.run(
        [users, profiles].map(({ name: collection }) => ({
          collection,
          id,
          fields: { displayName },
        })),
      ),
  });
}

function useLanguagePicker(id: string): LanguagePicker {
  const { i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { run, error } = useOwnWrite();
  return {
    value: supportedLanguage(i18n.language),
    isOpen,
    error,
    setIsOpen,
    choose: language =>
      run([{ collection: users.name, id, fields: { language } }]),
  };
}

export function useSettings(): Settings {
  const member = useMember();
  const user = useOwnUser().record;
  const userName = user?.displayName ?? '';
  const organizationName = useOrganization()?.name ?? '';
  const organizationNameEditor = useNameEditor(
    organizationName,
    useOperation(renameOrganization),
  );
  return {
    userName,
    address: user ? getUserAddress(user) : '',
    role: member.role,
    organizationName,
    customerName: useRecord(customers, member.customerId).record?.name ?? '',
    version: appInfo.version,
    userNameEditor: useUserNameEditor(member.id, userName),
    organizationNameEditor: mayRun(member, renameOrganization)
      ? organizationNameEditor
      : null,
    timeZoneEditor: useTimeZoneEditor(),
    language: useLanguagePicker(member.id),
    goBack: useNavigator().goBack,
  };
}
