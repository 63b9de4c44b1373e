import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AttachmentList from '@components/media/AttachmentList';
import { useFormats } from '@i18n/formats';
import { MINUTE } from '@models/common/Time';
import {
  Avatar,
  Card,
  glyphs,
  Icon,
  IconButton,
  type IconName,
  layout,
  palette,
  Pill,
  space,
  Text,
} from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import type { Attachment } from '@viewmodels/media/AttachmentViewModel';
import { ACTION_ICONS } from './actionLooks';

const TONES = { plain: undefined, reply: 'info', note: 'warning' } as const;

interface Props {
  /** The service team's replies are blue, and its notes amber. */
  look: keyof typeof TONES;
  authorId: string;
  writtenAt: number;
  /** Left out until the server has it. */
  createdAt?: number;
  lead?: string;
  body: string;
  files: readonly Attachment[];
  redactedFiles?: number;
  onRedact?: () => void;
  children?: ReactNode;
}

export default function MessageCard({
  look,
  authorId,
  writtenAt,
  createdAt = writtenAt,
  lead,
  body,
  files,
  redactedFiles = 0,
  onRedact,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('thread');
  const { dateTime } = useFormats();
  const name = usePersonName(authorId);
  const received = dateTime(createdAt);
  return (
    <Card tone={TONES[look]} testID={`message-${look}`} style={styles.card}>
      <View style={layout.row}>
        <Avatar name={name} tone={TONES[look] ?? 'neutral'} />
        <View style={layout.fill}>
          <Text variant="label">{name}</Text>
          <Text variant="caption" color={palette.mutedOnFill}>
            {createdAt - writtenAt < MINUTE
              ? received
              : t('thread.written', { written: dateTime(writtenAt), received })}
          </Text>
        </View>
        {onRedact && (
          <IconButton
            icon={ACTION_ICONS.redact}
            label={t('redact.open', { name })}
            onPress={onRedact}
            style={styles.corner}
          />
        )}
      </View>
      {look === 'note' && (
        <View style={layout.wrap}>
          <Pill
            variant="solid"
            tone="warning"
            icon={glyphs.locked}
            label={t('thread.note')}
          />
        </View>
      )}
      {!!lead && <Remark icon={glyphs.ticket} text={lead} />}
      {!!body && (
        <Text selectable color={palette.ink}>
          {body}
        </Text>
      )}
      {children}
      <AttachmentList files={files} />
      {redactedFiles > 0 && (
        <Remark text={t('thread.redactedFiles', { count: redactedFiles })} />
      )}
    </Card>
  );
}

/** The app's own words, set apart from what people wrote. */
export function Remark({
  text,
  icon = 'eye-off-outline',
}: {
  text: string;
  icon?: IconName;
}): ReactElement {
  return (
    <View style={[layout.row, styles.remark]}>
      <Icon name={icon} size={16} color={palette.mutedOnFill} />
      <Text variant="caption" color={palette.mutedOnFill} style={layout.shrink}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: 14 },
  corner: { marginVertical: -space.xxs, marginRight: -space.sm },
  remark: { flexShrink: 1, gap: space.xs },
});
