import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ownNameSchema,
  profiles,
  type Role,
  users,
} from '@models/accounts/User';
import { type Language, supportedLanguage } from '@models/common/Language';
import { customers } from '@models/machines/Customer';
import { useNavigator } from '@navigation/hooks';
import { appInfo } from '@services/device/appInfo';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useOwnWrite } from '@viewmodels/common/OwnWriteViewModel';
import {
  useMember,
  useOrganization,
} from '@viewmodels/common/SessionViewModel';
import { useOwnUser } from './OwnUserViewModel';

interface Renaming {
  isOpen: boolean;
  control: Control<{ displayName: string }>;
  busy: boolean;
  error: string | undefined;
  open(): void;
  save(): void;
  close(): void;
}

interface Account {
  name: string;
  email: string;
  role: Role;
  organization: string | undefined;
  customer: string | undefined;
  version: string;
  renaming: Renaming;
  language: Language;
  languageError: string | undefined;
  chooseLanguage(language: Language): void;
  openNotifications(): void;
  goBack(): void;
}

function useRenaming(id: string, displayName: string): Renaming {
  const [isOpen, setIsOpen] = useState(false);
  const form = useSchemaForm(ownNameSchema, { displayName });
  const write = useOwnWrite();
  return {
    isOpen,
    control: form.control,
    busy: write.busy,
    error: write.error,
    open() {
      form.reset({ displayName });
      write.clearError();
      setIsOpen(true);
    },
    save: form.handleSubmit(async fields => {
      const { ok } = await write.run(
        [users, profiles].map(({ name }) => ({ collection: name, id, fields })),
      );
      if (ok) {
        setIsOpen(false);
      }
    }),
    close: () => setIsOpen(false),
  };
}

export function useAccount(): Account {
  const { i18n } = useTranslation();
  const navigator = useNavigator();
  const { id, role, customerId } = useMember();
  const user = useOwnUser().record;
  const name = user?.displayName ?? '';
  const languageWrite = useOwnWrite();
  return {
    name,
    email: user?.email ?? '',
    role,
    organization: useOrganization()?.name,
    customer: useRecord(customers, customerId).record?.name,
    version: appInfo.version,
    renaming: useRenaming(id, name),
    language: supportedLanguage(i18n.language),
    languageError: languageWrite.error,
    chooseLanguage: language =>
      languageWrite.run([{ collection: users.name, id, fields: { language } }]),
    openNotifications: () => navigator.navigate('Notifications'),
    goBack: navigator.goBack,
  };
}
