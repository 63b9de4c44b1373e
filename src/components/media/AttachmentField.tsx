import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  corners,
  Field,
  Icon,
  layout,
  palette,
  space,
  Text,
  tones,
  Touchable,
} from '@ui';
import {
  ATTACHMENT_LIMITS,
  type AttachmentPicker,
} from '@viewmodels/media/AttachmentPickerViewModel';
import AttachmentStrip from './AttachmentStrip';
import { SOURCE_LOOKS } from './sourceLooks';

interface Props {
  label: string;
  picker: AttachmentPicker;
}

/** A form's attachments, with each source one tap away. */
export default function AttachmentField({
  label,
  picker,
}: Props): ReactElement {
  const { t } = useTranslation('media');
  return (
    <Field label={label} hint={t('limits', ATTACHMENT_LIMITS)}>
      <View style={[layout.wrap, styles.sources]}>
        {SOURCE_LOOKS.map(({ value, icon }) => (
          <Touchable
            key={value}
            aria-label={t(`source.${value}`)}
            disabled={picker.isFull || picker.busy}
            onPress={() => picker.add(value)}
            style={[layout.centered, styles.source]}
          >
            <Icon name={icon} size={24} color={palette.actionDark} />
            <Text variant="meta" color={palette.actionDark}>
              {t(`shortSource.${value}`)}
            </Text>
          </Touchable>
        ))}
      </View>
      <AttachmentStrip picker={picker} />
    </Field>
  );
}

const styles = StyleSheet.create({
  sources: { gap: space.xs },
  source: {
    flexGrow: 1,
    minWidth: 56,
    gap: 2,
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    borderRadius: corners.well,
    borderWidth: 1,
    borderColor: tones.info.border,
    backgroundColor: palette.actionWash,
  },
});
