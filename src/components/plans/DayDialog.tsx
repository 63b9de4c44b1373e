import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Weekday } from '@models/sla/BusinessCalendar';
import {
  Button,
  Dialog,
  FieldRow,
  FormCheckbox,
  FormTime,
  glyphs,
  IconButton,
  layout,
  Text,
  TimeField,
} from '@ui';
import {
  type DayForm,
  type PolicyPart,
  useDayForm,
} from '@viewmodels/plans/PolicyPartsViewModel';

export default function DayDialog({
  day,
  ...part
}: PolicyPart & { day: Weekday }): ReactElement {
  const { t } = useTranslation(['sla', 'ui']);
  const form = useDayForm(part, day);
  const { control, spanIds, addSpan } = form;
  return (
    <Dialog
      visible
      title={t(`weekday.${day}`)}
      footer={
        <FormCheckbox
          control={control}
          name="toWorkdays"
          label={t('day.copy')}
        />
      }
      action={{ label: t('ui:done'), onPress: form.submit }}
      onClose={part.onClose}
    >
      <Text variant="caption">
        {t(spanIds.length > 0 ? 'day.hint' : 'day.closedHint')}
      </Text>
      {spanIds.map((id, index) => (
        <SpanFields key={id} {...form} index={index} />
      ))}
      {addSpan && (
        <Button
          compact
          variant="outline"
          icon={glyphs.add}
          label={t('day.add')}
          onPress={addSpan}
        />
      )}
    </Dialog>
  );
}

// Time pickers have no 24:00, so the end of the day is picked as 00:00.
const MIDNIGHT = { picked: '00:00', stored: '24:00' };

function SpanFields({
  control,
  removeSpan,
  index,
}: DayForm & { index: number }): ReactElement {
  const { t } = useTranslation('sla');
  const from = useWatch({ control, name: `spans.${index}.from` });
  const { field: to, fieldState } = useController({
    control,
    name: `spans.${index}.to`,
  });
  const number = index + 1;
  return (
    <View role="group" aria-label={t('day.span', { number })}>
      <View style={[layout.row, layout.apart]}>
        <Text variant="overline">{t('day.span', { number })}</Text>
        <IconButton
          icon={glyphs.remove}
          label={t('day.remove', { number })}
          onPress={() => removeSpan(index)}
        />
      </View>
      <FieldRow>
        <FormTime
          required
          control={control}
          name={`spans.${index}.from`}
          label={t('day.from')}
        />
        <TimeField
          required
          label={t('day.to')}
          hint={to.value && to.value < from ? t('day.overnight') : undefined}
          value={to.value === MIDNIGHT.stored ? MIDNIGHT.picked : to.value}
          onChange={time =>
            to.onChange(time === MIDNIGHT.picked ? MIDNIGHT.stored : time)
          }
          error={fieldState.error?.message}
        />
      </FieldRow>
    </View>
  );
}
