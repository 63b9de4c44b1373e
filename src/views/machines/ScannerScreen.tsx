import { type ReactElement, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { CameraState } from '@components/device/types';
import LookupOutcome from '@components/machines/LookupOutcome';
import Viewfinder from '@components/machines/Viewfinder';
import {
  corners,
  Field,
  glyphs,
  IconButton,
  layout,
  palette,
  sizes,
  space,
  TextBox,
} from '@ui';
import { useScanner } from '@viewmodels/machines/ScannerViewModel';

export default function ScannerScreen(): ReactElement {
  const { t } = useTranslation('machines');
  const scanner = useScanner();
  const [camera, setCamera] = useState<CameraState>('starting');
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={styles.page}
    >
      <StatusBar barStyle="light-content" />
      <Viewfinder scanner={scanner} camera={camera} onCamera={setCamera} />
      <ScrollView
        testID="serial-entry"
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        style={styles.panel}
        contentContainerStyle={[
          layout.column,
          styles.entry,
          { paddingBottom: bottom + space.gutter },
        ]}
      >
        <LookupOutcome scanner={scanner} canScan={camera === 'ready'} />
        <Field label={t('field.serial')}>
          <View style={layout.row}>
            <TextBox
              aria-label={t('field.serial')}
              placeholder={t('scanner.typeIt')}
              icon="keyboard-outline"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="go"
              value={scanner.typed}
              onChangeText={scanner.type}
              // Puts the last outcome away, which could push the field under the keyboard.
              onFocus={() => scanner.type(scanner.typed)}
              onSubmitEditing={scanner.submitTyped}
              boxStyle={layout.fill}
            />
            <IconButton
              variant="primary"
              size={sizes.button}
              icon={glyphs.search}
              label={t('scanner.find')}
              disabled={scanner.typed.trim() === ''}
              busy={scanner.lookup.phase === 'loading'}
              onPress={scanner.submitTyped}
            />
          </View>
        </Field>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.black },
  panel: {
    flexGrow: 0,
    borderTopLeftRadius: corners.header,
    borderTopRightRadius: corners.header,
    backgroundColor: palette.card,
  },
  entry: { gap: space.md, paddingTop: space.gutter },
});
