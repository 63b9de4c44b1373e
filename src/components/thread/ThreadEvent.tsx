import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import EventLine from '@components/history/EventLine';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import { IconButton, layout, space } from '@ui';
import { listRedactables } from '@viewmodels/thread/redactables';
import { ACTION_ICONS } from './actionLooks';

interface Props {
  event: HistoryEvent;
  /** Omitted for users who may not redact. */
  onRedact?: (event: HistoryEvent) => void;
}

export default function ThreadEvent({ event, onRedact }: Props): ReactElement {
  const { t } = useTranslation('thread');
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <EventLine event={event} />
      </View>
      {onRedact && listRedactables(event).length > 0 && (
        <IconButton
          icon={ACTION_ICONS.redact}
          label={t('redact.openReason')}
          onPress={() => onRedact(event)}
          style={styles.redactButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  redactButton: { marginRight: space.xs },
});
