import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutButton from '@components/accounts/SignOutButton';
import ConnectionBanner from '@components/common/ConnectionBanner';
import NameDialog from '@components/common/NameDialog';
import {
  getSettingsLinks,
  SETTINGS_GROUPS,
  type SettingsGroup,
} from '@components/settings/settingsLinks';
import TimeZoneDialog from '@components/settings/TimeZoneDialog';
import { LANGUAGE_CHOICES, LANGUAGE_NAMES } from '@models/common/Language';
import {
  Avatar,
  ChoiceDialog,
  DetailFrame,
  glyphs,
  IconButton,
  MenuCard,
  type MenuItem,
  Notice,
  Pill,
  RowCard,
  Text,
} from '@ui';
import { useScreenLinks } from '@viewmodels/common/ScreenLinksViewModel';
import {
  type Settings,
  useSettings,
} from '@viewmodels/settings/SettingsViewModel';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'accounts']);
  const settings = useSettings();
  const { language, organizationNameEditor, timeZoneEditor } = settings;
  return (
    <DetailFrame
      title={t('title')}
      onBack={settings.goBack}
      banner={<ConnectionBanner />}
      summary={<AccountCard {...settings} />}
    >
      {!!language.error && <Notice tone="danger" message={language.error} />}
      <SettingsGroups {...settings} />
      <SignOutButton variant="outline" />
      <Text centered variant="caption">
        {t('version', { version: settings.version })}
      </Text>
      <ChoiceDialog
        visible={language.isOpen}
        title={t('language')}
        options={LANGUAGE_CHOICES}
        value={language.value}
        onChange={language.choose}
        onClose={() => language.setIsOpen(false)}
      />
      <NameDialog
        editor={settings.userNameEditor}
        title={t('changeName')}
        label={t('accounts:yourName')}
        hint={t('nameHint')}
      />
      {organizationNameEditor && (
        <NameDialog
          editor={organizationNameEditor}
          title={t('changeName')}
          label={t('accounts:welcome.organizationName')}
          hint={t('organizationNameHint')}
        />
      )}
      {timeZoneEditor && <TimeZoneDialog editor={timeZoneEditor} />}
    </DetailFrame>
  );
}

function AccountCard(settings: Settings): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <RowCard
      leading={<Avatar name={settings.userName} size={48} />}
      title={settings.userName}
      subtitle={settings.customerName || settings.organizationName}
      body={settings.address}
      badges={<Pill tone="info" label={t(`common:role.${settings.role}`)} />}
      trailing={
        <IconButton
          icon={glyphs.edit}
          label={t('changeName')}
          onPress={settings.userNameEditor.open}
        />
      }
    />
  );
}

function SettingsGroups({
  language,
  organizationName,
  organizationNameEditor,
  timeZoneEditor,
}: Settings): ReactElement[] {
  const { t, i18n } = useTranslation(['settings', 'accounts']);
  const links = useScreenLinks(getSettingsLinks(i18n));
  const dialogItems: Partial<Record<SettingsGroup, (MenuItem | null)[]>> = {
    account: [
      {
        icon: 'translate',
        label: t('language'),
        hint: LANGUAGE_NAMES[language.value],
        onPress: () => language.setIsOpen(true),
      },
    ],
    organization: [
      organizationNameEditor && {
        icon: 'office-building-cog-outline',
        label: t('accounts:welcome.organizationName'),
        hint: organizationName,
        onPress: organizationNameEditor.open,
      },
      timeZoneEditor && {
        icon: 'map-clock-outline',
        label: t('timeZone'),
        hint: timeZoneEditor.timeZone,
        onPress: timeZoneEditor.open,
      },
    ],
  };
  return SETTINGS_GROUPS.map(group => {
    const linkItems = links.filter(link => link.group === group);
    return (
      <MenuCard
        key={group}
        title={t(`group.${group}`)}
        items={[...compact(dialogItems[group] ?? []), ...linkItems]}
      />
    );
  });
}
