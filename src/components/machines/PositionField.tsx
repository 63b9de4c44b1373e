import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatPosition, type Position } from '@models/machines/Position';
import { Button, Field, glyphs, IconButton, layout, Notice, Text } from '@ui';
import { useLocator } from '@viewmodels/machines/LocatorViewModel';

export const POSITION_ICON = 'crosshairs-gps';

interface Props {
  value: Position | null;
  onChange(position: Position | null): void;
}

export default function PositionField({
  value,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('machines');
  const { locate, busy, failure, openSettings } = useLocator(onChange);
  return (
    <Field label={t('field.position')}>
      {value ? (
        <View style={layout.row}>
          <Text selectable style={layout.fill}>
            {formatPosition(value)}
          </Text>
          <IconButton
            variant="tinted"
            icon={glyphs.close}
            label={t('position.remove')}
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <Button
          compact
          variant="outline"
          icon={POSITION_ICON}
          label={t('position.locate')}
          busy={busy}
          onPress={locate}
        />
      )}
      {failure && (
        <Notice
          tone="warning"
          message={t(`position.${failure}`)}
          action={
            openSettings
              ? { label: t('scanner.openSettings'), onPress: openSettings }
              : undefined
          }
        />
      )}
    </Field>
  );
}
