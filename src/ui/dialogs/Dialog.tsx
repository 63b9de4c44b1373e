import type { ReactElement, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { PinnedArea } from '../frames/PinnedArea';
import { layout } from '../layout';
import { Button, type Action } from '../primitives/Button';
import { IconButton } from '../primitives/IconButton';
import { IconWell } from '../primitives/IconWell';
import { Notice } from '../primitives/Notice';
import { Text } from '../primitives/Text';
import { glyphs, space, type IconName, type Tone } from '../tokens';
import { DialogScroller } from './DialogScroller';
import { DialogShell } from './DialogShell';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string | null;
  onClose: () => void;
  /** Centres the title and message under a disc. */
  icon?: IconName;
  tone?: Tone;
  /** The main button. Without one, the dialog has a close button in its corner. */
  action?: Action;
  /** The children are a form with their own buttons, so a tap outside does not close the dialog. */
  hasForm?: boolean;
  destructive?: boolean;
  /** For a dialog that appears unprompted, possibly over another. */
  topmost?: boolean;
  /** The quiet button beside the action; null leaves it out. */
  cancelLabel?: string | null;
  error?: string | null;
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
  /** Stays in view below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function Dialog(props: DialogProps): ReactElement | null {
  const {
    visible,
    title,
    message,
    onClose,
    icon,
    tone,
    action,
    error,
    header,
    footer,
    children,
  } = props;
  const { t } = useTranslation();
  if (!visible) {
    return null;
  }
  const close = (): void => {
    if (!action?.busy) {
      onClose();
    }
  };
  const heading = (
    <Text role="heading" aria-level={2} variant="section" centered={!!icon}>
      {title}
    </Text>
  );
  return (
    // A stray tap outside must not discard an entry or answer a question.
    <DialogShell
      label={title}
      topmost={props.topmost}
      onRequestClose={close}
      onPressOutside={action || props.hasForm ? Keyboard.dismiss : close}
    >
      {!icon && (
        <PinnedArea style={[styles.inset, !action && styles.besideClose]}>
          {heading}
        </PinnedArea>
      )}
      {!action && (
        <IconButton
          icon={glyphs.close}
          label={t('close')}
          onPress={close}
          style={styles.close}
        />
      )}
      {!!header && <PinnedArea style={styles.inset}>{header}</PinnedArea>}
      <DialogScroller>
        {icon && (
          <View style={layout.centered}>
            <IconWell round icon={icon} tone={tone} size={72} />
          </View>
        )}
        {icon && heading}
        {!!message && <Text centered={!!icon}>{message}</Text>}
        {children}
      </DialogScroller>
      {!!(error || footer || action) && (
        <PinnedArea style={styles.inset}>
          {!!error && <Notice tone="danger" message={error} />}
          {footer}
          {action && <Buttons {...props} action={action} />}
        </PinnedArea>
      )}
    </DialogShell>
  );
}

function Buttons({
  action,
  destructive,
  cancelLabel,
  onClose,
}: DialogProps & { action: Action }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      {cancelLabel !== null && (
        <Button
          variant="quiet"
          label={cancelLabel ?? t('cancel')}
          disabled={action.busy}
          onPress={onClose}
          style={styles.button}
        />
      )}
      <Button
        {...action}
        variant={destructive ? 'danger' : 'primary'}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  inset: { gap: space.md, paddingHorizontal: space.gutter },
  besideClose: { paddingRight: 60 },
  close: { position: 'absolute', top: 11, right: 10, zIndex: 1 },
  // Labels too long to sit abreast stack, with the action on top.
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: 10 },
  button: { flexGrow: 1, minWidth: '45%' },
});
