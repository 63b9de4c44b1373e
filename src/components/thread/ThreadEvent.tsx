import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import EventCard from '@components/history/EventCard';
import EventLine from '@components/history/EventLine';
import { lookOf } from '@components/history/eventLooks';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import {
  glyphs,
  Icon,
  IconButton,
  IconWell,
  layout,
  palette,
  sizes,
  space,
  Text,
  Touchable,
} from '@ui';
import { useTelling } from '@viewmodels/history/EventViewModel';
import { summarizeEvent } from '@viewmodels/thread/eventSummary';
import { listRedactables } from '@viewmodels/thread/redactables';
import { ACTION_ICONS } from './actionLooks';

interface Props {
  event: HistoryEvent;
  /** Omitted for users who may not redact. */
  onRedact?: (event: HistoryEvent) => void;
}

/** A routine event takes one line until it is tapped, so that messages stay in view. */
export default function ThreadEvent({ event, onRedact }: Props): ReactElement {
  const { t, i18n } = useTranslation('thread');
  const telling = useTelling(event);
  const summary = summarizeEvent(event, telling, i18n.language);
  // An id, because the list recycles this component's state for other events.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const isExpanded = expandedId === event.id;
  if (summary === null) {
    // A video call's card opens its summary.
    return event.facts.sessionId ? (
      <EventCard event={event} />
    ) : (
      <EventLine event={event} />
    );
  }
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={isExpanded ? undefined : `${summary}, ${telling.when}`}
        aria-expanded={isExpanded}
        onPress={() => setExpandedId(isExpanded ? null : event.id)}
        style={styles.toggle}
      >
        {isExpanded ? (
          <EventLine event={event} />
        ) : (
          <CollapsedEvent event={event} summary={summary} />
        )}
      </Touchable>
      {onRedact && isExpanded && listRedactables(event).length > 0 && (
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

function CollapsedEvent({
  event,
  summary,
}: {
  event: HistoryEvent;
  summary: string;
}): ReactElement {
  const reason = event.texts.reason?.value;
  return (
    <View testID="event-line" style={[layout.row, styles.collapsed]}>
      <IconWell {...lookOf(event)} size={32} round />
      <View style={layout.fill}>
        <Text variant="caption" color={palette.body}>
          {summary}
        </Text>
        {!!reason && (
          <Text variant="caption" numberOfLines={2}>
            {reason}
          </Text>
        )}
      </View>
      <Icon name={glyphs.expand} size={18} color={palette.muted} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The touch target's height already separates these rows.
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginVertical: -space.xs,
  },
  toggle: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingVertical: space.xs,
  },
  collapsed: { gap: space.md, paddingHorizontal: space.lg },
  redactButton: { marginRight: space.xs },
});
