import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutButton from '@components/accounts/SignOutButton';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { LANGUAGES } from '@models/common/Language';
import {
  Avatar,
  Card,
  ChipsField,
  DetailFrame,
  Dialog,
  FormText,
  glyphs,
  IconButton,
  RowCard,
  ValueRows,
} from '@ui';
import { useAccount } from '@viewmodels/accounts/AccountViewModel';

export default function AccountScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common', 'notifications']);
  const { renaming, ...account } = useAccount();
  const facts = [
    { label: t('account.organization'), value: account.organization ?? '' },
    { label: t('role'), value: t(`common:role.${account.role}`) },
    { label: t('company'), value: account.customer ?? '' },
    { label: t('account.version'), value: account.version },
  ];

  return (
    <DetailFrame
      title={t('account.title')}
      onBack={account.goBack}
      banner={<ConnectionBanner />}
      summary={
        <RowCard
          leading={<Avatar name={account.name} size={48} />}
          title={account.name}
          body={account.email}
          trailing={
            <IconButton
              icon={glyphs.edit}
              label={t('account.changeName')}
              onPress={renaming.open}
            />
          }
        />
      }
    >
      <Card>
        <ChipsField
          label={t('account.language')}
          options={LANGUAGES.map(lng => ({
            value: lng,
            label: t('languageName', { lng }),
          }))}
          value={account.language}
          onChange={account.chooseLanguage}
          error={account.languageError}
        />
      </Card>
      <RowCard
        icon={glyphs.alerts}
        title={t('notifications:title')}
        body={t('notifications:accountHint')}
        onPress={account.openNotifications}
      />
      <Card>
        <ValueRows rows={facts.filter(({ value }) => value)} />
      </Card>
      <SignOutButton variant="outline" />
      <Dialog
        visible={renaming.isOpen}
        title={t('account.changeName')}
        error={renaming.error}
        action={{
          label: t('common:save'),
          busy: renaming.busy,
          onPress: renaming.save,
        }}
        onClose={renaming.close}
      >
        <FormText
          autoFocus
          control={renaming.control}
          name="displayName"
          label={t('yourName')}
          hint={t('account.nameHint')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={renaming.save}
        />
      </Dialog>
    </DetailFrame>
  );
}
