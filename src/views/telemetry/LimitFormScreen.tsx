import type { ReactElement } from 'react';
import { type KeyboardTypeOptions, Platform } from 'react-native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AbsentRecord from '@components/common/AbsentRecord';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import MachineSelect from '@components/machines/MachineSelect';
import ModelSelect from '@components/machines/ModelSelect';
import {
  ALARM_ICON,
  LIMIT_ICON,
  SENSOR_ICON,
} from '@components/telemetry/telemetryIcons';
import { PRIORITIES } from '@models/sla/SlaPolicy';
import type { AppliedLimit } from '@models/telemetry/SensorLimit';
import {
  ChipsField,
  ConfirmDialog,
  DetailFrame,
  FieldRow,
  FormCard,
  FormChips,
  FormFrame,
  FormSwitch,
  FormText,
  type FrameProps,
  glyphs,
  IconButton,
} from '@ui';
import {
  type LimitForm,
  useLimitForm,
  useLimitFormPage,
} from '@viewmodels/telemetry/LimitFormViewModel';

// iOS's numeric keypads have no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.select<KeyboardTypeOptions>({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
});

export default function LimitFormScreen(): ReactElement {
  const { t } = useTranslation('telemetry');
  const { isNew, limit, goBack } = useLimitFormPage();
  const frame = {
    title: t(isNew ? 'limit.add' : 'limit.edit'),
    onBack: goBack,
    banner: <ConnectionBanner />,
  };
  return isNew || limit.record ? (
    <Form {...frame} limit={limit.record} />
  ) : (
    <DetailFrame {...frame}>
      <AbsentRecord {...limit} />
    </DetailFrame>
  );
}

function Form({
  limit,
  ...frame
}: FrameProps & { limit: AppliedLimit | null }): ReactElement {
  const { t } = useTranslation(['telemetry', 'common']);
  const form = useLimitForm(limit);
  const { control, deletion } = form;
  return (
    <FormFrame
      {...frame}
      submit={{ label: t('limit.save'), onPress: form.submit, busy: form.busy }}
      error={form.error}
      actions={
        limit && (
          <IconButton
            variant="onHeader"
            icon={glyphs.remove}
            label={t('limit.delete')}
            onPress={() =>
              deletion.request({
                targetId: limit.targetId,
                sensor: limit.sensor,
              })
            }
          />
        )
      }
    >
      <TargetFields form={form} isLocked={limit !== null} />
      <FormCard
        icon={LIMIT_ICON}
        title={t('limit.range')}
        hint={t('limit.rangeHint')}
      >
        <FieldRow>
          {(['lower', 'upper'] as const).map(bound => (
            <FormText
              key={bound}
              control={control}
              name={bound}
              label={t(`limit.${bound}`)}
              keyboardType={SIGNED_NUMBER_KEYBOARD}
            />
          ))}
        </FieldRow>
        <FormText
          required
          control={control}
          name="recoveryMinutes"
          inputMode="numeric"
          label={t('limit.recoveryMinutes')}
          hint={t('limit.recoveryHint')}
        />
      </FormCard>
      <AlarmFields control={control} />
      <LeaveDialog guard={form.guard} />
      <ConfirmDialog
        {...deletion.dialog}
        destructive
        title={t('limit.deleteTitle')}
        message={t('limit.deleteMessage')}
        confirmLabel={t('common:delete')}
      />
    </FormFrame>
  );
}

function TargetFields({
  form: { control, targetType, setTargetType },
  isLocked,
}: {
  form: LimitForm;
  isLocked: boolean;
}): ReactElement {
  const { t } = useTranslation('telemetry');
  const { field, fieldState } = useController({ control, name: 'targetId' });
  const selectProps = {
    required: true,
    disabled: isLocked,
    hint: t(`limit.targetHint.${targetType}`),
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
  };
  return (
    <FormCard icon={SENSOR_ICON} title={t('limit.subject')}>
      <ChipsField
        disabled={isLocked}
        label={t('limit.appliesTo')}
        options={(['model', 'machine'] as const).map(value => ({
          value,
          label: t(`limit.target.${value}`),
        }))}
        value={targetType}
        onChange={setTargetType}
      />
      {targetType === 'model' ? (
        <ModelSelect {...selectProps} existingOnly />
      ) : (
        <MachineSelect {...selectProps} />
      )}
      <FormText
        required
        control={control}
        name="sensor"
        disabled={isLocked}
        label={t('limit.sensor')}
        hint={t('limit.sensorHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormCard>
  );
}

function AlarmFields({ control }: Pick<LimitForm, 'control'>): ReactElement {
  const { t } = useTranslation(['telemetry', 'common']);
  const opensTicket = useWatch({ control, name: 'opensTicket' });
  return (
    <FormCard icon={ALARM_ICON} title={t('limit.onAlarm')}>
      <FormText
        multiline
        control={control}
        name="checklist"
        label={t('limit.checklist')}
        hint={t('limit.checklistHint')}
      />
      <FormSwitch
        control={control}
        name="opensTicket"
        label={t('limit.opensTicket')}
        hint={t('alarm.ticketHint')}
      />
      {opensTicket && (
        <FormChips
          control={control}
          name="ticketPriority"
          label={t('limit.priority')}
          options={PRIORITIES.map(value => ({
            value,
            label: t(`common:priority.${value}`),
          }))}
        />
      )}
    </FormCard>
  );
}
