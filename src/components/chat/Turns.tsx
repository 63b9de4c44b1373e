import { memo, type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  type LayoutChangeEvent,
  StyleSheet,
  View,
} from 'react-native';
import { useFormats } from '@i18n/formats';
import type { ChatTurn } from '@models/manuals/Chat';
import { Card, corners, layout, palette, space, Text } from '@ui';
import type { Lapses } from '@viewmodels/chat/LapsesViewModel';
import AnswerCard, { type TurnProps } from './AnswerCard';
import NoAnswerCard from './NoAnswerCard';

interface Props {
  turns: ChatTurn[];
  pending: string | null;
  lapses: Lapses;
  /** Tells where the newest question begins, so that its answer is read from the top. */
  onNewest(y: number): void;
  onAskAgain: TurnProps['onAskAgain'];
}

function Question({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.question}>
      <Text selectable color={palette.white}>
        {text}
      </Text>
    </View>
  );
}

const Turn = memo((props: TurnProps): ReactElement => {
  const { question, answer, createdAt } = props.turn;
  return (
    <>
      <Text centered variant="meta">
        {useFormats().dateTime(createdAt)}
      </Text>
      <Question text={question} />
      {answer.answered ? (
        <AnswerCard {...props} />
      ) : (
        <NoAnswerCard {...props} />
      )}
    </>
  );
});

export default function Turns({
  turns,
  pending,
  lapses,
  onNewest,
  onAskAgain,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  const shownId = useRef<string>(undefined);
  const report = ({ nativeEvent }: LayoutChangeEvent): void =>
    onNewest(nativeEvent.layout.y);
  // Only once: a card also grows when it is rated.
  const reportOnce = (id: string, event: LayoutChangeEvent): void => {
    if (id === turns.at(-1)?.id && id !== shownId.current) {
      shownId.current = id;
      report(event);
    }
  };
  return (
    <View role="log" aria-live="polite" style={styles.turns}>
      {turns.map(turn => (
        <View
          key={turn.id}
          onLayout={event => reportOnce(turn.id, event)}
          style={styles.turn}
        >
          <Turn turn={turn} lapses={lapses} onAskAgain={onAskAgain} />
        </View>
      ))}
      {!!pending && (
        <View onLayout={report} style={styles.turn}>
          <Question text={pending} />
          <Card style={layout.row}>
            <ActivityIndicator aria-hidden color={palette.action} />
            <Text variant="caption" style={layout.shrink}>
              {t('searching')}
            </Text>
          </Card>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  turns: { gap: space.xl },
  turn: { gap: space.sm },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: corners.card,
    borderBottomRightRadius: space.xxs,
    backgroundColor: palette.action,
  },
});
