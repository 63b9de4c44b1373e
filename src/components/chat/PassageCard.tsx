import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FoundPassage } from '@models/manuals/Chat';
import { Card, glyphs, layout, palette, Pill, space, Text } from '@ui';
import { sourceName } from '@viewmodels/chat/SourceViewModel';

interface Props {
  passage: FoundPassage;
  /** What can be done with it. */
  children?: ReactNode;
}

export default function PassageCard({
  passage: { citation, text },
  children,
}: Props): ReactElement {
  const { t } = useTranslation('chat');
  return (
    <Card testID="passage" style={styles.card}>
      <View style={layout.wrap}>
        <Text variant="caption" color={palette.action} style={layout.shrink}>
          {sourceName(t, citation)}
        </Text>
        {citation.staffOnly && (
          <Pill
            tone="warning"
            icon={glyphs.locked}
            label={t('source.staffOnly')}
          />
        )}
        {citation.ocr && (
          <Pill icon="text-recognition" label={t('source.scanned')} />
        )}
      </View>
      {!!citation.heading && (
        <Text variant="cardTitle">{citation.heading}</Text>
      )}
      <Text selectable>{text}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: 14 } });
