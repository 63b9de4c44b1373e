import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { DateTime } from 'luxon';
import { useFormats } from '@i18n/formats';
import { layout } from '../layout';
import { IconButton } from '../primitives/IconButton';
import { glyphs } from '../tokens';
import type { MomentInputProps } from './MomentInputProps';
import { PickerButton } from './PickerButton';

const FORMATS = {
  date: { stored: 'yyyy-MM-dd', shown: DateTime.DATE_MED },
  time: { stored: 'HH:mm', shown: DateTime.TIME_24_SIMPLE },
};

const toDate = (text?: string | null): Date | undefined =>
  text ? DateTime.fromISO(text).toJSDate() : undefined;

export function MomentInput({
  mode,
  value,
  onChange,
  min,
  max,
  ...field
}: MomentInputProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const { locale } = useFormats();
  const [picking, setPicking] = useState(false);
  // In state, because Android's open picker resets whenever this changes.
  const [initialDate, setInitialDate] = useState(() => new Date());
  const { stored, shown } = FORMATS[mode];
  const text =
    value && DateTime.fromISO(value).toLocaleString(shown, { locale });
  const [minimumDate, maximumDate] = [toDate(min), toDate(max)];
  const openPicker = (): void => {
    // iOS shows a date within the limits, but confirms the given one unless the wheel is turned.
    const instant = clamp(
      toDate(value)?.getTime() ?? Date.now(),
      minimumDate?.getTime() ?? -Infinity,
      maximumDate?.getTime() ?? Infinity,
    );
    setInitialDate(new Date(instant));
    setPicking(true);
  };
  const confirm = (picked: Date): void => {
    setPicking(false);
    onChange(DateTime.fromJSDate(picked).toFormat(stored));
  };
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <PickerButton {...field} text={text} onPress={openPicker} />
      </View>
      {!!value && !field.required && !field.disabled && (
        <IconButton
          icon={glyphs.close}
          label={t('clearField', { label: field.label })}
          onPress={() => onChange(null)}
        />
      )}
      <DateTimePicker
        isVisible={picking}
        mode={mode}
        date={initialDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        locale={locale}
        is24Hour
        isDarkModeEnabled={false}
        confirmTextIOS={t('done')}
        cancelTextIOS={t('common:cancel')}
        onConfirm={confirm}
        onCancel={() => setPicking(false)}
      />
    </View>
  );
}
