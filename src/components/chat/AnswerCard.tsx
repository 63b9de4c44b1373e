import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { splitBlocks } from '@models/manuals/AnswerLayout';
import { type ChatTurn, quotedCitations } from '@models/manuals/Chat';
import { Card, Divider, layout, Notice, palette, Pill, Text } from '@ui';
import type { Lapses } from '@viewmodels/chat/LapsesViewModel';
import AnswerBlockView from './AnswerBlockView';
import Feedback from './Feedback';
import SourceList from './SourceList';

export interface TurnProps {
  turn: ChatTurn;
  lapses: Lapses;
  /** Null while no question can be sent. */
  onAskAgain: ((question: string) => void) | null;
}

export default function AnswerCard(props: TurnProps): ReactElement {
  const { t } = useTranslation('chat');
  const { turn, lapses } = props;
  const { answer, machineId } = turn;
  const quoted = quotedCitations(answer);
  const { primary, context } = splitBlocks(answer.blocks);
  const isScanned = quoted.some(({ ocr }) => ocr);
  // An operator may start on step 1 without scrolling to the end.
  const hasWarningAfterSteps =
    primary[0]?.kind === 'steps' &&
    primary.some(({ kind }) => kind === 'warning');
  return (
    <Card testID="answer">
      <StaleSourceNotice {...props} />
      {(hasWarningAfterSteps || answer.pinned || isScanned) && (
        <View style={layout.wrap}>
          {hasWarningAfterSteps && (
            <Pill
              variant="solid"
              tone="warning"
              icon="alert"
              label={t('answer.safetyBelow')}
            />
          )}
          {answer.pinned && (
            <Pill
              tone="success"
              icon="pin-outline"
              label={t('answer.pinned')}
            />
          )}
          {isScanned && (
            <Pill
              tone="info"
              icon="text-recognition"
              label={t('answer.fromScan')}
            />
          )}
        </View>
      )}
      {answer.corrections.map(({ typed, used }) => (
        <Text key={typed} variant="caption" color={palette.actionDark}>
          {t('answer.corrected', { typed, used })}
        </Text>
      ))}
      {!!answer.written && <GeneratedText text={answer.written} />}
      {primary.map((block, index) => (
        <AnswerBlockView
          key={index}
          block={block}
          measurements={answer.measurements}
        />
      ))}
      {answer.variants.length > 0 && (
        <Notice
          message={t('answer.variants', { names: answer.variants.join(', ') })}
        />
      )}
      {isScanned && (
        <Notice icon="text-recognition" message={t('answer.scanned')} />
      )}
      <SourceList
        label={t('answer.sources', { count: quoted.length })}
        citations={quoted}
        machineId={machineId}
        lapses={lapses}
      />
      {context.length > 0 && (
        <>
          <Divider />
          <Text variant="overline">{t('answer.context')}</Text>
          {context.map((block, index) => (
            <AnswerBlockView key={index} block={block} measurements={[]} />
          ))}
        </>
      )}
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

/** Shown when a quoted source has been superseded or withdrawn. */
function StaleSourceNotice({
  turn: { answer, question },
  lapses,
  onAskAgain,
}: TurnProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const lapse = quotedCitations(answer)
    .map(({ sourceId }) => lapses[sourceId])
    .find(Boolean);
  if (!lapse) {
    return null;
  }
  // For a follow-up, `subject` holds the question with its antecedent resolved.
  const fullQuestion = answer.subject?.question ?? question;
  const action = onAskAgain
    ? { label: t('lapse.askAgain'), onPress: () => onAskAgain(fullQuestion) }
    : undefined;
  return (
    <Notice
      tone="danger"
      title={t(`lapse.${lapse}.title`)}
      message={t(`lapse.${lapse}.message`)}
      action={action}
    />
  );
}

function GeneratedText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <>
      <Card tone="info" style={styles.generated}>
        <Pill tone="info" icon="creation-outline" label={t('answer.written')} />
        <Text selectable color={palette.ink}>
          {text}
        </Text>
      </Card>
      <Text variant="overline">{t('answer.ownWords')}</Text>
    </>
  );
}

const styles = StyleSheet.create({ generated: { alignItems: 'flex-start' } });
