import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, glyphs, IconWell, layout, Text } from '@ui';
import { useTurnActions } from '@viewmodels/chat/TurnViewModel';
import type { TurnProps } from './AnswerCard';
import SourceList from './SourceList';

export default function NoAnswerCard({
  turn,
  lapses,
}: TurnProps): ReactElement {
  const { t } = useTranslation('chat');
  const { openTicket } = useTurnActions(turn);
  return (
    <Card testID="no-answer">
      <View style={layout.row}>
        <IconWell icon="book-search-outline" tone="neutral" size={40} />
        <Text variant="cardTitle" style={layout.shrink}>
          {t('noAnswer.title')}
        </Text>
      </View>
      <Text>{t('noAnswer.message')}</Text>
      <Button
        icon={glyphs.ticket}
        label={t('openTicket')}
        onPress={openTicket}
      />
      <SourceList
        withHeading
        label={t('noAnswer.closest')}
        citations={turn.answer.citations}
        machineId={turn.machineId}
        lapses={lapses}
      />
    </Card>
  );
}
