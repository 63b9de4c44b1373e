import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { glyphs, Icon, layout, palette, space, Text } from '@ui';
import { useIsOnline } from '@viewmodels/common/SessionViewModel';
import type { Queued } from '@viewmodels/outbox/QueuedViewModel';
import RefusalNotice, { type RefusalActions } from './RefusalNotice';

interface Props extends RefusalActions {
  entry: Queued;
  children?: ReactNode;
}

const LOOKS = {
  waiting: { icon: glyphs.offline, color: palette.warning },
  sending: { icon: glyphs.upload, color: palette.mutedOnFill },
  sent: { icon: glyphs.check, color: palette.success },
} as const;

/** Wraps whatever shows an outbox entry, and says beneath it how its sending stands. */
export default function UnsentRow({
  entry,
  children,
  ...actions
}: Props): ReactElement {
  const { t } = useTranslation('tickets');
  const pending = useIsOnline() ? 'sending' : 'waiting';
  const stage = entry.sent ? 'sent' : pending;
  const { icon, color } = LOOKS[stage];
  return (
    <View testID="unsent-row" style={styles.row}>
      {children}
      {entry.refusal ? (
        <RefusalNotice entry={entry} {...actions} />
      ) : (
        <View role="status" style={[layout.row, styles.stage]}>
          <Icon name={icon} size={16} color={color} />
          <Text variant="caption" color={color} style={layout.shrink}>
            {t(`outbox.${stage}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs },
  stage: { gap: space.xs, paddingHorizontal: space.xxs },
});
