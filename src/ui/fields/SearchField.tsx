import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { layout } from '../layout';
import { IconButton } from '../primitives/IconButton';
import { glyphs } from '../tokens';
import { TextBox, type TextBoxProps } from './TextBox';

interface Props extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
  /** The spoken name, and the placeholder unless one is given. */
  label?: string;
  /** Buttons beside the field. */
  children?: ReactNode;
}

export function SearchField({
  label,
  children,
  ...input
}: Props): ReactElement {
  const { t } = useTranslation('ui');
  const name = label ?? t('search');
  const clear = input.value !== '' && (
    <IconButton
      icon={glyphs.close}
      label={t('clearSearch')}
      onPress={() => input.onChangeText('')}
      style={styles.clear}
    />
  );
  return (
    <View style={layout.row}>
      <TextBox
        role="searchbox"
        aria-label={name}
        placeholder={name}
        icon={glyphs.search}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={clear}
        boxStyle={layout.fill}
        {...input}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ clear: { marginHorizontal: -10 } });
