import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../primitives/IconButton';
import { glyphs } from '../tokens';

interface Props {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function BackButton(props: Props): ReactElement {
  const { t } = useTranslation('ui');
  return (
    <IconButton
      {...props}
      variant="onHeader"
      icon={glyphs.back}
      label={t('back')}
    />
  );
}
