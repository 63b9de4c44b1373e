import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Duration } from 'luxon';
import { useTranslation } from 'react-i18next';
import { SECOND } from '@models/common/Time';
import {
  Button,
  glyphs,
  layout,
  Notice,
  palette,
  Pill,
  PinnedArea,
  space,
  Text,
} from '@ui';
import { useNow } from '@viewmodels/common/SessionViewModel';
import type { ActiveCall } from '@viewmodels/remote/ActiveCallViewModel';
import type { BoardTools } from '@viewmodels/remote/BoardViewModel';
import { REMOTE_ICONS } from './remoteIcons';

export function CallClock({
  status,
  answeredAt,
}: {
  status: ActiveCall['status'];
  answeredAt: number | null;
}): ReactElement {
  const { t } = useTranslation('remote');
  const now = useNow(SECOND);
  const elapsed = Duration.fromMillis(Math.max(0, now - (answeredAt ?? now)));
  return (
    <Text testID="call-status" variant="caption" color={palette.onNavy}>
      {t(`status.${status}`)} · {elapsed.toFormat('mm:ss')}
    </Text>
  );
}

interface Props {
  call: ActiveCall;
  tools: BoardTools;
}

/** Floats over the stage, and lets touches through to the drawing. */
export function CallBadges({ call, tools }: Props): ReactElement {
  const { t } = useTranslation('remote');
  const name = call.peerName;
  const { state } = call.recording;
  return (
    <PinnedArea aria-live="polite" style={[layout.wrap, styles.badges]}>
      {state === 'on' && (
        <Pill
          variant="solid"
          tone="danger"
          icon={REMOTE_ICONS.record}
          label={t('recording.on')}
        />
      )}
      {state === 'requested' && (
        <Pill
          icon={REMOTE_ICONS.record}
          label={t('recording.requested', { name })}
        />
      )}
      {call.board.frame && (
        <Pill tone="info" icon="pause" label={t('drawing.frozen')} />
      )}
      {tools.isSaved && (
        <Pill tone="success" icon={glyphs.check} label={t('drawing.saved')} />
      )}
      {call.peerMedia?.microphone === 'off' && (
        <Pill
          icon={REMOTE_ICONS.microphoneOff}
          label={t('peerMuted', { name })}
        />
      )}
    </PinnedArea>
  );
}

export function CallNotices({
  call: { problem, peerName, openSettings, recording },
  tools,
  onOpenChat,
}: Props & { onOpenChat: (() => void) | null }): ReactElement | null {
  const { t } = useTranslation(['remote', 'machines']);
  const error = tools.error ?? recording.error;
  const isOwnDevice =
    problem === 'cameraBlocked' || problem === 'microphoneBlocked';
  if (!problem && !error) {
    return null;
  }
  return (
    <PinnedArea style={[layout.column, styles.notices]}>
      {problem && (
        <Notice
          tone="warning"
          message={t(`problem.${problem}`, { name: peerName })}
          action={
            onOpenChat
              ? { label: t('chat.offer'), onPress: onOpenChat }
              : undefined
          }
        >
          {isOwnDevice && openSettings && (
            <Button
              variant="link"
              label={t('machines:scanner.openSettings')}
              onPress={openSettings}
              style={styles.settingsLink}
            />
          )}
        </Notice>
      )}
      {!!error && <Notice tone="danger" message={error} />}
    </PinnedArea>
  );
}

const styles = StyleSheet.create({
  badges: {
    position: 'absolute',
    top: space.sm,
    left: space.sm,
    right: space.sm,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  notices: { gap: space.sm, paddingBottom: space.sm },
  settingsLink: { alignSelf: 'flex-start' },
});
