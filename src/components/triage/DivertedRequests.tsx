import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AttachmentList from '@components/media/AttachmentList';
import { useFormats } from '@i18n/formats';
import type { TriageItem } from '@models/triage/TriageItem';
import { Button, LogCard, space, Text } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import {
  useDivertedOpening,
  useDivertedReplies,
} from '@viewmodels/triage/DivertedRequestsViewModel';
import FiledState from './FiledState';
import { TRIAGE_ICON } from './triageLooks';

interface CardProps {
  item: TriageItem;
  title?: string;
  /** For staff, who open the item to file it. */
  onOpen?: () => void;
}

function DivertedCard({ item, title, onOpen }: CardProps): ReactElement {
  const { t } = useTranslation('triage');
  const { dateTime } = useFormats();
  const senderName = usePersonName(item.senderId);
  const state = item.state === 'dismissed' ? 'dismissed' : 'waiting';
  return (
    <LogCard
      testID="diverted-request"
      pill={{
        tone: 'warning',
        icon: TRIAGE_ICON,
        label: t(`diverted.${state}.label`),
      }}
      author={item.mail?.from?.address ?? senderName}
      time={dateTime(item.arrivedAt)}
      title={title}
      body={item.text}
    >
      <AttachmentList files={item.files} />
      {onOpen ? (
        <Button
          compact
          variant="outline"
          label={t('diverted.open')}
          onPress={onOpen}
        />
      ) : (
        <Text variant="caption">{t(`diverted.${state}.message`)}</Text>
      )}
    </LogCard>
  );
}

/** Shown at the end of a thread: the replies to it that wait in triage. */
export function DivertedReplies({
  ticketId,
}: {
  ticketId: string;
}): ReactElement {
  const { items, openItem } = useDivertedReplies(ticketId);
  return (
    <View>
      {items.map(item => (
        <View key={item.id} style={styles.row}>
          <DivertedCard
            item={item}
            onOpen={openItem ? () => openItem(item.id) : undefined}
          />
        </View>
      ))}
    </View>
  );
}

interface OpeningProps {
  /** Null until the ticket is known to be missing. */
  ticketId: string | null;
  /** Rendered if no triage item has this id. */
  fallback: ReactElement;
}

/** Shown in place of a ticket that went to triage. */
export function DivertedOpening({
  ticketId,
  fallback,
}: OpeningProps): ReactElement {
  const { item, openTicket } = useDivertedOpening(ticketId);
  if (!item) {
    return fallback;
  }
  return item.state === 'filed' ? (
    <FiledState onOpenTicket={() => openTicket(item.ticketId ?? item.id)} />
  ) : (
    <>
      <DivertedCard item={item} title={item.title} />
      <DivertedReplies ticketId={item.id} />
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.md } });
