import type { ReactElement } from 'react';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { SignInMethod } from '@models/signIn/SignInMethod';
import { glyphs, IconButton, Pill, RowCard } from '@ui';
import { METHOD_ICONS } from './methodIcons';
import { getMethodAddress, getMethodTitle } from './methodLabels';

interface Props {
  method: SignInMethod;
  providerName: string | null;
  /** Absent if the method cannot be removed. */
  onRemove?: () => void;
}

export default function MethodCard({
  method,
  providerName,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation('signIn');
  const formats = useFormats();
  const { kind, platform, createdAt, lastUsedAt, isUsable } = method;
  const title = getMethodTitle(t, method, providerName);
  const dates = [
    t('methods.added', { date: formats.date(createdAt) }),
    lastUsedAt && t('methods.lastUsed', { time: formats.dateTime(lastUsedAt) }),
  ];
  return (
    <RowCard
      testID="sign-in-method"
      icon={METHOD_ICONS[kind]}
      title={title}
      subtitle={platform ? t(`platform.${platform}`) : getMethodAddress(method)}
      body={compact(dates).join('\n')}
      badges={
        !isUsable && (
          <Pill
            tone="warning"
            icon={glyphs.warning}
            label={t('methods.unusable')}
          />
        )
      }
      trailing={
        onRemove && (
          <IconButton
            icon={glyphs.remove}
            label={t('remove.label', { method: title })}
            onPress={onRemove}
          />
        )
      }
    />
  );
}
