import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChatCitation } from '@models/manuals/Chat';
import { space, Text } from '@ui';
import type { Lapses } from '@viewmodels/chat/LapsesViewModel';
import SourcePill from './SourcePill';

interface Props {
  label: string;
  citations: ChatCitation[];
  machineId: string | null;
  lapses: Lapses;
  withHeading?: boolean;
}

export default function SourceList({
  label,
  citations,
  lapses,
  ...pill
}: Props): ReactElement | null {
  return citations.length === 0 ? null : (
    <View role="group" aria-label={label} style={styles.list}>
      <Text variant="overline">{label}</Text>
      {citations.map((citation, at) => (
        <SourcePill
          {...pill}
          key={at}
          citation={citation}
          lapse={lapses[citation.sourceId]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: space.xs } });
