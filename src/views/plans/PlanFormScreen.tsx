import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import ListsFailed from '@components/plans/ListsFailed';
import { PLAN_ICON } from '@components/plans/planIcons';
import RivalNotice from '@components/plans/RivalNotice';
import type { Subscription } from '@models/plans/Subscription';
import {
  Checkbox,
  corners,
  DetailFrame,
  Divider,
  FormCard,
  FormFrame,
  FormSelect,
  FormSwitch,
  FormText,
  type FrameProps,
  space,
  tones,
} from '@ui';
import {
  type ModuleOffer,
  usePlanForm,
  usePlanFormPage,
} from '@viewmodels/plans/PlanFormViewModel';

export default function PlanFormScreen(): ReactElement {
  const { t } = useTranslation('sla');
  const { isNew, plan, back } = usePlanFormPage();
  const frame = {
    title: t(isNew ? 'plan.add' : 'plan.edit'),
    onBack: back,
    banner: <ConnectionBanner />,
  };
  return isNew || plan.record ? (
    <Form key={plan.record?.id} {...frame} plan={plan.record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...plan} />
    </DetailFrame>
  );
}

function Form({
  plan,
  ...frame
}: FrameProps & { plan: Subscription | null }): ReactElement {
  const { t } = useTranslation('sla');
  const { control, ...form } = usePlanForm(plan);
  return (
    <FormFrame
      {...frame}
      submit={{ label: t('plan.save'), onPress: form.save, busy: form.busy }}
      error={form.error}
    >
      <FormCard icon="tag-outline" title={t('plan.basics')}>
        <FormText
          required
          control={control}
          name="name"
          label={t('plan.name')}
        />
        <FormText
          required
          control={control}
          name="monthlyFee"
          inputMode="decimal"
          label={t('plan.fee')}
          hint={t('plan.feeHint')}
        />
        <FormSelect
          searchable
          control={control}
          name="currency"
          label={t('plan.currency')}
          options={form.currencies}
        />
        <ListsFailed retry={form.retryCurrencies} />
      </FormCard>
      <FormCard
        icon={PLAN_ICON}
        title={t('plan.covers')}
        hint={t('plan.coversHint')}
      >
        {form.offers.map(offer => (
          <Offer key={offer.module} {...offer} />
        ))}
        <Divider />
        <FormSwitch
          control={control}
          name="ownPolicy"
          label={t('plan.ownTerms')}
          hint={t(`plan.termsHint.${form.terms}`)}
        />
      </FormCard>
      <RivalNotice rival={form.rival} />
      <LeaveDialog guard={form.guard} />
    </FormFrame>
  );
}

function Offer({
  module,
  isFree,
  covered,
  withdrawn,
}: ModuleOffer): ReactElement {
  const { t } = useTranslation('sla');
  const name = t(`module.${module}`);
  return (
    <View>
      <Checkbox
        {...covered}
        label={name}
        hint={t(isFree ? 'free.yes' : 'free.sold')}
      />
      {isFree && covered.value && (
        <View style={styles.withdrawal}>
          <Checkbox
            {...withdrawn}
            label={t('free.withdraw')}
            hint={t('free.withdrawHint', { module: name })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  withdrawal: {
    marginTop: space.sm,
    padding: space.md,
    borderRadius: corners.inset,
    backgroundColor: tones.warning.wash,
  },
});
