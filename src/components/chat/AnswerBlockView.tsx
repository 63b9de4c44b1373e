import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type TextStyle, View } from 'react-native';
import type { AnswerBlock } from '@models/manuals/Answer';
import {
  type AnswerLine,
  parseLines,
  splitAtMeasurements,
} from '@models/manuals/AnswerLayout';
import { corners, faces, layout, palette, space, Text, ValueRows } from '@ui';
import SafetyNotice from './SafetyNotice';

const NO_BREAK_SPACE = '\u00a0';

interface Props {
  block: AnswerBlock;
  /** Highlighted wherever they occur in the block's text. */
  measurements: string[];
}

/** One block of an answer: a table row, steps, a warning or plain text. */
export default function AnswerBlockView({
  block,
  measurements,
}: Props): ReactElement {
  const { role, kind, heading, cells } = block;
  const leadStyle = kind === 'steps' ? styles.leadStep : styles.leadText;
  return (
    <View style={styles.block}>
      {!!heading && <Text variant="caption">{heading}</Text>}
      {cells.length > 0 && (
        <View style={styles.cells}>
          <ValueRows
            rows={cells.map(cell => ({ label: cell.header, value: cell.text }))}
          />
        </View>
      )}
      {kind === 'warning' && <SafetyNotice text={block.text} />}
      {kind !== 'warning' &&
        cells.length === 0 &&
        parseLines(block).map((line, index) => (
          <Line
            key={index}
            line={line}
            measurements={measurements}
            textStyle={role === 'lead' && leadStyle}
          />
        ))}
    </View>
  );
}

interface LineProps {
  line: AnswerLine;
  measurements: string[];
  textStyle: StyleProp<TextStyle>;
}

function Line({ line, measurements, textStyle }: LineProps): ReactElement {
  return (
    <View style={[styles.line, line.kind === 'continuation' && styles.indent]}>
      {line.kind === 'step' && (
        <View style={[layout.centered, styles.stepNumber]}>
          <Text variant="meta" color={palette.actionDark}>
            {line.stepNumber}
          </Text>
        </View>
      )}
      {line.kind === 'bullet' && (
        <Text aria-hidden style={textStyle}>
          •
        </Text>
      )}
      <Text selectable style={[layout.shrink, textStyle]}>
        {splitAtMeasurements(line.text, measurements).map((span, index) =>
          span.isHighlighted ? (
            <Text
              key={index}
              testID="measurement"
              style={[textStyle, styles.measurement]}
            >
              {span.text.replaceAll(' ', NO_BREAK_SPACE)}
            </Text>
          ) : (
            span.text
          ),
        )}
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
  indent: { paddingLeft: space.xl + space.sm },
  stepNumber: {
    minWidth: space.xl,
    minHeight: space.xl,
    borderRadius: corners.round,
    backgroundColor: palette.actionTint,
  },
  leadText: { fontSize: 17, lineHeight: 26, color: palette.ink },
  leadStep: { lineHeight: 24, color: palette.ink },
  measurement: {
    fontFamily: faces.extraBold,
    color: palette.actionDeep,
    backgroundColor: palette.actionTint,
  },
});
