import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CLOCK_NAMES, type ClockName } from '@models/sla/SlaClock';
import type { Priority } from '@models/sla/SlaPolicy';
import { Dialog, Field, layout, Text, TextBox } from '@ui';
import {
  type PolicyPart,
  type TargetsForm,
  useTargetsForm,
} from '@viewmodels/plans/PolicyPartsViewModel';

export default function TargetsDialog({
  priority,
  ...part
}: PolicyPart & { priority: Priority }): ReactElement {
  const { t } = useTranslation(['sla', 'common', 'ui']);
  const form = useTargetsForm(part, priority);
  return (
    <Dialog
      visible
      title={t('policy.targetsOf', {
        priority: t(`common:priority.${priority}`),
      })}
      message={t(
        part.editor.draft.alwaysOpen
          ? 'policy.countsAlways'
          : 'policy.countsHours',
      )}
      action={{ label: t('ui:done'), onPress: form.submit }}
      onClose={part.onClose}
    >
      {CLOCK_NAMES.map(clock => (
        <DurationField key={clock} {...form} clock={clock} />
      ))}
    </Dialog>
  );
}

const UNITS = ['hours', 'minutes'] as const;

function DurationField({
  control,
  submit,
  clock,
}: TargetsForm & { clock: ClockName }): ReactElement {
  const { t } = useTranslation('sla');
  const { field, fieldState } = useController({
    control,
    name: `${clock}Minutes`,
  });
  const label = t(`clock.${clock}`);
  return (
    <Field
      label={label}
      required={clock !== 'nextReply'}
      hint={t(`policy.hint.${clock}`)}
      error={fieldState.error?.message}
    >
      <View style={layout.row}>
        {UNITS.map(unit => (
          <TextBox
            key={unit}
            aria-label={t(`policy.${unit}Of`, { label })}
            inputMode="numeric"
            selectTextOnFocus
            invalid={fieldState.invalid}
            value={field.value[unit]}
            onChangeText={text =>
              field.onChange({ ...field.value, [unit]: text })
            }
            onSubmitEditing={() => submit()}
            trailing={<Text variant="caption">{t(`policy.${unit}Unit`)}</Text>}
            boxStyle={layout.fill}
          />
        ))}
      </View>
    </Field>
  );
}
