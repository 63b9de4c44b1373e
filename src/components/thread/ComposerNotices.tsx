import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Presence } from '@models/tickets/Presence';
import { ticketLabel, type TicketLink } from '@models/tickets/Ticket';
import { Button, glyphs, layout, Notice, Pill, space } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useDeliverySurprise } from '@viewmodels/thread/DeliveryViewModel';
import type { Outlook } from '@viewmodels/thread/replyOutlook';
import { useTicketLinks } from '@viewmodels/thread/TicketLinksViewModel';
import { Remark } from './MessageCard';

const NAMED_AT_MOST = 2;

export function PresenceLine({
  others,
}: {
  others: readonly Presence[];
}): ReactElement | null {
  const { t } = useTranslation('thread');
  const unnamed = others.length - NAMED_AT_MOST;
  return others.length === 0 ? null : (
    <View style={[layout.wrap, styles.presence]}>
      {others.slice(0, NAMED_AT_MOST).map(other => (
        <PresencePill key={other.id} {...other} />
      ))}
      {unnamed > 0 && <Pill label={t('presence.others', { count: unnamed })} />}
    </View>
  );
}

function PresencePill({ userId, typing }: Presence): ReactElement {
  const { t } = useTranslation('thread');
  const name = usePersonName(userId);
  return (
    <Pill
      tone={typing ? 'info' : 'neutral'}
      icon={typing ? glyphs.edit : 'eye-outline'}
      label={t(typing ? 'presence.typing' : 'presence.viewing', { name })}
    />
  );
}

function OpenOther(other: Omit<TicketLink, 'kind'>): ReactElement {
  const { t } = useTranslation('thread');
  const { openTicket } = useTicketLinks();
  return (
    <Button
      variant="link"
      label={t('links.open', { number: ticketLabel(other) })}
      onPress={() => openTicket(other.ticketId)}
    />
  );
}

export function OutlookLine({ outlook }: { outlook: Outlook }): ReactElement {
  const { t } = useTranslation('thread');
  if (outlook.kind !== 'goesTo') {
    return <Remark icon={glyphs.info} text={t(`composer.${outlook.kind}`)} />;
  }
  const number = ticketLabel(outlook.link);
  return (
    <View style={[layout.row, layout.apart]}>
      <Remark icon={glyphs.info} text={t('composer.goesTo', { number })} />
      <OpenOther {...outlook.link} />
    </View>
  );
}

export function DeliveryNotice({
  ticketId,
}: {
  ticketId: string;
}): ReactElement | null {
  const { t } = useTranslation(['thread', 'common']);
  const surprise = useDeliverySurprise(ticketId);
  if (!surprise) {
    return null;
  }
  const { wentTo, skippedStatus, dismiss } = surprise;
  const sentences = [
    wentTo && t('delivery.elsewhere', { number: ticketLabel(wentTo) }),
    skippedStatus &&
      t('delivery.statusSkipped', {
        status: t(`common:status.${skippedStatus}`),
      }),
  ];
  return (
    <Notice message={sentences.filter(Boolean).join(' ')}>
      <View style={[layout.wrap, styles.answers]}>
        {wentTo && <OpenOther {...wentTo} />}
        <Button
          variant="link"
          label={t('delivery.dismiss')}
          onPress={dismiss}
        />
      </View>
    </Notice>
  );
}

const styles = StyleSheet.create({
  presence: { gap: space.xxs, marginTop: -space.xxs, marginBottom: 2 },
  answers: { columnGap: space.gutter, marginBottom: -space.md },
});
