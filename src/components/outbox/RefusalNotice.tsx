import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { OutboxEntry } from '@models/common/OutboxEntry';
import { Button, ConfirmDialog, layout, Notice, space } from '@ui';
import { useRefusedEntry } from '@viewmodels/outbox/RefusedEntryViewModel';

export interface RefusalActions {
  /** Omitted for an entry that cannot be edited. */
  onEdit?(): void;
  onDiscarded?(): void;
}

export default function RefusalNotice({
  entry,
  onEdit,
  onDiscarded,
}: RefusalActions & { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const refused = useRefusedEntry(entry, onDiscarded);
  const actions = [
    ...(onEdit ? [{ label: t('common:edit'), onPress: onEdit }] : []),
    { label: t('outbox.sendAgain'), onPress: refused.sendAgain },
    { label: t('common:discard'), onPress: () => refused.ask(true) },
  ];
  return (
    <>
      <Notice
        tone="danger"
        title={t('outbox.refused')}
        message={refused.reason}
      >
        <View style={[layout.wrap, styles.actions]}>
          {actions.map(action => (
            <Button
              key={action.label}
              {...action}
              variant="link"
              disabled={refused.busy}
            />
          ))}
        </View>
      </Notice>
      <ConfirmDialog
        destructive
        visible={refused.isAsking}
        title={t('outbox.discardTitle')}
        message={
          refused.dependents > 0
            ? t('outbox.discardWithMessages', { count: refused.dependents })
            : t('outbox.discardMessage')
        }
        confirmLabel={t('common:discard')}
        busy={refused.busy}
        error={refused.discardError}
        onConfirm={refused.discard}
        onClose={() => refused.ask(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: space.gutter, rowGap: 0, marginBottom: -space.sm },
});
