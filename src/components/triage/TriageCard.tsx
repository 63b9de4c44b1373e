import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import type { TriageItem } from '@models/triage/TriageItem';
import { layout, Pill, StripCard, Text } from '@ui';
import { useSenderLabel } from '@viewmodels/triage/TriageSenderViewModel';
import TriageClock from './TriageClock';

const PREVIEW_LENGTH = 200;

interface Props {
  item: TriageItem;
  onPress(): void;
}

export default function TriageCard({ item, onPress }: Props): ReactElement {
  const { t } = useTranslation(['triage', 'common']);
  const { dateTime } = useFormats();
  const isWaiting = item.state === 'waiting';
  return (
    <StripCard
      testID="triage-card"
      tone={isWaiting ? 'warning' : 'neutral'}
      id={t(`common:channel.${item.channel}`)}
      badge={<Text variant="meta">{dateTime(item.arrivedAt)}</Text>}
      title={item.title || t('noSubject')}
      subtitle={useSenderLabel(item)}
      onPress={onPress}
    >
      {!!item.text && (
        <Text numberOfLines={2}>
          {item.text.slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ')}
        </Text>
      )}
      <View style={layout.wrap}>
        {isWaiting && <TriageClock clock={item.clock} />}
        <Pill label={t(`reason.${item.reason}.label`)} />
      </View>
    </StripCard>
  );
}
