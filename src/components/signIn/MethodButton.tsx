import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { MethodKind } from '@models/signIn/SignInMethod';
import { Button, Notice } from '@ui';
import { METHOD_ICONS } from './methodIcons';

interface Props {
  kind: MethodKind;
  label: string;
  isPrimary?: boolean;
  status?: { busy?: boolean; error?: string };
  onPress(): void;
}

export default function MethodButton({
  kind,
  label,
  isPrimary,
  status,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Button
        variant={isPrimary ? 'primary' : 'outline'}
        icon={METHOD_ICONS[kind]}
        label={label}
        busy={status?.busy}
        onPress={onPress}
      />
      {!!status?.error && (
        <Notice
          tone="danger"
          message={status.error}
          action={{ label: t('retry'), onPress }}
        />
      )}
    </>
  );
}
