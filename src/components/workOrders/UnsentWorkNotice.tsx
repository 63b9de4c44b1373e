import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, glyphs, layout, Notice, space } from '@ui';
import {
  useRefusedWorkOpener,
  useUnsentLane,
} from '@viewmodels/workOrders/UnsentWorkViewModel';

/** Says that an outbox lane is not sent yet, or why it was refused. */
export function UnsentWorkNotice({ lane }: { lane: string }): ReactNode {
  const { t } = useTranslation(['workOrders', 'tickets', 'common']);
  const unsent = useUnsentLane(lane);
  if (!unsent.refusal) {
    return (
      unsent.entryCount > 0 && (
        <Notice
          tone="warning"
          icon={glyphs.upload}
          message={t('unsent.count', { count: unsent.entryCount })}
        />
      )
    );
  }
  return (
    <>
      <Notice
        tone="danger"
        title={t('tickets:outbox.refused')}
        message={unsent.refusal}
      >
        <View style={[layout.wrap, styles.actions]}>
          <Button
            variant="link"
            label={t('tickets:outbox.sendAgain')}
            onPress={unsent.sendAgain}
          />
          <Button
            variant="link"
            label={t('common:discard')}
            onPress={unsent.requestDiscard}
          />
        </View>
      </Notice>
      <ConfirmDialog
        {...unsent.discardDialog}
        destructive
        title={t('unsent.discardTitle')}
        message={t('unsent.discardMessage', { count: unsent.discardCount })}
        confirmLabel={t('common:discard')}
      />
    </>
  );
}

export function RefusedWorkNotice(): ReactElement | null {
  const { t } = useTranslation('workOrders');
  const onPress = useRefusedWorkOpener();
  return (
    onPress && (
      <Notice
        tone="danger"
        message={t('unsent.refused')}
        action={{ label: t('unsent.review'), onPress }}
      />
    )
  );
}

const styles = StyleSheet.create({ actions: { columnGap: space.gutter } });
