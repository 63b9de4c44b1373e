import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SHAPE_KINDS } from '@models/remote/Annotation';
import {
  corners,
  glyphs,
  Icon,
  IconButton,
  layout,
  palette,
  sizes,
  space,
  tones,
  Touchable,
} from '@ui';
import type { ActiveCall } from '@viewmodels/remote/ActiveCallViewModel';
import type { BoardTools } from '@viewmodels/remote/BoardViewModel';
import type { CallChat } from '@viewmodels/remote/CallChatViewModel';
import { REMOTE_ICONS } from './remoteIcons';

interface Props {
  call: ActiveCall;
  tools: BoardTools;
  chat: CallChat;
}

const TOOL_ICONS = {
  circle: 'circle-outline',
  arrow: 'arrow-top-right',
} as const;

function RoundButton({
  isHighlighted,
  style,
  ...button
}: Parameters<typeof IconButton>[0] & {
  isHighlighted?: boolean;
}): ReactElement {
  return (
    <IconButton
      {...button}
      variant={isHighlighted ? 'primary' : 'onHeader'}
      style={[styles.round, style]}
    />
  );
}

export default function CallControls(props: Props): ReactElement {
  return (
    <View style={[layout.wrap, styles.controls]}>
      {props.tools.aspectRatio !== null && <DrawingControls {...props} />}
      <MediaControls {...props} />
    </View>
  );
}

function DrawingControls({ call: { board }, tools }: Props): ReactElement {
  const { t } = useTranslation('remote');
  const isFrozen = board.frame !== null;
  return (
    <View style={styles.group}>
      <View
        role="radiogroup"
        aria-label={t('drawing.tool')}
        style={styles.group}
      >
        {SHAPE_KINDS.map(kind => (
          <Touchable
            key={kind}
            role="radio"
            aria-label={t(`drawing.${kind}`)}
            aria-checked={kind === tools.tool}
            onPress={() => tools.selectTool(kind)}
            style={[
              layout.centered,
              styles.round,
              styles.tool,
              kind === tools.tool && styles.selectedTool,
            ]}
          >
            <Icon name={TOOL_ICONS[kind]} size={22} color={palette.white} />
          </Touchable>
        ))}
      </View>
      <RoundButton
        icon="undo"
        label={t('drawing.undo')}
        disabled={!tools.canUndo}
        onPress={tools.undoShape}
      />
      <RoundButton
        icon="eraser"
        label={t('drawing.clear')}
        disabled={board.shapes.length === 0}
        onPress={tools.clearShapes}
      />
      <RoundButton
        isHighlighted={isFrozen}
        icon={isFrozen ? 'play' : 'pause'}
        label={t(isFrozen ? 'drawing.unfreeze' : 'drawing.freeze')}
        disabled={tools.busy}
        onPress={tools.toggleFreeze}
      />
      <RoundButton
        icon={tools.isSaved ? glyphs.check : 'content-save-outline'}
        label={t('drawing.save')}
        busy={isFrozen && tools.busy}
        disabled={!isFrozen || tools.isSaved}
        onPress={tools.saveFrame}
      />
    </View>
  );
}

function MediaControls({ call, chat }: Props): ReactElement {
  const { t } = useTranslation('remote');
  const isMuted = call.localMedia.microphone !== 'on';
  return (
    <View style={styles.group}>
      <RoundButton
        size={sizes.button}
        isHighlighted={isMuted}
        icon={isMuted ? REMOTE_ICONS.microphoneOff : 'microphone-outline'}
        label={t(isMuted ? 'unmute' : 'mute')}
        onPress={call.toggleMicrophone}
      />
      {call.localMedia.camera === 'on' && (
        <>
          <RoundButton
            size={sizes.button}
            icon={REMOTE_ICONS.call}
            label={t('camera.stop')}
            onPress={call.toggleCamera}
          />
          <RoundButton
            size={sizes.button}
            icon="camera-flip-outline"
            label={t('camera.switch')}
            onPress={call.switchCamera}
          />
        </>
      )}
      <RoundButton
        size={sizes.button}
        isHighlighted={chat.isOpen}
        icon={REMOTE_ICONS.chat}
        label={t('chat.title')}
        count={chat.unreadCount}
        onPress={chat.toggleChat}
      />
      <RoundButton
        size={sizes.button}
        icon={REMOTE_ICONS.hangUp}
        label={t('hangUp')}
        onPress={call.hangUp}
        style={styles.hangUp}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    justifyContent: 'center',
    columnGap: 2 * space.xl,
    rowGap: space.md,
    paddingVertical: space.md,
  },
  group: { flexDirection: 'row', gap: space.sm },
  round: { borderRadius: corners.round },
  tool: {
    width: sizes.target,
    height: sizes.target,
    backgroundColor: palette.lightGlass,
  },
  selectedTool: {
    borderWidth: 2,
    borderColor: palette.white,
    backgroundColor: palette.action,
  },
  hangUp: { backgroundColor: tones.danger.solid },
});
