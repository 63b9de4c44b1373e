import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { STATUS_LOOKS } from '@components/tickets/ticketLooks';
import type { TicketStatus } from '@models/tickets/TicketStatus';
import {
  corners,
  glyphs,
  Icon,
  layout,
  Pill,
  sizes,
  space,
  Text,
  tones,
  Touchable,
} from '@ui';

interface Props {
  status: TicketStatus;
  busy?: boolean;
  /** Without it the status is only shown. */
  onPress?: () => void;
}

export default function StatusButton({
  status,
  busy,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation(['thread', 'common']);
  const look = STATUS_LOOKS[status];
  const { text, wash, solid } = tones[look.tone];
  const label = t(`common:status.${status}`);
  if (!onPress) {
    return (
      <View testID="ticket-status" style={layout.shrink}>
        <Pill {...look} variant="solid" label={label} />
      </View>
    );
  }
  return (
    <Touchable
      testID="ticket-status"
      aria-label={t('status.button', { status: label })}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor: wash, borderColor: solid }]}
    >
      <Icon name={look.icon} size={18} color={text} />
      <Text variant="label" color={text} style={layout.shrink}>
        {label}
      </Text>
      {busy ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon name={glyphs.expand} color={text} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: sizes.target,
    maxWidth: '100%',
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: corners.control,
    borderWidth: 1.5,
  },
});
