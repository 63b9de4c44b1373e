import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import BackButtonOverride from '@components/common/BackButtonOverride';
import type { ArSession } from '@models/remote/ArSession';
import { Button, IconButton, layout, useIsWide } from '@ui';
import {
  type ActiveCall,
  useActiveCall,
} from '@viewmodels/remote/ActiveCallViewModel';
import { useBoardTools } from '@viewmodels/remote/BoardViewModel';
import { useCallChat } from '@viewmodels/remote/CallChatViewModel';
import CallChatPanel from './CallChatPanel';
import CallControls from './CallControls';
import CallPage from './CallPage';
import CallStage from './CallStage';
import { CallBadges, CallClock, CallNotices } from './CallStatus';
import CaptionBar from './CaptionBar';
import LanguageDialog from './LanguageDialog';
import RecordingControl from './RecordingControl';
import { REMOTE_ICONS } from './remoteIcons';
import { buildStrokes } from './shapeStrokes';
import StageMessage from './StageMessage';

interface Props {
  session: ArSession;
  onOpenTicket(): void;
}

export default function ActiveCallView({
  session,
  onOpenTicket,
}: Props): ReactElement {
  const { t } = useTranslation(['remote', 'common']);
  const call = useActiveCall(session);
  const { status, peerName, error } = call;
  if (status === 'left' || status === 'replaced') {
    return (
      <CallPage title={peerName} exit={call}>
        <StageMessage
          icon={REMOTE_ICONS.hangUp}
          title={t(`status.${status}`)}
          message={error}
        >
          {!!error && (
            <Button label={t('common:retry')} onPress={call.hangUp} />
          )}
          <Button
            variant="quiet"
            label={t('openTicket')}
            busy={call.busy}
            onPress={onOpenTicket}
          />
        </StageMessage>
      </CallPage>
    );
  }
  return (
    <CallPage
      title={peerName}
      subtitle={<CallClock status={status} answeredAt={session.answeredAt} />}
      actions={
        <>
          <RecordingControl recording={call.recording} peerName={peerName} />
          <LanguageControl captions={call.captions} />
        </>
      }
      exit={call}
    >
      <CallBody session={session} call={call} />
    </CallPage>
  );
}

function LanguageControl({
  captions,
}: Pick<ActiveCall, 'captions'>): ReactElement {
  const { t } = useTranslation('remote');
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="onHeader"
        icon={REMOTE_ICONS.translate}
        label={t('language.change')}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <LanguageDialog
          value={captions.language}
          onChange={captions.changeLanguage}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

function CallBody({
  session,
  call,
}: {
  session: ArSession;
  call: ActiveCall;
}): ReactElement {
  const tools = useBoardTools(session, call, buildStrokes);
  const chat = useCallChat(session);
  const isWide = useIsWide();
  // On a phone, the chat leaves room only for a small picture.
  const isMinimized = chat.isOpen && !isWide;
  const isHidden = isMinimized && tools.aspectRatio === null;
  return (
    <View style={[layout.fill, isWide && styles.columns]}>
      {!isHidden && (
        <View style={layout.fill}>
          {!isMinimized && (
            <CallNotices
              call={call}
              tools={tools}
              onOpenChat={chat.isOpen ? null : chat.toggleChat}
            />
          )}
          <View style={layout.fill}>
            <CallStage call={call} tools={tools} />
            <CallBadges call={call} tools={tools} />
          </View>
          {!isMinimized && (
            <>
              <CaptionBar captions={call.captions} />
              <CallControls call={call} tools={tools} chat={chat} />
            </>
          )}
        </View>
      )}
      {chat.isOpen && <CallChatPanel ticketId={session.ticketId} chat={chat} />}
      {chat.isOpen && <BackButtonOverride onPress={chat.toggleChat} />}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flexDirection: 'row' } });
