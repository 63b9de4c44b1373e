import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChatTurn } from '@models/manuals/Chat';
import { Button, Chip, glyphs, layout, Notice, Text } from '@ui';
import { useTurnActions } from '@viewmodels/chat/TurnViewModel';

export default function Feedback({ turn }: { turn: ChatTurn }): ReactElement {
  const { t } = useTranslation('chat');
  const { rate, mayRate, error, openTicket } = useTurnActions(turn);
  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('rating.label')}
        style={layout.wrap}
      >
        {[true, false].map(helpful => (
          <Chip
            key={String(helpful)}
            role="radio"
            icon={helpful ? 'thumb-up-outline' : 'thumb-down-outline'}
            label={t(helpful ? 'rating.helpful' : 'rating.unhelpful')}
            selected={turn.helpful === helpful}
            disabled={!mayRate}
            onPress={() => rate(helpful)}
          />
        ))}
      </View>
      {!!error && <Notice tone="danger" message={error} />}
      {turn.helpful === false && (
        <>
          <Text variant="caption">{t('rating.noted')}</Text>
          <Button
            compact
            variant="outline"
            icon={glyphs.ticket}
            label={t('openTicket')}
            onPress={openTicket}
          />
        </>
      )}
    </>
  );
}
