import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import PermissionNotice from '@components/notifications/PermissionNotice';
import SmsNumberCard from '@components/notifications/SmsNumberCard';
import { Card, DetailFrame, Divider, MultiChipsField, Notice, Text } from '@ui';
import {
  type NotificationSettings,
  useNotificationSettings,
} from '@viewmodels/notifications/NotificationSettingsViewModel';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const settings = useNotificationSettings();
  const { phase, retry, isSmsAvailable, saveError } = settings;
  const hasEmail = settings.channels.includes('email');
  const introKey = isSmsAvailable ? 'intro' : 'introWithoutSms';
  return (
    <DetailFrame
      title={t('title')}
      onBack={settings.goBack}
      banner={<ConnectionBanner />}
      footer={!!saveError && <Notice tone="danger" message={saveError} />}
    >
      {phase === 'ready' ? (
        <>
          <Text>{t(hasEmail ? introKey : 'introWithoutEmail')}</Text>
          <PermissionNotice />
          {isSmsAvailable && <SmsNumberCard phone={settings.verifiedPhone} />}
          <ChannelsCard {...settings} />
          <Text variant="caption">{t('delayHint')}</Text>
        </>
      ) : (
        <AbsentRecord phase={phase} retry={retry} />
      )}
    </DetailFrame>
  );
}

function ChannelsCard({
  rows,
  channels,
  setChannels,
}: NotificationSettings): ReactElement {
  const { t } = useTranslation('notifications');
  const options = channels.map(value => ({
    value,
    label: t(`channel.${value}`),
  }));
  return (
    <Card>
      {rows.map(({ category, enabledChannels }, index) => (
        <Fragment key={category}>
          {index > 0 && <Divider />}
          <MultiChipsField
            label={t(`category.${category}`)}
            hint={t(`categoryHint.${category}`)}
            options={options}
            value={enabledChannels}
            onChange={selected => setChannels(category, selected)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
