import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { DateTime } from 'luxon';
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
  const { t, i18n } = useTranslation(['ui', 'common']);
  const [picking, setPicking] = useState(false);
  const { stored, shown } = FORMATS[mode];
  const text =
    value &&
    DateTime.fromISO(value).toLocaleString(shown, { locale: i18n.language });
  const confirm = (picked: Date): void => {
    setPicking(false);
    onChange(DateTime.fromJSDate(picked).toFormat(stored));
  };
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <PickerButton {...field} text={text} onPress={() => setPicking(true)} />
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
        date={toDate(value) ?? new Date()}
        minimumDate={toDate(min)}
        maximumDate={toDate(max)}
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
