import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import DetailLines from '@components/history/DetailLines';
import { lookOf } from '@components/history/eventLooks';
import type { Alert } from '@models/alerts/Alert';
import { dotted } from '@models/history/EventWording';
import {
  Card,
  corners,
  faces,
  glyphs,
  IconButton,
  IconWell,
  layout,
  palette,
  Pill,
  sizes,
  space,
  Text,
  Touchable,
} from '@ui';
import { useAlert } from '@viewmodels/alerts/AlertViewModel';
import { useTelling } from '@viewmodels/history/EventViewModel';

export default function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const { title, subject, who, when, details } = useTelling(alert);
  const { serial, ticketTitle, open, markRead } = useAlert(alert);
  const isUnread = !alert.read;
  return (
    <Card
      testID="alert-card"
      tone={isUnread ? 'info' : undefined}
      style={styles.card}
    >
      <Touchable onPress={open} style={styles.body}>
        <IconWell {...lookOf(alert)} size={36} round />
        <View style={styles.content}>
          <View style={isUnread && styles.besideButton}>
            <Text variant="caption" color={palette.actionDark}>
              {dotted(subject, serial)}
            </Text>
            <Text variant="cardTitle">{title}</Text>
          </View>
          {!!ticketTitle && <Text numberOfLines={2}>{ticketTitle}</Text>}
          <DetailLines details={details} />
          <View style={[layout.wrap, styles.footer]}>
            {isUnread && (
              <Pill tone="info" variant="solid" label={t('unread')} />
            )}
            <Text variant="meta" style={[layout.shrink, styles.byline]}>
              {dotted(who, when)}
            </Text>
          </View>
        </View>
      </Touchable>
      {isUnread && (
        <IconButton
          icon={glyphs.check}
          label={t('markRead', { title })}
          onPress={markRead}
          style={styles.markButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  body: {
    flexDirection: 'row',
    gap: space.md,
    padding: 14,
    borderRadius: corners.card,
  },
  content: { flex: 1, gap: 2 },
  besideButton: { paddingRight: sizes.target - space.sm },
  footer: { marginTop: space.xxs, rowGap: space.xxs },
  byline: { fontFamily: faces.medium, color: palette.mutedOnFill },
  markButton: { position: 'absolute', top: space.xs, right: space.xs },
});
