import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type ChatTurn, quotedCitations } from '@models/manuals/Chat';
import { Card, Divider, layout, Notice, palette, Pill, Text } from '@ui';
import type { Lapses } from '@viewmodels/chat/LapsesViewModel';
import Feedback from './Feedback';
import ManualWords from './ManualWords';
import SourceList from './SourceList';

export interface TurnProps {
  turn: ChatTurn;
  lapses: Lapses;
}

export default function AnswerCard({ turn, lapses }: TurnProps): ReactElement {
  const { t } = useTranslation('chat');
  const { answer, machineId } = turn;
  const quoted = quotedCitations(answer);
  const lapse = quoted.map(({ sourceId }) => lapses[sourceId]).find(Boolean);
  return (
    <Card testID="answer">
      {lapse && (
        <Notice
          tone="danger"
          title={t(`lapse.${lapse}.title`)}
          message={t(`lapse.${lapse}.message`)}
        />
      )}
      {answer.pinned && (
        <View style={layout.wrap}>
          <Pill tone="success" icon="pin-outline" label={t('answer.pinned')} />
        </View>
      )}
      {answer.corrections.map(({ typed, used }) => (
        <Text key={typed} variant="caption" color={palette.actionDark}>
          {t('answer.corrected', { typed, used })}
        </Text>
      ))}
      {!!answer.written && <WrittenWords text={answer.written} />}
      {answer.blocks.map((block, at) => (
        <ManualWords key={at} block={block} />
      ))}
      {answer.variants.length > 0 && (
        <Notice
          message={t('answer.variants', { names: answer.variants.join(', ') })}
        />
      )}
      {quoted.some(({ ocr }) => ocr) && (
        <Notice icon="text-recognition" message={t('answer.scanned')} />
      )}
      <SourceList
        label={t('answer.sources', { count: quoted.length })}
        citations={quoted}
        machineId={machineId}
        lapses={lapses}
      />
      <SourceList
        withHeading
        label={t('answer.further')}
        citations={answer.citations.filter(other => !quoted.includes(other))}
        machineId={machineId}
        lapses={lapses}
      />
      <Divider />
      <Feedback turn={turn} />
    </Card>
  );
}

function WrittenWords({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <>
      <Card tone="info" style={styles.written}>
        <Pill tone="info" icon="creation-outline" label={t('answer.written')} />
        <Text selectable color={palette.ink}>
          {text}
        </Text>
      </Card>
      <Text variant="overline">{t('answer.ownWords')}</Text>
    </>
  );
}

const styles = StyleSheet.create({ written: { alignItems: 'flex-start' } });
