import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import ConnectionBanner from '@components/common/ConnectionBanner';
import {
  GLOSSARY_ICON,
  PIN_ICON,
  REVIEW_ICON,
} from '@components/knowledge/knowledgeIcons';
import ModelFilter from '@components/knowledge/ModelFilter';
import { QuestionGroupCard } from '@components/knowledge/QuestionGroupCards';
import { GROUP_STATES } from '@models/manuals/ChatReview';
import { Chip, ChipRow, layout, ListFrame, PagedList } from '@ui';
import { useQuestionGroups } from '@viewmodels/knowledge/QuestionGroupsViewModel';

export default function QuestionGroupsScreen(): ReactElement {
  const { t } = useTranslation('knowledge');
  const groups = useQuestionGroups();
  const { state } = groups;
  return (
    <ListFrame
      body="list"
      title={t('review.title')}
      onBack={groups.goBack}
      banner={<ConnectionBanner />}
      summary={
        <View style={layout.wrap}>
          <Chip
            icon={PIN_ICON}
            label={t('pins.title')}
            onPress={groups.openPins}
          />
          <Chip
            icon={GLOSSARY_ICON}
            label={t('glossary.title')}
            onPress={groups.openGlossary}
          />
        </View>
      }
    >
      <PagedList
        list={groups.list}
        keyOf={group => group.id}
        renderItem={group => (
          <QuestionGroupCard
            group={group}
            onPress={() => groups.openGroup(group.id)}
          />
        )}
        header={
          <>
            <ChipRow
              label={t('review.title')}
              options={GROUP_STATES.map(value => ({
                value,
                label: t(`review.state.${value}`),
              }))}
              value={state}
              onChange={groups.setState}
            />
            <ModelFilter value={groups.modelId} onChange={groups.setModelId} />
          </>
        }
        empty={{
          icon: REVIEW_ICON,
          title: t(`review.empty.${state}.title`),
          message: t(`review.empty.${state}.message`),
        }}
      />
    </ListFrame>
  );
}
