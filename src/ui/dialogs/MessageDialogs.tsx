import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { glyphs } from '../tokens';
import { Dialog, type DialogProps } from './Dialog';

type MessageProps = Pick<
  DialogProps,
  'visible' | 'title' | 'message' | 'onClose' | 'children'
>;

export interface ConfirmProps
  extends MessageProps,
    Pick<DialogProps, 'icon' | 'destructive' | 'error' | 'topmost'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  busy?: boolean;
}

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  busy,
  icon,
  ...dialog
}: ConfirmProps): ReactElement {
  return (
    <Dialog
      {...dialog}
      icon={icon ?? (dialog.destructive ? glyphs.warning : glyphs.question)}
      tone={dialog.destructive ? 'danger' : 'info'}
      action={{ label: confirmLabel, onPress: onConfirm, busy }}
    />
  );
}

export function SuccessDialog({
  closeLabel,
  ...dialog
}: MessageProps & { closeLabel?: string }): ReactElement {
  const { t } = useTranslation('ui');
  const action = { label: closeLabel ?? t('done'), onPress: dialog.onClose };
  return (
    <Dialog
      {...dialog}
      icon={glyphs.check}
      tone="success"
      cancelLabel={null}
      action={action}
    />
  );
}

export function ErrorDialog({
  title,
  ...dialog
}: Omit<MessageProps, 'title'> & { title?: string }): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  return (
    <Dialog
      {...dialog}
      title={title ?? t('error.title')}
      icon={glyphs.error}
      tone="danger"
      cancelLabel={null}
      action={{ label: t('common:close'), onPress: dialog.onClose }}
    />
  );
}
