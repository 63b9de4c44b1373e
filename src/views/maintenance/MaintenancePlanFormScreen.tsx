import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import MachineSelect from '@components/machines/MachineSelect';
import ModelSelect from '@components/machines/ModelSelect';
import WorkFields from '@components/workOrders/WorkFields';
import { MAINTENANCE_ICONS } from '@components/workOrders/workOrderStyles';
import {
  ChipsField,
  ConfirmDialog,
  DetailFrame,
  FieldRow,
  FormCard,
  FormDate,
  FormFrame,
  FormText,
  type FrameProps,
  glyphs,
  IconButton,
  Notice,
} from '@ui';
import {
  type EditedPlan,
  type MaintenancePlanForm,
  useMaintenancePlanForm,
  useMaintenancePlanFormPage,
} from '@viewmodels/maintenance/MaintenancePlanFormViewModel';

interface FieldsProps {
  form: MaintenancePlanForm;
  isNew: boolean;
}

export default function MaintenancePlanFormScreen(): ReactElement {
  const { t } = useTranslation('maintenance');
  const { isNew, plan, goBack } = useMaintenancePlanFormPage();
  const frame = {
    title: t(isNew ? 'plan.add' : 'plan.edit'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  return isNew || plan.record ? (
    <Form {...frame} plan={plan.record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...plan} />
    </DetailFrame>
  );
}

function Form({
  plan,
  ...frame
}: FrameProps & { plan: EditedPlan | null }): ReactElement {
  const { t } = useTranslation(['maintenance', 'common']);
  const form = useMaintenancePlanForm(plan);
  const { modelPlanDeletion, target } = form;
  const followsModel =
    plan && 'modelPlanId' in plan && plan.modelPlanId !== null;
  return (
    <FormFrame
      {...frame}
      submit={{
        label: t(`form.save.${target}`),
        onPress: form.submit,
        busy: form.busy,
      }}
      error={form.error}
      actions={
        plan &&
        target === 'model' && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('plan.delete')}
            onPress={() => modelPlanDeletion.request({ modelPlanId: plan.id })}
          />
        )
      }
    >
      {followsModel && <Notice message={t('form.detachHint')} />}
      <TargetFields form={form} isNew={!plan} />
      <WorkFields
        control={form.control}
        hint={plan ? t('form.editHint') : undefined}
      />
      <IntervalFields form={form} isNew={!plan} />
      <LeaveDialog guard={form.guard} />
      <ConfirmDialog
        {...modelPlanDeletion.dialog}
        destructive
        title={t('plan.deleteTitle')}
        message={t('plan.deleteModelMessage')}
        confirmLabel={t('common:delete')}
      />
    </FormFrame>
  );
}

function TargetFields({
  form: { control, target, setTarget },
  isNew,
}: FieldsProps): ReactElement {
  const { t } = useTranslation('maintenance');
  const { field, fieldState } = useController({ control, name: 'targetId' });
  const selectProps = {
    required: true,
    disabled: !isNew,
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
  return (
    <FormCard>
      {setTarget && (
        <ChipsField
          label={t('form.appliesTo')}
          options={(['machine', 'model'] as const).map(value => ({
            value,
            label: t(`form.target.${value}`),
          }))}
          value={target}
          onChange={setTarget}
        />
      )}
      {target === 'model' ? (
        <ModelSelect {...selectProps} existingOnly hint={t('form.modelHint')} />
      ) : (
        <MachineSelect {...selectProps} />
      )}
    </FormCard>
  );
}

function IntervalFields({
  form: { control, target, today, hasHourInterval },
  isNew,
}: FieldsProps): ReactElement {
  const { t } = useTranslation('maintenance');
  return (
    <FormCard
      icon={MAINTENANCE_ICONS.plan}
      title={t('form.interval')}
      hint={t('form.intervalHint')}
    >
      <FieldRow>
        {(['intervalDays', 'intervalHours'] as const).map(name => (
          <FormText
            key={name}
            control={control}
            name={name}
            inputMode="numeric"
            label={t(`form.${name}`)}
          />
        ))}
      </FieldRow>
      {(isNew || target === 'machine') && (
        <FormDate
          control={control}
          name="lastDoneDate"
          max={today}
          label={t('plan.lastDone')}
          hint={isNew ? t('form.lastDoneHint') : undefined}
        />
      )}
      {target === 'machine' && hasHourInterval && (
        <FormText
          control={control}
          name="lastDoneHours"
          inputMode="numeric"
          label={t('form.lastDoneHours')}
          hint={t('form.lastDoneHoursHint')}
        />
      )}
    </FormCard>
  );
}
