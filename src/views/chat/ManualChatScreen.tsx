import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import ChatOpening from '@components/chat/ChatOpening';
import ConversationList from '@components/chat/ConversationList';
import QuestionBox from '@components/chat/QuestionBox';
import Turns from '@components/chat/Turns';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { DetailFrame, IconButton, Notice } from '@ui';
import { useChat } from '@viewmodels/chat/ChatViewModel';

export default function ManualChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const chat = useChat();
  const scroller = useRef<ScrollView>(null);
  const { place, obstacle, asking } = chat;
  const { turns, pending } = asking;
  const hasBegun = turns.items.length > 0 || pending !== null;
  const isAtStart = !hasBegun && turns.phase === 'ready';
  const footer = obstacle ? (
    hasBegun && <Notice {...obstacle} tone="neutral" />
  ) : (
    <QuestionBox asking={asking} isOnline={chat.isOnline} />
  );
  return (
    <DetailFrame
      body={isAtStart ? 'list' : 'scroll'}
      scrollRef={scroller}
      title={t('title')}
      subtitle={place?.name}
      onBack={chat.goBack}
      actions={
        hasBegun && (
          <IconButton
            variant="onHeader"
            icon="chat-plus-outline"
            label={t('newConversation')}
            disabled={asking.busy}
            onPress={asking.startAnew}
          />
        )
      }
      banner={<ConnectionBanner />}
      footer={place?.phase === 'ready' && footer}
    >
      {isAtStart && (
        <ConversationList
          place={place?.ids}
          header={<ChatOpening chat={chat} />}
        />
      )}
      {hasBegun && (
        <Turns
          turns={turns.items}
          pending={pending}
          lapses={chat.lapses}
          onAskAgain={chat.askAgain}
          onNewest={y => scroller.current?.scrollTo({ y, animated: false })}
        />
      )}
      {!isAtStart && !hasBegun && <AbsentRecord {...turns} />}
    </DetailFrame>
  );
}
