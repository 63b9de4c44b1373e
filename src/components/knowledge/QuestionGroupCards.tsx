import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import SourcePill from '@components/chat/SourcePill';
import { useFormats } from '@i18n/formats';
import { machines } from '@models/machines/Machine';
import type {
  GroupState,
  QuestionExample,
  QuestionGroup,
  Shortfall,
} from '@models/manuals/ChatReview';
import {
  glyphs,
  type IconName,
  layout,
  LogCard,
  Pill,
  RecordCard,
  StripCard,
  Text,
  type Tone,
} from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePersonName } from '@viewmodels/common/SessionViewModel';
import { useModelNames } from '@viewmodels/documents/DocumentWordsViewModel';
import { REVIEW_ICON } from './knowledgeIcons';

const PILL_STYLES: Record<
  GroupState | Shortfall,
  { tone: Tone; icon: IconName }
> = {
  open: { tone: 'warning', icon: REVIEW_ICON },
  settled: { tone: 'success', icon: glyphs.success },
  dismissed: { tone: 'neutral', icon: glyphs.close },
  unanswered: { tone: 'neutral', icon: 'help-circle-outline' },
  unhelpful: { tone: 'danger', icon: 'thumb-down-outline' },
};

const SHORTFALLS: Shortfall[] = ['unanswered', 'unhelpful'];

interface Props {
  group: QuestionGroup;
}

function CountPills({ group }: Props): ReactElement[] {
  const { t } = useTranslation('knowledge');
  return SHORTFALLS.filter(kind => group[kind] > 0).map(kind => (
    <Pill
      key={kind}
      {...PILL_STYLES[kind]}
      label={t(`review.${kind}`, { count: group[kind] })}
    />
  ));
}

export function QuestionGroupCard({
  group,
  onPress,
}: Props & { onPress(): void }): ReactElement {
  const { t } = useTranslation('knowledge');
  const date = useFormats().date(group.lastAskedAt);
  return (
    <StripCard
      testID="question-group-card"
      tone={PILL_STYLES[group.state].tone}
      id={useModelNames({ modelIds: [group.modelId] })}
      title={group.question}
      subtitle={t('review.lastAsked', { date })}
      onPress={onPress}
    >
      <View style={layout.wrap}>
        <CountPills group={group} />
      </View>
    </StripCard>
  );
}

export function QuestionGroupHeader({ group }: Props): ReactElement {
  const { t } = useTranslation('knowledge');
  const { modelId, state, question } = group;
  return (
    <RecordCard
      id={useModelNames({ modelIds: [modelId] })}
      status={
        <Pill {...PILL_STYLES[state]} label={t(`review.state.${state}`)} />
      }
      title={question}
      badges={<CountPills group={group} />}
    />
  );
}

export function QuestionExampleCard({
  example,
}: {
  example: QuestionExample;
}): ReactElement {
  const { t } = useTranslation('knowledge');
  const { shortfall, cited } = example;
  const machine = useRecord(machines, example.machineId).record;
  const time = useFormats().dateTime(example.askedAt);
  return (
    <LogCard
      author={usePersonName(example.userId)}
      time={machine ? `${machine.serial} · ${time}` : time}
      pill={{
        ...PILL_STYLES[shortfall],
        label: t(`group.shortfall.${shortfall}`),
      }}
      body={example.question}
    >
      {cited && (
        <Text variant="caption">
          {t('group.givenAnswer', { quote: cited.quote })}
        </Text>
      )}
      {cited && <SourcePill citation={cited} />}
    </LogCard>
  );
}
