import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SourcePill from '@components/chat/SourcePill';
import { useFormats } from '@i18n/formats';
import type { PinnedAnswer } from '@models/manuals/ChatReview';
import { Button, layout, LogCard, Notice, Text } from '@ui';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';

interface Props {
  pin: PinnedAnswer;
  onRemove(): void;
  onOpenGroup?(groupId: string): void;
}

export default function PinCard({
  pin,
  onRemove,
  onOpenGroup,
}: Props): ReactElement {
  const { t } = useTranslation('knowledge');
  const { citation, groupId, withdrawn } = pin;
  const modelName = useModelNames({ modelIds: [pin.modelId] });
  return (
    <LogCard
      testID="pin-card"
      author={usePersonName(pin.pinnedBy)}
      time={useFormats().date(pin.createdAt)}
      pill={modelName ? { label: modelName } : undefined}
      title={pin.question}
    >
      {/* A pinned article follows later edits, so its stored quote may be stale. */}
      {!pin.wholeArticle && <Text selectable>{citation.quote}</Text>}
      <SourcePill
        citation={citation}
        lapse={withdrawn ? 'withdrawn' : undefined}
      />
      {withdrawn && <Notice tone="warning" message={t('pins.withdrawnHint')} />}
      <View style={[layout.wrap, layout.apart]}>
        {onOpenGroup && groupId !== null && (
          <Button
            variant="link"
            label={t('pins.openGroup')}
            onPress={() => onOpenGroup(groupId)}
          />
        )}
        <Button variant="link" label={t('pins.remove')} onPress={onRemove} />
      </View>
    </LogCard>
  );
}
