import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Card, Dialog, glyphs, Notice, palette, sizes, space, Text } from '@ui';
import {
  type InviteTerms,
  useInviteSharing,
  useInviteWords,
} from '@viewmodels/accounts/InviteViewModel';

interface Props {
  invite: InviteTerms;
  onClose(): void;
}

const SHARING =
  Platform.OS === 'web'
    ? ({ label: 'invites.copy', icon: 'content-copy' } as const)
    : ({ label: 'invites.share', icon: glyphs.share } as const);

const CODE_WIDTH_IN_EMS = 10.5;
const ROOM_BESIDE_CODE = 4 * space.gutter + 2 * space.xs;

export default function InviteDialog({ invite, onClose }: Props): ReactElement {
  const { t } = useTranslation(['accounts', 'ui']);
  const words = useInviteWords(invite);
  const { isCopied, error, share } = useInviteSharing(words);
  const room =
    Math.min(useWindowDimensions().width, sizes.dialog) - ROOM_BESIDE_CODE;
  return (
    <Dialog
      visible
      icon="key-outline"
      title={t('inviteCode')}
      message={words.invitee}
      error={error}
      action={{ label: t(SHARING.label), icon: SHARING.icon, onPress: share }}
      cancelLabel={t('ui:done')}
      onClose={onClose}
    >
      <Card tone="info" style={styles.plate}>
        <Text
          centered
          selectable
          testID="invite-code"
          variant="count"
          maxFontSizeMultiplier={1}
          style={{ fontSize: room / CODE_WIDTH_IN_EMS }}
        >
          {words.code}
        </Text>
        <Text centered variant="caption" color={palette.mutedOnFill}>
          {t('invites.validUntil', { time: words.time })}
        </Text>
      </Card>
      {isCopied && <Notice tone="success" message={t('invites.copied')} />}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  plate: { gap: space.xxs, paddingHorizontal: space.xs },
});
