import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import FreeSetCard from '@components/plans/FreeSetCard';
import { PLAN_ICON, TERMS_ICON } from '@components/plans/planIcons';
import {
  BarFrame,
  glyphs,
  IconButton,
  layout,
  PagedList,
  RowCard,
  SectionHeading,
} from '@ui';
import { usePlans } from '@viewmodels/plans/PlansViewModel';
import { usePlanWords } from '@viewmodels/plans/PlanWordsViewModel';

export default function PlansScreen(): ReactElement {
  const { t } = useTranslation('sla');
  const words = usePlanWords();
  const { plans, open, add, editStandardTerms, back } = usePlans();
  const adding = { icon: glyphs.add, label: t('plan.add'), onPress: add };
  return (
    <BarFrame
      body="list"
      title={t('plan.many')}
      onBack={back}
      banner={<ConnectionBanner />}
      actions={<IconButton variant="onHeader" {...adding} />}
    >
      <PagedList
        list={plans}
        keyOf={plan => plan.id}
        renderItem={plan => (
          <RowCard
            icon={PLAN_ICON}
            title={plan.name}
            subtitle={words.fee(plan)}
            body={words.contents(plan)}
            onPress={() => open(plan.id)}
          />
        )}
        empty={{
          icon: PLAN_ICON,
          title: t('plan.empty'),
          message: t('plan.emptyHint'),
          action: adding,
        }}
        footer={
          <View style={layout.stack}>
            <SectionHeading title={t('plan.without')} />
            <RowCard
              icon={TERMS_ICON}
              title={t('standardTerms')}
              body={t('plan.standardHint')}
              onPress={editStandardTerms}
            />
            <FreeSetCard />
          </View>
        }
      />
    </BarFrame>
  );
}
