import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AnswerBlock } from '@models/manuals/Answer';
import {
  corners,
  faces,
  layout,
  Notice,
  palette,
  space,
  Text,
  ValueRows,
} from '@ui';

const NUMBERED_STEP = /^(\d{1,2})[.)]\s+(.+)/;

/** One block of an answer: a row, steps, a warning or plain text. */
export default function ManualWords({
  block: { role, kind, heading, text, cells },
}: {
  block: AnswerBlock;
}): ReactElement {
  const { t } = useTranslation('chat');
  if (kind === 'warning') {
    return <Notice tone="warning" title={t('answer.safety')} message={text} />;
  }
  return (
    <View style={styles.block}>
      {!!heading && <Text variant="caption">{heading}</Text>}
      {cells.length > 0 ? (
        <View style={styles.cells}>
          <ValueRows
            rows={cells.map(cell => ({ label: cell.header, value: cell.text }))}
          />
        </View>
      ) : (
        text
          .split('\n')
          .map((line, at) => (
            <Line
              key={at}
              text={line}
              leads={role === 'lead'}
              isStep={kind === 'steps'}
            />
          ))
      )}
    </View>
  );
}

interface LineProps {
  text: string;
  leads: boolean;
  isStep: boolean;
}

function Line({ text, leads, isStep }: LineProps): ReactElement {
  const [, number, rest] = (isStep && NUMBERED_STEP.exec(text)) || [];
  const look = leads && (isStep ? styles.leadingStep : styles.leading);
  return (
    <View style={styles.line}>
      {!!number && (
        <View style={[layout.centered, styles.number]}>
          <Text variant="meta" color={palette.actionDark}>
            {number}
          </Text>
        </View>
      )}
      <Text selectable style={[layout.shrink, look]}>
        {rest ?? text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  cells: {
    paddingHorizontal: space.md,
    borderRadius: corners.inset,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  number: {
    minWidth: space.xl,
    minHeight: space.xl,
    borderRadius: corners.round,
    backgroundColor: palette.actionTint,
  },
  leading: {
    fontFamily: faces.semiBold,
    fontSize: 16,
    lineHeight: 24,
    color: palette.ink,
  },
  leadingStep: { lineHeight: 24, color: palette.ink },
});
