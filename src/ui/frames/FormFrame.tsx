import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { layout, useIsWide } from '../layout';
import { Button, type Action } from '../primitives/Button';
import { Notice } from '../primitives/Notice';
import { Pill, type PillProps } from '../primitives/Pill';
import { DetailFrame, type FrameProps } from './Frame';

interface Props extends Omit<FrameProps, 'summary' | 'body'> {
  /** What the form is about, as pills in the header. */
  context?: readonly Pick<PillProps, 'label' | 'icon'>[];
  submit: Action;
  /** Why the last try failed. */
  error?: string | null;
  onCancel?: () => void;
}

/** Holds one or more `FormCard`s above the submit and cancel buttons. */
export function FormFrame({
  context = [],
  submit,
  error,
  onBack,
  onCancel = onBack,
  children,
  ...frame
}: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const pills = context.length > 0 && (
    <View style={layout.wrap}>
      {context.map((pill, index) => (
        <Pill key={index} {...pill} variant="onHeader" />
      ))}
    </View>
  );
  return (
    <DetailFrame {...frame} onBack={onBack} summary={pills}>
      {children}
      {!!error && <Notice tone="danger" message={error} />}
      <View style={[layout.stack, isWide && styles.buttonRow]}>
        <Button {...submit} style={isWide && styles.submit} />
        {onCancel && (
          <Button
            variant="quiet"
            label={t('cancel')}
            disabled={submit.busy}
            onPress={onCancel}
          />
        )}
      </View>
    </DetailFrame>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row' },
  submit: { minWidth: 220 },
});
